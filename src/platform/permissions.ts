import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionsService, PermissionState } from '../services/permissions';
import { createRideChannel } from './lockScreen/rideChannel';

function toForegroundState(answer: Location.LocationPermissionResponse): PermissionState['foreground'] {
  if (answer.granted) return 'granted';
  if (answer.status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  return answer.canAskAgain ? 'refused' : 'blocked';
}

export const permissions: PermissionsService = {
  async read() {
    const [foreground, background, servicesOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foreground: toForegroundState(foreground),
      precise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
      background: background.granted,
      servicesOn,
    };
  },
  async requestForeground() {
    await Location.requestForegroundPermissionsAsync();
  },
  async requestBackground() {
    await Location.requestBackgroundPermissionsAsync();
  },
  async requestNotifications(channelName) {
    if (Platform.OS === 'android') await createRideChannel(channelName);
    await requestPermissionsAsync({ android: {}, ios: { allowAlert: true, allowSound: true } });
  },
  // iOS lets an app open no page but its own.
  openSettings: (page) =>
    page === 'locationServices' && Platform.OS === 'android'
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(),
};
