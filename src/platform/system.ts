import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import type { SystemService } from '../services/system';

export const system: SystemService = {
  languageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  newId: () => randomUUID(),
  isInBackground: () => AppState.currentState === 'background',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  async navigateTo({ lat, lon }) {
    const place = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    await openURL(Platform.OS === 'android' ? `geo:${place}?q=${place}` : `https://maps.apple.com/?daddr=${place}`);
  },
};
