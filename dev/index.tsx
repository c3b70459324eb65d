import '@expo/metro-runtime';
import './panel/frame.css';
import './panel/lockedPhone.css';
import './panel/panel.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { Root } from '../src/Root';
import { startRuntime } from '../src/store/runtime';
import { LockedPhone } from './panel/LockedPhone';
import { Panel } from './panel/Panel';
import { useSimulation } from './panel/useSimulation';
import { controls } from './simulator/controls';
import { createRemote } from './simulator/remote';
import { clock, nextFix, observe } from './simulator/world';
import { BrowserMap } from './standIns/BrowserMap';
import { database } from './standIns/database';
import { createLocation } from './standIns/location';
import { lockScreen } from './standIns/lockScreen';
import { permissions } from './standIns/permissions';
import { haptics, speech } from './standIns/senses';
import { system } from './standIns/system';
import { createTiles } from './standIns/tiles';

const runtime = startRuntime({
  clock,
  database,
  keyValue: AsyncStorage,
  location: createLocation(clock, nextFix),
  lockScreen,
  permissions,
  haptics,
  speech,
  system,
  tiles: createTiles(AsyncStorage),
});
runtime.store.subscribe(() => observe(runtime.store.getState().liveRide));
window.simulator = createRemote(runtime);

function PreviewApp(): ReactElement {
  // A new key drops the screens' cached styles and snapshots when tiles are switched.
  return <Root key={String(useSimulation(() => controls().tiles))} runtime={runtime} MapSurface={BrowserMap} />;
}

registerRootComponent(PreviewApp);

createRoot(document.body.appendChild(document.createElement('aside'))).render(
  <>
    <LockedPhone />
    <Panel remote={window.simulator} />
  </>,
);
