import type { Clock } from './clock';
import type { DatabaseService } from './database';
import type { HapticsService } from './haptics';
import type { KeyValueStore } from './keyValue';
import type { LocationService } from './location';
import type { LockScreenService } from './lockScreen';
import type { PermissionsService } from './permissions';
import type { SpeechService } from './speech';
import type { SystemService } from './system';
import type { TileSource } from './tiles';

/** Everything the app needs from the device. An entry point builds it and hands it in. */
export interface Services {
  clock: Clock;
  database: DatabaseService;
  haptics: HapticsService;
  keyValue: KeyValueStore;
  location: LocationService;
  lockScreen: LockScreenService;
  permissions: PermissionsService;
  speech: SpeechService;
  system: SystemService;
  tiles: TileSource;
}
