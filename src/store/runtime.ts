import type { Store } from '@reduxjs/toolkit';

import { type Language, LANGUAGES } from '../constants/languages';
import { i18n } from '../i18n';
import { type Wording, wordingIn } from '../lib/format/wording';
import { announce } from '../lib/session/announcer';
import { createLocationKeeper } from '../lib/session/locationKeeper';
import { createLockScreenKeeper } from '../lib/session/lockScreenKeeper';
import { createSession, type Session } from '../lib/session/session';
import { createStorage, type Storage } from '../lib/storage';
import type { Services } from '../services';
import { filterReset } from './filter';
import { sessionChanged } from './liveRide';
import { profileChanged, profileSlice } from './profile';
import { settingsChanged, settingsSlice } from './settings';
import { type AppState, createAppStore } from './store';

/** The whole app but for its screens. */
export interface Runtime {
  services: Services;
  store: Store<AppState>;
  storage: Storage;
  session: Session;
  /** `clearScreens` runs before the maps are cleared, or a row still on screen could cache its preview again. */
  deleteAllData(clearScreens: () => Promise<void>): Promise<void>;
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Listens at once and needs no React, since the system also launches the app in the background. */
export function startRuntime(services: Services): Runtime {
  const { store, persistor, rehydrated } = createAppStore(services.keyValue);
  const storage = createStorage(services.database);

  const systemLanguage = services.system.languageCodes().find(isLanguage) ?? 'en';
  const wording = (): Wording => wordingIn(store.getState().settings.language ?? systemLanguage);
  store.subscribe(() => {
    const { language } = wording();
    if (i18n.language !== language) void i18n.changeLanguage(language);
  });

  const location = createLocationKeeper(services.location, wording);
  const lockScreen = createLockScreenKeeper(services, wording);
  const session = createSession(services, storage, {
    cue: (cue) => announce(cue, services, wording(), store.getState().settings.routeVoiceEnabled),
    state(state) {
      location.follow(state);
      lockScreen.follow(state);
      store.dispatch(sessionChanged(state));
    },
  });
  const ready = rehydrated.then(session.restore);

  // The system may end a background app as soon as its callback returns.
  async function inBackground(work: () => Promise<void>): Promise<void> {
    await ready;
    await work();
    await Promise.all([location.settled(), lockScreen.settled()]);
  }
  services.location.onFixes((fixes) => inBackground(() => session.deliver(fixes)));
  services.lockScreen.onCommand((command, rideId) => inBackground(() => session.press(command, rideId)));
  services.system.onForeground(() => {
    location.restart();
    lockScreen.forget();
    void session.wake();
  });

  async function deleteAllData(clearScreens: () => Promise<void>): Promise<void> {
    await storage.rides.removeAll();
    await clearScreens();
    await services.tiles.clear();
    store.dispatch(filterReset());
    store.dispatch(settingsChanged(settingsSlice.getInitialState()));
    store.dispatch(profileChanged(profileSlice.getInitialState()));
    await persistor.flush();
    await persistor.purge();
  }

  return { services, store, storage, session, deleteAllData };
}
