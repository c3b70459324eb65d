import { router } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A screen opened by a link has nothing behind it, so it leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A ride is in the stack once, so that a double tap opens one screen and its notes have one editor. */
export function openRide(id: string): void {
  router.push(`/ride/${id}`, { dangerouslySingular: true });
}

/** Takes over Android's back button while the component is mounted. */
export function useBackButton(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
