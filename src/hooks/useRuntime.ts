import { createContext, use } from 'react';

import type { MapSurface } from '../services/mapSurface';
import type { Runtime } from '../store/runtime';

export interface HandedIn {
  runtime: Runtime;
  MapSurface: MapSurface;
}

export const HandedInContext = createContext<HandedIn | null>(null);

export function useHandedIn(): HandedIn {
  const handedIn = use(HandedInContext);
  if (!handedIn) throw new Error('The app must be rendered inside Root');
  return handedIn;
}

export function useRuntime(): Runtime {
  return useHandedIn().runtime;
}
