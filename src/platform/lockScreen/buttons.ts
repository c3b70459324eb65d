import type { LockScreenContent, RideCommand } from '../../services/lockScreen';

export interface RideButton {
  /** Names the command and the ride, so that a process that never showed the button can still act on it. */
  id: string;
  command: RideCommand;
  label: string;
}

const COMMANDS: Record<LockScreenContent['phase'], RideCommand[]> = {
  countdown: ['stop'],
  recording: ['pause', 'stop'],
  paused: ['resume', 'stop'],
};

export function buttonsFor({ phase, rideId, labels }: LockScreenContent): RideButton[] {
  return COMMANDS[phase].map((command) => ({ id: `${command}:${rideId}`, command, label: labels[command] }));
}

/** Null for anything that is not a button, such as a tap on the notification itself. */
export function readButtonId(id: string): { command: RideCommand; rideId: string } | null {
  const [, command, rideId] = /^(pause|resume|stop):(.+)$/.exec(id) ?? [];
  return rideId ? { command: command as RideCommand, rideId } : null;
}
