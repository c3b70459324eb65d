import type { ReactNode } from 'react';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useOpenSettings, usePermissions } from '../../hooks/usePermissions';
import { useWording } from '../../hooks/useWording';
import { Banner } from '../common/Banner';

export function BackgroundWarning({ otherwise }: { otherwise?: ReactNode }): ReactNode {
  const { t } = useWording();
  const { data } = usePermissions();
  const openSettings = useOpenSettings();
  const asked = useAppSelector((state) => state.settings.extrasAsked);
  const missing = asked && data?.foreground === 'granted' && !data.background;
  return missing ? <Banner text={t('permissions.backgroundMissing')} action={openSettings} /> : otherwise;
}
