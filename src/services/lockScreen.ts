import type { Notice } from './location';

export type RideCommand = 'pause' | 'resume' | 'stop';

/** Every text is already translated and formatted. */
export interface LockScreenContent {
  rideId: string;
  phase: 'countdown' | 'recording' | 'paused';
  /** The activity, with the route's title while following. */
  title: string;
  status: string;
  /** The moving time at this moment. Negative during the countdown. */
  clockMs: number;
  clockText: string;
  figures: { label: string; value: string }[];
  labels: Record<RideCommand | 'channel', string>;
}

export interface LockScreenService {
  /** Shows or updates the controls. The caller limits how often. */
  show(content: LockScreenContent): Promise<void>;
  /** Also removes controls left behind by an earlier process. */
  hide(): Promise<void>;
  /** Gets the rider's attention where a locked phone cannot be relied on to vibrate. */
  alert(notice: Notice): Promise<void>;
  /** One press may be delivered more than once. */
  onCommand(listener: (command: RideCommand, rideId: string) => Promise<void>): void;
}
