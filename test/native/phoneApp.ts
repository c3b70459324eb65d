import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

import type * as TestingLibrary from '@testing-library/react-native';
import type { LocationObject } from 'expo-location';
import type { ComponentType } from 'react';

import { rawFix } from './location';
import { Phone } from './phone';

const ROUTES = join(__dirname, '../../app');
const PACE_MPS = 5;
const FRAME_MS = 20;

/** What Metro makes of `require.context`. */
function routeContext(): object {
  const files = readdirSync(ROUTES, { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.tsx'));
  const keys = (): string[] => files.map((file) => `./${file.replaceAll(sep, '/')}`);
  return Object.assign((key: string) => jest.requireActual(join(ROUTES, key)), { keys });
}

/** Runs the real phone entry, and returns the component that it registers. */
function runEntry(): ComponentType {
  jest.requireActual('react-native-gesture-handler/jestSetup');
  jest.doMock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
  jest.doMock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
  );
  const register = jest.spyOn(jest.requireActual('react-native').AppRegistry, 'registerComponent');
  const everyRequire = Object.assign(Object.getPrototypeOf(require), { context: routeContext });
  try {
    jest.requireActual('../../index');
  } finally {
    delete everyRequire.context;
  }
  const provideRoot = register.mock.calls.findLast(([name]) => name === 'main')?.[1] as () => ComponentType;
  return provideRoot();
}

/** The whole app on a fake phone, with a rider who rolls north at 18 km/h. */
export class PhoneApp extends Phone<ComponentType> {
  northM = 0;
  private ui: typeof TestingLibrary | null = null;

  constructor() {
    super(runEntry);
  }

  get screen(): typeof TestingLibrary.screen {
    if (!this.ui) throw new Error('The app has no screen');
    return this.ui.screen;
  }

  async showScreens(): Promise<void> {
    await this.settle(() => this.open());
    if (!this.ui) {
      const ui = (this.ui = jest.requireActual<typeof TestingLibrary>('@testing-library/react-native/pure'));
      const { unmount } = ui.render(jest.requireActual('react').createElement(this.loaded));
      this.app?.onDeath(() => {
        unmount();
        this.ui = null;
      });
    }
    await this.wait(0);
  }

  async tap(name: string | RegExp): Promise<void> {
    this.ui?.fireEvent.press(this.screen.getByRole(/^(button|radio)$/, { name }));
    await this.wait(FRAME_MS);
  }

  async activateByScreenReader(name: string): Promise<void> {
    const nativeEvent = { actionName: 'activate' };
    this.ui?.fireEvent(this.screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent });
    await this.wait(0);
  }

  async pressOnLockScreen(label: string): Promise<void> {
    await this.settle(() => this.lockScreen.press(label));
    await this.wait(0);
  }

  async deliver(batch: LocationObject[]): Promise<void> {
    await this.settle(() => this.location.deliver(batch));
    await this.wait(0);
  }

  /** Rolls on with the system holding the fixes back, and returns them. */
  async rollUnreported(seconds: number): Promise<LocationObject[]> {
    const fixes = [];
    for (let second = 0; second < seconds; second++) {
      await this.wait(1000);
      this.northM += PACE_MPS;
      fixes.push(rawFix(Date.now(), this.northM));
    }
    return fixes;
  }

  async roll(seconds: number): Promise<void> {
    for (let second = 0; second < seconds; second++) await this.deliver(await this.rollUnreported(1));
  }

  async wait(ms: number): Promise<void> {
    await this.settle(() => this.pass(ms));
  }

  async settle(happening: () => unknown): Promise<void> {
    await (this.ui ? this.ui.act(async () => void (await happening())) : happening());
  }
}
