import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';

import { radius, space } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useColors } from '../../hooks/useTheme';
import { useWording } from '../../hooks/useWording';
import { settingsChanged } from '../../store/settings';
import { Row } from '../common/Row';

const TRAVEL_PT = 20;
const KNOB_PT = 24;

export function SwitchRow({ setting }: { setting: 'countdownEnabled' | 'routeVoiceEnabled' }): ReactElement {
  const dispatch = useDispatch();
  const colors = useColors();
  const { t } = useWording();
  const on = useAppSelector((state) => state.settings[setting]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? TRAVEL_PT : 0, { duration: 140 }) }],
  }));
  return (
    <Row
      role="switch"
      aria-checked={on}
      label={t(`settings.${setting}.label`)}
      detail={t(`settings.${setting}.detail`)}
      onPress={() => dispatch(settingsChanged({ [setting]: !on }))}
    >
      <View style={[styles.track, { backgroundColor: on ? colors.accent : colors.line }]}>
        <Animated.View style={[styles.knob, { backgroundColor: on ? colors.onAccent : colors.softInk }, slide]} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: KNOB_PT + TRAVEL_PT + 2 * space.xs, padding: space.xs, borderRadius: radius.pill },
  knob: { width: KNOB_PT, height: KNOB_PT, borderRadius: radius.pill },
});
