import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticsService, Pulse } from '../services/haptics';

type PocketPulse = Exclude<Pulse, 'confirm'>;

/** Milliseconds off, on, off, on. */
const ANDROID_PATTERNS: Record<PocketPulse, number[]> = { count: [0, 180], go: [0, 300, 120, 500], offRoute: [0, 900] };

/** An iPhone's buzz always lasts 400 ms, so these are the waits before each buzz. */
const IOS_PATTERNS: Record<PocketPulse, number[]> = { count: [0], go: [0, 550], offRoute: [0] };

export const haptics: HapticsService = {
  async pulse(kind) {
    if (kind === 'confirm') return impactAsync(ImpactFeedbackStyle.Medium);
    // Android plays impacts on the same motor, where one would cut the pattern short.
    if (Platform.OS === 'android') return Vibration.vibrate(ANDROID_PATTERNS[kind]);
    // An impact is crisp in the hand, but off in the background and in Low Power Mode.
    Vibration.vibrate(IOS_PATTERNS[kind]);
    await impactAsync(ImpactFeedbackStyle.Heavy);
  },
};
