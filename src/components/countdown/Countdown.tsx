import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useAppSelector, useDuring } from '../../hooks/useAppSelector';
import { useDelayed } from '../../hooks/useDelayed';
import { useRuntime } from '../../hooks/useRuntime';
import { useWording } from '../../hooks/useWording';
import { SPOKEN_FROM } from '../../lib/countdown/countdown';
import type { RidePlan } from '../../lib/session/types';
import { Button } from '../common/Button';
import { GpsBadge } from '../common/GpsBadge';
import { ACTIVITY_ICONS, Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { BackgroundWarning } from '../start/BackgroundWarning';
import { CountdownDial } from './CountdownDial';

const COUNTED_OUT = { number: 0, remainingMs: 0 };
// Cancel appears where Start was, so the second tap of a double tap would land on it.
const DOUBLE_TAP_MS = 400;

export function Countdown({ plan: { activity, route, record } }: { plan: RidePlan }): ReactElement {
  const { session } = useRuntime();
  const { t } = useWording();
  const count = useDuring('countdown', ({ number, remainingMs }) => ({ number, remainingMs })) ?? COUNTED_OUT;
  const accuracyM = useAppSelector(({ liveRide }) => ('gpsAccuracyM' in liveRide ? liveRide.gpsAccuracyM : null));
  const settled = useDelayed(true, DOUBLE_TAP_MS, false);
  const withoutGps = t(record ? 'countdown.startsAnyway' : 'countdown.followsAnyway');

  // The app's own voice says the last five, so a screen reader adds only the numbers before them.
  useEffect(() => {
    if (count.number > SPOKEN_FROM) AccessibilityInfo.announceForAccessibility(String(count.number));
  }, [count.number]);

  const hint = (
    <Text color="softInk" centered style={styles.hint}>
      {accuracyM === null ? withoutGps : t('countdown.pocket')}
    </Text>
  );
  const cancel = (
    <Button
      kind="secondary"
      size="ride"
      label={t('common.cancel')}
      disabled={!settled || count.number === 0}
      onPress={session.cancelCountdown}
    />
  );
  return (
    <Screen footer={cancel}>
      <View style={[layout.row, layout.center, styles.heading]}>
        <Icon name={ACTIVITY_ICONS[activity]} size={24} />
        <Text variant="strong" role="heading" numberOfLines={2} style={layout.shrink}>
          {t(`activities.${activity}`)}
          {route && <Text color="softInk"> · {route.title}</Text>}
        </Text>
      </View>
      <View style={[layout.center, styles.stage]}>
        <CountdownDial {...count} />
        <View style={[layout.stack, styles.status]}>
          <View style={layout.center}>
            <GpsBadge large accuracyM={accuracyM} />
          </View>
          <BackgroundWarning otherwise={hint} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm },
  stage: { flexGrow: 1, gap: space.xxl },
  status: { alignSelf: 'stretch' },
  // Room for two lines, so that the dial stays put when the hint changes.
  hint: { minHeight: 44 },
});
