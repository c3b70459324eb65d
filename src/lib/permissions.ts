import type { PermissionsService, PermissionState } from '../services/permissions';
import { bestEffort } from './bestEffort';

/** What keeps a ride from being recorded. Missing background permission is never one. */
export type Obstacle = 'unasked' | 'refused' | 'blocked' | 'approximate' | 'servicesOff';

export function obstacleIn({ foreground, precise, servicesOn }: PermissionState): Obstacle | null {
  // First, because an iPhone reports every app as refused while location is switched off.
  if (!servicesOn) return 'servicesOff';
  if (foreground !== 'granted') return foreground;
  return precise ? null : 'approximate';
}

/** Asks for what helps a ride in a pocket. The ride starts whatever the answers are. */
export async function askForExtras(permissions: PermissionsService, channelName: string): Promise<void> {
  await bestEffort(() => permissions.requestBackground());
  await bestEffort(() => permissions.requestNotifications(channelName));
}
