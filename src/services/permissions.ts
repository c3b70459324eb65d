export interface PermissionState {
  /** `blocked` is refused for good: the system will not ask again. */
  foreground: 'unasked' | 'granted' | 'refused' | 'blocked';
  precise: boolean;
  background: boolean;
  servicesOn: boolean;
}

export type SettingsPage = 'app' | 'locationServices';

export interface PermissionsService {
  read(): Promise<PermissionState>;
  requestForeground(): Promise<void>;
  requestBackground(): Promise<void>;
  /** Android asks only once a channel exists, and shows its name in the system settings. */
  requestNotifications(channelName: string): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
}
