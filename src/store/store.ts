import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import { persistReducer, type Persistor, persistStore } from 'redux-persist';
import * as v from 'valibot';

import type { SessionState } from '../lib/session/types';
import type { HistoryFilter } from '../lib/storage/historyFilter';
import type { KeyValueStore } from '../services/keyValue';
import { filterSlice } from './filter';
import { liveRideSlice } from './liveRide';
import { type Profile, profileSchema, profileSlice } from './profile';
import { type Settings, settingsSchema, settingsSlice } from './settings';
import { titleDraftSlice } from './titleDraft';
import { preferenceWriteEnded, unsavedSlice } from './unsaved';

export interface AppState {
  liveRide: SessionState;
  titleDraft: string | null;
  filter: HistoryFilter;
  settings: Settings;
  profile: Profile;
  unsaved: Record<string, boolean>;
}

interface AppStore {
  store: Store<AppState>;
  persistor: Persistor;
  /** Settles once the stored settings and profile are in the store. */
  rehydrated: Promise<void>;
}

const STORED_FORMAT = 1;

export function createAppStore(keyValue: KeyValueStore): AppStore {
  const storage: KeyValueStore = {
    getItem: (key) => keyValue.getItem(key),
    removeItem: (key) => keyValue.removeItem(key),
    async setItem(key, value) {
      const [{ status }] = await Promise.allSettled([keyValue.setItem(key, value)]);
      store.dispatch(preferenceWriteEnded({ key, failed: status === 'rejected' }));
    },
  };

  function persisted<State extends object>(
    key: string,
    reducer: Reducer<State>,
    schema: v.GenericSchema<unknown, State>,
  ): Reducer<State> {
    // With a timeout, a slow read would give the defaults, and then overwrite what is stored.
    const config = { key, storage, version: STORED_FORMAT, timeout: 0 };
    const stateReconciler = (stored: State): State => v.parse(schema, stored);
    return persistReducer({ ...config, stateReconciler }, reducer) as unknown as Reducer<State>;
  }

  const listeners = createListenerMiddleware();
  const store: Store<AppState> = configureStore({
    reducer: combineReducers({
      liveRide: liveRideSlice.reducer,
      titleDraft: titleDraftSlice.reducer,
      filter: filterSlice.reducer,
      settings: persisted('settings', settingsSlice.reducer, settingsSchema),
      profile: persisted('profile', profileSlice.reducer, profileSchema),
      unsaved: unsavedSlice.reducer,
    }),
    // Both checks would walk the whole trail on every fix, and redux-persist's actions carry functions.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).prepend(listeners.middleware),
  });

  let persistor!: Persistor;
  const rehydrated = new Promise<void>((resolve) => (persistor = persistStore(store, null, resolve)));

  // redux-persist writes on a timer, and timers freeze as soon as the phone is locked.
  listeners.startListening({
    matcher: isAnyOf(...Object.values({ ...settingsSlice.actions, ...profileSlice.actions })),
    effect: () => persistor.flush(),
  });

  return { store, persistor, rehydrated };
}
