import { configureStore, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Direction } from '../../src/lib/following/types';
import type { LockScreenContent } from '../../src/services/lockScreen';
import type { PermissionPreset } from '../standIns/permissions';
import type { CourseName } from './courses';

/** What the panel sets. It outlives a reload, like the world around a phone that restarts. */
export interface Controls {
  course: CourseName;
  direction: Direction;
  approachM: number;
  paceKmh: number;
  /** 0 holds time still, so that only the panel's buttons move it. */
  timeLapse: number;
  /** Varies the pace and scatters the fixes a little. */
  natural: boolean;
  /** 0 is no signal. */
  accuracyM: number;
  strayM: number;
  permission: PermissionPreset;
  /** What the rider grants when asked. */
  answer: PermissionPreset;
  navigationApp: boolean;
  tiles: boolean;
  tileHost: string;
  storage: 'fine' | 'stalled' | 'full' | 'unreadable' | 'newer';
}

const DEFAULTS: Controls = {
  course: 'river',
  direction: 'forward',
  approachM: 80,
  paceKmh: 22,
  timeLapse: 1,
  natural: true,
  accuracyM: 6,
  strayM: 0,
  permission: 'always',
  answer: 'always',
  navigationApp: true,
  tiles: true,
  tileHost: 'https://tiles.openfreemap.org',
  storage: 'fine',
};

export interface LogEntry {
  kind: 'spoken' | 'felt' | 'opened' | 'asked';
  text: string;
  /** Real milliseconds since the page loaded. */
  at: number;
}

/** What the simulated phone is doing. */
interface Phone {
  locked: boolean;
  locating: boolean;
  /** Time is being skipped, faster than anyone could watch. */
  skipping: boolean;
  lockScreen: LockScreenContent | null;
  log: LogEntry[];
}

const STORAGE_KEY = 'simulator.controls';

const controlsSlice = createSlice({
  name: 'controls',
  initialState: { ...DEFAULTS, ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<Controls>) },
  reducers: { changed: (state, change: PayloadAction<Partial<Controls>>) => ({ ...state, ...change.payload }) },
});

const phoneSlice = createSlice({
  name: 'phone',
  initialState: { locked: false, locating: false, skipping: false, lockScreen: null, log: [] } as Phone,
  reducers: { changed: (state, change: PayloadAction<Partial<Phone>>) => ({ ...state, ...change.payload }) },
});

export const simulation = configureStore({ reducer: { controls: controlsSlice.reducer, phone: phoneSlice.reducer } });

export const controls = (): Controls => simulation.getState().controls;
export const phone = (): Phone => simulation.getState().phone;

export function setControls(change: Partial<Controls>): void {
  simulation.dispatch(controlsSlice.actions.changed(change));
  localStorage.setItem(STORAGE_KEY, JSON.stringify(controls()));
}

export function setPhone(change: Partial<Phone>): void {
  simulation.dispatch(phoneSlice.actions.changed(change));
}

export function log(kind: LogEntry['kind'], text: string): void {
  setPhone({ log: [...phone().log, { kind, text, at: performance.now() }] });
}

/** Calls `listener` whenever `read` gives something new, and returns a way to unsubscribe. */
export function watch(read: () => unknown, listener: () => void): () => void {
  let seen = read();
  return simulation.subscribe(() => {
    if (read() === seen) return;
    seen = read();
    listener();
  });
}
