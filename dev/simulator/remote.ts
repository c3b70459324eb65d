import type { Runtime } from '../../src/store/runtime';
import { drawnLayers } from '../standIns/BrowserMap';
import { phone, setControls, setPhone } from './controls';
import { SAMPLE_SETS, type SampleSet } from '../samples';
import { clock, rideOn, stand } from './world';

/** The panel's powers, for scripts that drive the preview. */
export interface Remote {
  set: typeof setControls;
  phone: typeof phone;
  rideOn: typeof rideOn;
  stand: typeof stand;
  drawnLayers: typeof drawnLayers;
  lock(locked: boolean): void;
  /** The app shows them after a reload. */
  addRides(set: SampleSet): Promise<void>;
}

declare global {
  interface Window {
    simulator: Remote;
  }
}

export function createRemote({ storage }: Runtime): Remote {
  return {
    set: setControls,
    phone,
    rideOn,
    stand,
    drawnLayers,
    lock: (locked) => setPhone({ locked }),
    addRides: (set) => SAMPLE_SETS[set](storage, clock.now()),
  };
}
