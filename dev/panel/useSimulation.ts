import { useSyncExternalStore } from 'react';

import { simulation } from '../simulator/controls';

export function useSimulation<Value>(read: () => Value): Value {
  return useSyncExternalStore(simulation.subscribe, read);
}
