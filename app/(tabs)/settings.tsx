import type { ReactElement } from 'react';

import { WriteFailure } from '../../src/components/common/Banner';
import { ScreenTitle } from '../../src/components/common/Headings';
import { RowGroup } from '../../src/components/common/Row';
import { Screen } from '../../src/components/common/Screen';
import { About } from '../../src/components/settings/About';
import { AppearanceSettings } from '../../src/components/settings/AppearanceSettings';
import { DataSettings } from '../../src/components/settings/DataSettings';
import { LocationSettings } from '../../src/components/settings/LocationSettings';
import { ProfileSettings } from '../../src/components/settings/ProfileSettings';
import { SwitchRow } from '../../src/components/settings/SwitchRow';
import { useAppSelector } from '../../src/hooks/useAppSelector';
import { useWording } from '../../src/hooks/useWording';

export default function SettingsScreen(): ReactElement {
  const { t } = useWording();
  const unsaved = useAppSelector((state) => Object.values(state.unsaved).includes(true));
  return (
    <Screen aboveTabs>
      <ScreenTitle>{t('tabs.settings')}</ScreenTitle>
      {unsaved && <WriteFailure />}
      <RowGroup title={t('settings.ride')}>
        <SwitchRow setting="countdownEnabled" />
        <SwitchRow setting="routeVoiceEnabled" />
      </RowGroup>
      <AppearanceSettings />
      <ProfileSettings />
      <LocationSettings />
      <DataSettings />
      <About />
    </Screen>
  );
}
