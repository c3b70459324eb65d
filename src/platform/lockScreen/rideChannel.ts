import { AndroidImportance, AndroidNotificationVisibility, setNotificationChannelAsync } from 'expo-notifications';

export const RIDE_CHANNEL = 'ride';

/** Repeating it renames the channel. */
export async function createRideChannel(name: string): Promise<void> {
  await setNotificationChannelAsync(RIDE_CHANNEL, {
    name,
    // Muted, but not LOW: many phones keep notifications of low importance off the lock screen.
    importance: AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  });
}
