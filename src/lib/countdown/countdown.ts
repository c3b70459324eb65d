export const COUNT_FROM = 10;
export const SPOKEN_FROM = 5;
export const COUNTDOWN_MS = COUNT_FROM * 1000;

export type SpokenNumber = 1 | 2 | 3 | 4 | 5;

interface Countdown {
  deadline: number;
  number: number;
}

export type CountdownCue = { cue: 'count'; number: SpokenNumber } | { cue: 'go' };

export function countdownAt(deadline: number, now: number): Countdown {
  return { deadline, number: Math.max(0, Math.ceil((deadline - now) / 1000)) };
}

/** Reads the number off the deadline, so it cannot drift, and a number whose second has passed gets no cue. */
export function stepCountdown(before: Countdown, now: number): { countdown: Countdown; cue: CountdownCue | null } {
  const countdown = countdownAt(before.deadline, now);
  const { number, deadline } = countdown;
  if (number >= before.number) return { countdown: before, cue: null };
  if (number > SPOKEN_FROM || now >= deadline + 1000) return { countdown, cue: null };
  return { countdown, cue: number === 0 ? { cue: 'go' } : { cue: 'count', number: number as SpokenNumber } };
}

export function nextNumberAt({ deadline, number }: Countdown): number {
  return deadline - (number - 1) * 1000;
}
