import type {
  NotificationAction,
  NotificationBehavior,
  NotificationChannelInput,
  NotificationContentInput,
} from 'expo-notifications';

import type { AppProcess, Host } from './appProcess';
import { isAndroid } from './os';
import type { FakeTasks } from './tasks';

interface Request {
  identifier: string;
  content: NotificationContentInput;
  trigger: { channelId: string } | null;
}

interface Posting {
  request: Request;
  date: number;
  actions: NotificationAction[];
}

interface Press {
  actionIdentifier: string;
  notification: Posting;
}

/** Scheduling resolves first, and the notification follows through two broadcasts. */
const POSTING_MS = 30;

/** expo-notifications' modules and Android's ExpoHandlingDelegate. */
export class FakeNotifications {
  readonly channels = new Map<string, NotificationChannelInput>();
  asked = false;
  private readonly tray = new Map<string, Posting>();
  private readonly awaitingHandler = new Map<string, Posting>();
  private readonly categories = new Map<string | undefined, NotificationAction[]>();
  private taskName: string | null = null;

  constructor(
    private readonly host: Host,
    private readonly tasks: FakeTasks,
  ) {}

  get shown(): Posting[] {
    return [...this.tray.values()];
  }

  get texts(): string[] {
    return this.shown.flatMap(({ request: { content } }) =>
      [content.subtitle, content.title, content.body].flatMap((text) => text || []),
    );
  }

  get buttons(): string[] {
    return this.shown.flatMap(({ actions }) => actions.map(({ buttonTitle }) => buttonTitle));
  }

  install(app: AppProcess): void {
    app.provide('ExpoNotificationPermissionsModule', {
      requestPermissionsAsync: () => (this.asked = !isAndroid || this.channels.size > 0),
    });
    app.provide('ExpoNotificationChannelManager', {
      setNotificationChannelAsync: (id: string, channel: NotificationChannelInput) => this.channels.set(id, channel),
    });
    app.provide('ExpoNotificationCategoriesModule', {
      setNotificationCategoryAsync: (id: string, actions: NotificationAction[]) => this.categories.set(id, actions),
    });
    app.provide('ExpoNotificationScheduler', {
      scheduleNotificationAsync: (identifier: string, content: Request['content'], trigger: Request['trigger']) =>
        this.host.after(POSTING_MS, () => this.receive({ identifier, content, trigger })),
    });
    app.provide('ExpoNotificationsHandlerModule', {
      handleNotificationAsync: (id: string, { shouldShowList, shouldShowBanner }: NotificationBehavior) => {
        const posting = this.awaitingHandler.get(id);
        if (posting && (shouldShowList || shouldShowBanner)) this.tray.set(id, posting);
      },
    });
    app.provide('ExpoNotificationPresenter', { dismissAllNotificationsAsync: () => this.tray.clear() });
    app.provide('ExpoBackgroundNotificationTasksModule', {
      registerTaskAsync: (name: string) => (this.taskName = name),
    });
    app.provide('ExpoNotificationsEmitter', {});
    app.provide('ExpoNotificationChannelGroupManager', {});
    app.provide('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: () => null });
  }

  /** In the background, one press reaches both the task and the listeners. */
  press(label: string): Press {
    const [notification] = this.shown;
    const action = notification?.actions.find(({ buttonTitle }) => buttonTitle === label);
    if (!notification || !action) throw new Error(`No notification has a button "${label}"`);
    if (action.options?.opensAppToForeground !== false) throw new Error('This button waits for an unlock');
    const press = { actionIdentifier: action.identifier, notification };
    if (!this.host.foreground && this.taskName) this.tasks.execute(this.taskName, press);
    this.tellListeners(press);
    return press;
  }

  tellListeners(press: Press): void {
    this.host.app?.emit('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', press);
  }

  private receive(request: Request): void {
    const id = request.identifier;
    const actions = this.categories.get(request.content.categoryIdentifier) ?? [];
    const notification = { request, actions, date: Date.now() };
    if (!this.host.foreground) return void this.tray.set(id, notification);
    this.awaitingHandler.set(id, notification);
    this.host.app?.emit('ExpoNotificationsHandlerModule', 'onHandleNotification', { id, notification });
  }
}
