import { createStorage } from '../../src/lib/storage';
import type { Runtime } from '../../src/store/runtime';
import { drawnLayers } from '../standIns/BrowserMap';
import { inBulk } from '../standIns/database';
import { phone, setControls, setPhone } from './controls';
import { SAMPLE_SETS, type SampleSet } from '../samples';
import { clock, deadline, rideOn, stand } from './world';

/** The panel's powers, for scripts that drive the preview. */
export interface Remote {
  set: typeof setControls;
  phone: typeof phone;
  rideOn: typeof rideOn;
  stand: typeof stand;
  deadline: typeof deadline;
  drawnLayers: typeof drawnLayers;
  lock(locked: boolean): void;
  /** Settles once the writes that are under way are through. */
  written(): Promise<unknown>;
  /** The app shows them after a reload. */
  addRides(set: SampleSet): Promise<void>;
}

declare global {
  interface Window {
    simulator: Remote;
  }
}

export function createRemote({ storage, session }: Runtime): Remote {
  return {
    set: setControls,
    phone,
    rideOn,
    stand,
    deadline,
    drawnLayers,
    lock: (locked) => setPhone({ locked }),
    written: () => session.wake().then(storage.journal.unfinished),
    // The first query makes sure that the tables exist.
    addRides: (set) =>
      storage.journal.unfinished().then(() => inBulk((bulk) => SAMPLE_SETS[set](createStorage(bulk), clock.now()))),
  };
}
