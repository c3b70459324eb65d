import { randomUUID } from 'node:crypto';

import type { AppProcess, Host } from './appProcess';

/** The small modules: app state, the vibration motor, links, the locale and random ids. */
export class FakeDevice {
  languageCodes: (string | null)[] = ['en'];
  launchLink: string | null = null;
  readonly vibrations: number[][] = [];
  readonly impacts: string[] = [];
  readonly opened: string[] = [];
  private appStateListeners = new Set<(state: string) => void>();

  constructor(private readonly host: Host) {}

  install(app: AppProcess): void {
    const { AppState, Linking, Vibration } = jest.requireActual('react-native');
    const listeners = (this.appStateListeners = new Set());
    Object.defineProperty(AppState, 'currentState', { get: () => this.appState() });
    AppState.addEventListener = (event: string, listener: () => void): object => {
      if (event === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
    Vibration.vibrate = (pattern: number[]): number => this.vibrations.push(pattern);
    const open = (target = 'app settings'): number => this.opened.push(target);
    Object.assign(
      Linking,
      app.mortal({ openURL: open, sendIntent: open, openSettings: open, getInitialURL: () => this.launchLink }),
    );

    app.provide('ExpoHaptics', { impactAsync: (style: string) => void this.impacts.push(style) });
    app.provide('ExponentConstants', {}, { executionEnvironment: 'bare', manifest: { scheme: 'rollspur' } });
    app.provide('ExpoLinking', {}, { getLinkingURL: () => this.launchLink });
    app.provide('ExpoCrypto', {}, { randomUUID });
    const getLocales = (): object[] => this.languageCodes.map((languageCode) => ({ languageCode }));
    app.provide('ExpoLocalization', {}, { getLocales });
  }

  announceAppState(): void {
    for (const listener of this.appStateListeners) listener(this.appState());
  }

  private appState(): string {
    return this.host.foreground ? 'active' : 'background';
  }
}
