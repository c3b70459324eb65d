import type { Clock } from '../../src/services/clock';

export interface SimulatedClock extends Clock {
  /** Simulated milliseconds for each real one. It starts at 0. */
  setRate(rate: number): void;
  /** Lets time pass at once, running and awaiting each timer on the way. */
  advance(ms: number): Promise<void>;
  /** Lets time pass with the timers frozen. */
  freeze(ms: number): void;
}

interface Timer {
  due: number;
  task(): unknown;
}

export function createSimulatedClock(startsAt: number): SimulatedClock {
  let timers: Timer[] = [];
  let rate = 0;
  let advancing = false;
  let anchor = { simulated: startsAt, real: performance.now() };
  let alarm: ReturnType<typeof setTimeout> | undefined;

  function steady(): number {
    const flowing = anchor.simulated + (performance.now() - anchor.real) * (advancing ? 0 : rate);
    // A time lapse waits for its timers, or a busy moment would look like a lost signal.
    return rate > 1 ? Math.max(anchor.simulated, Math.min(flowing, timers[0]?.due ?? Infinity)) : flowing;
  }

  function moveTo(simulated: number): void {
    anchor = { simulated: Math.max(simulated, steady()), real: performance.now() };
  }

  function runNext(): unknown {
    moveTo(timers[0]?.due ?? 0);
    return timers.shift()?.task();
  }

  function setAlarm(): void {
    clearTimeout(alarm);
    if (!timers[0] || rate === 0 || advancing) return;
    const ring = (): void => {
      runNext();
      setAlarm();
    };
    alarm = setTimeout(ring, Math.ceil((timers[0].due - steady()) / rate));
  }

  return {
    steady,
    now: () => Math.floor(steady()),
    freeze: (ms) => moveTo(steady() + ms),

    after(delayMs, task) {
      const timer = { due: steady() + delayMs, task };
      timers = [...timers, timer].sort((a, b) => a.due - b.due);
      setAlarm();
      return () => {
        moveTo(steady());
        timers = timers.filter((other) => other !== timer);
        setAlarm();
      };
    },

    setRate(next) {
      if (next === rate) return;
      moveTo(steady());
      rate = next;
      setAlarm();
    },

    async advance(ms) {
      moveTo(steady());
      advancing = true;
      setAlarm();
      const end = steady() + ms;
      while (timers[0] && timers[0].due <= end) await runNext();
      moveTo(end);
      advancing = false;
      setAlarm();
    },
  };
}
