import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDuring } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { useWording } from '../../hooks/useWording';
import { Button } from '../common/Button';
import { layout } from '../common/layout';
import { HoldToStop } from './HoldToStop';

export function RideControls(): ReactElement {
  const { session } = useRuntime();
  const { t } = useWording();
  const paused = useDuring('riding', ({ live }) => live.status === 'paused');
  const command = paused ? 'resume' : 'pause';
  return (
    <View style={layout.buttons}>
      <Button
        size="ride"
        icon={paused ? 'play' : 'pause'}
        label={t(`ride.${command}`)}
        onPress={() => session.press(command)}
        style={layout.share}
      />
      <HoldToStop />
    </View>
  );
}
