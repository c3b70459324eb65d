import type { LockScreenContent } from '../../src/services/lockScreen';

export const RECORDING: LockScreenContent = {
  rideId: 'ride-1',
  phase: 'recording',
  title: 'Longboard',
  status: 'Recording',
  clockMs: 161_000,
  clockText: '00:02:41',
  figures: [
    { label: 'Distance', value: '0.87 km' },
    { label: 'Speed', value: '23.4 km/h' },
  ],
  labels: { pause: 'Pause', resume: 'Resume', stop: 'Stop', channel: 'Ride controls' },
};

export const PAUSED: LockScreenContent = { ...RECORDING, phase: 'paused', status: 'Paused' };

export const COUNTING: LockScreenContent = {
  ...RECORDING,
  phase: 'countdown',
  status: 'Get ready',
  clockMs: -8000,
  figures: [],
  labels: { ...RECORDING.labels, stop: 'Cancel' },
};
