import type { AppProcess } from './appProcess';

export const SNAPSHOT_BASE64 = 'iVBORw0KGgo=';

/** MapLibre's Turbo Modules. Its components render as they are, down to the native views. */
export class FakeMapLibre {
  readonly createImage = jest.fn(async (_: { mapStyle: string }) => `data:image/png;base64,${SNAPSHOT_BASE64}`);
  readonly clearAmbientCache = jest.fn();
  readonly setStop = jest.fn();
  log?: (event: { level: string; tag: string; message: string }) => void;

  install(app: AppProcess): void {
    const { createImage, clearAmbientCache, setStop } = this;
    const everyModule = {
      ...app.mortal({ createImage, clearAmbientCache, setStop, getPacks: () => [] }),
      onLog: (listener: FakeMapLibre['log']): object => {
        this.log = listener;
        return { remove: jest.fn() };
      },
    };
    const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
    const { getEnforcing } = registry;
    registry.getEnforcing = (name: string): object => (name.startsWith('MLRN') ? everyModule : getEnforcing(name));
  }
}
