import type { LocationObject, LocationObjectCoords, LocationTaskOptions } from 'expo-location';

import type { AppProcess, Host } from './appProcess';
import { isAndroid } from './os';
import type { FakeTasks } from './tasks';

const METRES_PER_DEGREE = 111_195;

/** A raw fix on a street that runs due north. */
export function rawFix(timestamp: number, northM: number, coords: Partial<LocationObjectCoords> = {}): LocationObject {
  const unused = { altitude: 34, altitudeAccuracy: 8, heading: 0 };
  const latitude = 52.5 + northM / METRES_PER_DEGREE;
  return { timestamp, coords: { ...unused, latitude, longitude: 13.4, accuracy: 5, speed: 5, ...coords } };
}

/** expo-location's LocationModule and its task consumer. */
export class FakeLocation {
  servicesOn = true;
  status: 'undetermined' | 'granted' | 'denied' = 'granted';
  canAskAgain = true;
  precise = true;
  background = false;
  /** Outlives the process. */
  task: { name: string; options: LocationTaskOptions } | null = null;
  subscribed = false;

  constructor(
    private readonly host: Host,
    private readonly tasks: FakeTasks,
  ) {}

  install(app: AppProcess): void {
    app.provide('ExpoLocation', {
      hasServicesEnabledAsync: () => this.servicesOn,
      getForegroundPermissionsAsync: () => this.foregroundPermission(),
      getBackgroundPermissionsAsync: () => ({ granted: this.background }),
      requestForegroundPermissionsAsync: () => (this.status = 'granted'),
      requestBackgroundPermissionsAsync: () => (this.background = true),
      hasStartedLocationUpdatesAsync: (name: string) => this.task?.name === name,
      startLocationUpdatesAsync: (name: string, options: LocationTaskOptions) => this.start(name, options),
      stopLocationUpdatesAsync: (name: string) => {
        if (this.task?.name !== name) throw new Error(`Task '${name}' not found`);
        this.task = null;
        this.subscribed = false;
      },
    });
  }

  deliver(locations: LocationObject[]): void {
    if (this.task && this.subscribed) this.tasks.execute(this.task.name, { locations });
  }

  fail(): void {
    if (this.task) this.tasks.execute(this.task.name, isAndroid ? {} : null, { message: 'Location unknown' });
  }

  private start(name: string, options: LocationTaskOptions): void {
    if (this.status !== 'granted') throw new Error('Not authorized to use location services');
    if (isAndroid && !options.foregroundService && !this.background) throw new Error('No background permission');
    if (isAndroid && !this.host.foreground) throw new Error('Foreground service cannot start from the background');
    if (!isAndroid && !this.servicesOn) throw new Error('Location services are disabled');
    this.task = { name, options };
    this.subscribed = this.servicesOn;
  }

  private foregroundPermission(): object {
    const { status, canAskAgain, precise } = this;
    const details = isAndroid
      ? { android: { accuracy: precise ? 'fine' : 'coarse' } }
      : { ios: { accuracy: precise ? 'full' : 'reduced' } };
    return { status, canAskAgain, granted: status === 'granted', ...details };
  }
}
