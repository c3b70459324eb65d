import type { ReactElement } from 'react';

import { useOpenSettings, usePermissions } from '../../hooks/usePermissions';
import { useWording } from '../../hooks/useWording';
import { obstacleIn } from '../../lib/permissions';
import { Badge } from '../common/Badge';
import { Row, RowGroup } from '../common/Row';
import { BackgroundWarning } from '../start/BackgroundWarning';

const IN_THE_WAY = { tone: 'danger', icon: 'close' } as const;

const LOOKS = {
  always: { tone: 'accent', icon: 'check' },
  whileUsing: { tone: 'warning', icon: 'alert-outline' },
  unasked: { tone: 'route', icon: 'help' },
  refused: IN_THE_WAY,
  blocked: IN_THE_WAY,
  approximate: IN_THE_WAY,
  servicesOff: IN_THE_WAY,
} as const;

export function LocationSettings(): ReactElement {
  const { t } = useWording();
  const { data } = usePermissions();
  const status = data && (obstacleIn(data) ?? (data.background ? 'always' : 'whileUsing'));
  return (
    <>
      <RowGroup title={t('settings.location')}>
        <Row label={t('settings.permission')}>
          {status && <Badge label={t(`permissions.status.${status}`)} {...LOOKS[status]} />}
        </Row>
        <Row color="accent" icon="open-in-new" {...useOpenSettings()} />
      </RowGroup>
      <BackgroundWarning />
    </>
  );
}
