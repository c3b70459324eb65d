import { clock } from './clock';

beforeEach(() => jest.useFakeTimers({ now: 1_000_000 }));
afterEach(() => jest.useRealTimers());

it('keeps steady time while the wall clock is set back', () => {
  const before = clock.steady();
  jest.setSystemTime(5000);
  jest.advanceTimersByTime(250);
  expect([clock.now(), clock.steady() - before]).toEqual([5250, 250]);
});

it('runs a task later unless it is cancelled', () => {
  const ran: string[] = [];
  clock.after(100, () => ran.push('kept'));
  clock.after(100, () => ran.push('cancelled'))();
  jest.advanceTimersByTime(100);
  expect(ran).toEqual(['kept']);
});
