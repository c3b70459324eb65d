import type { AppProcess, Host } from './appProcess';
import { nodesOf, renderWidget, type WidgetNode, type WidgetSections } from './widgetRuntime';

interface Activity {
  props: string;
  url: string;
  staleAt?: number;
}

const STATE_LIMIT_BYTES = 4096;

function labelOf({ props }: WidgetNode): string | undefined {
  return props.modifiers?.find(({ $type }) => $type === 'accessibilityLabel')?.label;
}

/** expo-widgets' LiveActivityFactory over ActivityKit. */
export class FakeLiveActivities {
  enabled = true;
  /** They outlive the process. */
  shown: Activity[] = [];
  private layout = '';

  constructor(private readonly host: Host) {}

  get rendered(): WidgetSections[] {
    return this.shown.map(({ props, staleAt = Infinity }) =>
      renderWidget(this.layout, props, { colorScheme: 'light', isStale: Date.now() >= staleAt }),
    );
  }

  get texts(): string[] {
    return this.bannerNodes().flatMap(({ props }) => props.text ?? []);
  }

  get buttons(): string[] {
    return this.bannerNodes().flatMap((node) => labelOf(node) ?? []);
  }

  install(app: AppProcess): void {
    const LiveActivityFactory = jest.fn((_: string, layout: string) => {
      this.layout = layout;
      return {
        start: (props: string, url: string, staleAt?: number) => this.start({ props, url, staleAt }),
        getInstances: () => this.shown.map((activity) => this.handleOf(activity)),
      };
    });
    app.provide('ExpoWidgets', {}, { LiveActivityFactory });
    app.provide('ExpoUI', {});
  }

  /** A press while the process is dead is lost. */
  press(label: string): void {
    const button = this.bannerNodes().find((node) => node.type === 'Button' && labelOf(node) === label);
    if (!button) throw new Error(`No Live Activity has a button "${label}"`);
    this.host.app?.emit('ExpoWidgets', 'onExpoWidgetsUserInteraction', { target: button.props.target });
  }

  private bannerNodes(): WidgetNode[] {
    return this.rendered.flatMap(({ banner }) => nodesOf(banner));
  }

  private start(activity: Activity): object {
    if (!this.enabled) throw new Error('Live Activities are not supported');
    if (!this.host.foreground) throw new Error('Target is not foreground');
    if (Buffer.byteLength(JSON.stringify(activity)) > STATE_LIMIT_BYTES) throw new Error('Payload is too large');
    this.shown.push(activity);
    return this.handleOf(activity);
  }

  private handleOf(activity: Activity): object {
    return {
      update: async (props: string, staleAt?: number) => Object.assign(activity, { props, staleAt }),
      // Under any other policy an ended activity stays on the lock screen for hours.
      end: async (policy: string) => {
        if (policy === 'immediate') this.shown = this.shown.filter((other) => other !== activity);
      },
    };
  }
}
