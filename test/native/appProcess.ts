type Members = Record<string, unknown>;
type AsyncFunctions = Record<string, (...args: never[]) => unknown>;

interface NativeModule {
  emit(event: string, payload: unknown): void;
}

/** What a fake may ask of the phone that it is part of. */
export interface Host {
  foreground: boolean;
  app: AppProcess | null;
  /** Launches the app with no screen, unless it is running. */
  wakeApp(): AppProcess;
  /** A native timer, which never freezes. */
  after(delayMs: number, task: () => void): void;
}

/** One life of the app: a fresh module registry, in which Expo's real JavaScript finds fake native modules. */
export class AppProcess {
  private alive = true;
  private readonly modules = new Map<string, NativeModule>();
  private readonly cleanUps: (() => void)[] = [];

  constructor() {
    jest.resetModules();
    const core = jest.requireMock('expo-modules-core');
    for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
      const preset = core[lookUp];
      // The preset poses as Expo Go, which has no background tasks.
      core[lookUp] = (name: string): unknown => (name === 'ExpoGo' ? null : (this.modules.get(name) ?? preset(name)));
    }
  }

  /** Makes the functions asynchronous. Once the process is dead they do nothing and never answer. */
  mortal(functions: AsyncFunctions): AsyncFunctions {
    const entries = Object.entries(functions).map(([name, call]) => [
      name,
      async (...args: never[]): Promise<unknown> => (this.alive ? call(...args) : new Promise(() => {})),
    ]);
    return Object.fromEntries(entries);
  }

  provide(name: string, asyncFunctions: AsyncFunctions, otherMembers: Members = {}): void {
    const emitter = new (jest.requireMock('expo-modules-core').NativeModule)();
    this.modules.set(
      name,
      Object.assign(emitter, this.mortal(asyncFunctions), otherMembers, { __expo_module_name__: name }),
    );
  }

  emit(moduleName: string, event: string, payload: unknown): void {
    if (this.alive) this.modules.get(moduleName)?.emit(event, payload);
  }

  onDeath(cleanUp: () => void): void {
    this.cleanUps.push(cleanUp);
  }

  die(): void {
    this.alive = false;
    for (const cleanUp of this.cleanUps) cleanUp();
  }
}
