import type { AppProcess, Host } from './appProcess';

const EVENT_NAME = 'TaskManager.executeTask';

/** expo-task-manager's TaskService. */
export class FakeTasks {
  /** Callbacks that have not settled. While there is one, Android keeps the timers running. */
  readonly open = new Set<number>();
  private lastEventId = 0;

  constructor(private readonly host: Host) {}

  install(app: AppProcess): void {
    const notifyTaskFinishedAsync = (_: string, { eventId }: { eventId: number }): boolean => this.open.delete(eventId);
    app.provide('ExpoTaskManager', { notifyTaskFinishedAsync }, { EVENT_NAME });
    app.onDeath(() => this.open.clear());
  }

  execute(taskName: string, data: unknown, error: unknown = null): void {
    const app = this.host.wakeApp();
    const eventId = ++this.lastEventId;
    this.open.add(eventId);
    app.emit('ExpoTaskManager', EVENT_NAME, { data, error, executionInfo: { eventId, taskName } });
  }
}
