import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { clock } from './src/platform/clock';
import { database } from './src/platform/database';
import { haptics } from './src/platform/haptics';
import { location } from './src/platform/location';
import { createRideActivity } from './src/platform/lockScreen/rideActivity';
import { createRideNotification } from './src/platform/lockScreen/rideNotification';
import { permissions } from './src/platform/permissions';
import { PhoneMap } from './src/platform/PhoneMap';
import { speech } from './src/platform/speech';
import { system } from './src/platform/system';
import { createTiles } from './src/platform/tiles';
import { Root } from './src/Root';
import { startRuntime } from './src/store/runtime';

// Outside React, because the system also launches the app with no screen to deliver a fix or a press.
const runtime = startRuntime({
  clock,
  database,
  haptics,
  keyValue: AsyncStorage,
  location,
  lockScreen: Platform.OS === 'ios' ? createRideActivity() : createRideNotification(AsyncStorage),
  permissions,
  speech,
  system,
  tiles: createTiles(AsyncStorage),
});

function PhoneApp(): ReactElement {
  return createElement(Root, { runtime, MapSurface: PhoneMap });
}

registerRootComponent(PhoneApp);
