import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenSettings } from '../../hooks/usePermissions';
import { useWording } from '../../hooks/useWording';
import type { Obstacle } from '../../lib/permissions';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { layout } from '../common/layout';
import { Emblem } from '../common/Message';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

const REASONS = { precise: 'crosshairs-gps', pocket: 'cellphone-lock', private: 'shield-lock-outline' } as const;

const OBSTACLE_ICONS: Record<Exclude<Obstacle, 'unasked'>, IconName> = {
  refused: 'map-marker-off-outline',
  blocked: 'map-marker-off-outline',
  approximate: 'map-marker-radius-outline',
  servicesOff: 'crosshairs-off',
};

interface Props {
  note: Obstacle;
  busy: boolean;
  onAsk(): void;
  onClose(): void;
}

export function PermissionNote({ note, busy, onAsk, onClose }: Props): ReactElement {
  const { t } = useWording();
  const openSettings = useOpenSettings();
  const points =
    note === 'unasked'
      ? (['precise', 'pocket', 'private'] as const).map((key) => ({
          icon: REASONS[key],
          text: t(`permissions.reasons.${key}`),
        }))
      : [{ icon: OBSTACLE_ICONS[note], text: t(`permissions.${note}.body`) }];
  const footer = (
    <>
      {note === 'unasked' && <Button label={t('common.continue')} busy={busy} onPress={onAsk} />}
      {note === 'refused' && <Button label={t('permissions.askAgain')} busy={busy} onPress={onAsk} />}
      {note !== 'unasked' && (
        <Button kind={note === 'refused' ? 'secondary' : 'primary'} icon="open-in-new" {...openSettings} />
      )}
      <Button kind="quiet" label={t('common.notNow')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t(`permissions.${note}.title`)} onClose={onClose} footer={footer}>
      {points.map(({ icon, text }) => (
        <View key={icon} style={[layout.row, layout.stack]}>
          <Emblem icon={icon} tone={note === 'unasked' ? 'accent' : 'warning'} size={48} />
          <Text style={layout.fill}>{text}</Text>
        </View>
      ))}
    </Sheet>
  );
}
