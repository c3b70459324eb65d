interface ClockParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export function clockParts(ms: number): ClockParts {
  const total = Math.floor(Math.abs(ms) / 1000);
  return { hours: Math.floor(total / 3600), minutes: Math.floor(total / 60) % 60, seconds: total % 60 };
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `00:04:50` */
export function longDuration(ms: number): string {
  const { hours, minutes, seconds } = clockParts(ms);
  return [hours, minutes, seconds].map(twoDigits).join(':');
}

/** `4:50`, or `1:04:50` */
export function shortDuration(ms: number): string {
  return longDuration(ms).replace(/^(00:)?0?/, '');
}

/** `+0:20`, `−0:12` or `±0:00` */
export function signedDuration(ms: number): string {
  const sign = Math.abs(ms) < 1000 ? '±' : ms < 0 ? '−' : '+';
  return sign + shortDuration(ms);
}

/** The gap between two times as they are shown, so that 5:10 against 4:50 never reads 0:19. */
export function shownGapMs(timeMs: number, otherMs: number): number {
  return (Math.floor(timeMs / 1000) - Math.floor(otherMs / 1000)) * 1000;
}
