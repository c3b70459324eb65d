import { RIDE, Rig } from '../../../test/rig';
import { settingsChanged } from '../../store/settings';

let rig: Rig;

const fix = (accuracyM: number) => ({ ts: rig.clock.now(), lat: 53.55, lon: 9.99, accuracyM, speedMps: 0 });
const only = (kind: RegExp) => rig.cues.filter((cue) => kind.test(cue));

beforeEach(async () => {
  rig = await new Rig().launch();
});

it.each([
  ['en', ['five', 'four', 'three', 'two', 'one']],
  ['de', ['fünf', 'vier', 'drei', 'zwei', 'eins']],
] as const)('counts in with the exact cues in %s', async (language, words) => {
  rig.app.store.dispatch(settingsChanged({ language, routeVoiceEnabled: false }));
  await rig.start(true);
  expect(rig.locating).toBe(true);
  await rig.wait(20_000);
  const counted = words.flatMap((word, index) => [`${5 + index} pulse count`, `${5 + index} ${language} ${word}`]);
  expect(rig.cues).toEqual(['0 hold', ...counted, '10 pulse go', '10 release']);
});

it('shows each number for its second and starts the ride at the deadline', async () => {
  await rig.start(true);
  for (let number = 10; number > 0; number--) {
    expect(rig.in('countdown').number).toBe(number);
    await rig.wait(999);
    await rig.deliver([fix(5)]);
    expect(rig.in('countdown').number).toBe(number);
    await rig.wait(1);
  }
  expect(rig.in('riding').live).toMatchObject({ status: 'recording', movingMs: 0, position: null });
  expect(rig.count('points')).toBe(0);
  expect(only(/ en /)).toHaveLength(5);
});

it('starts at once, in silence, when it is turned off', async () => {
  await rig.start(false);
  expect([rig.phase, rig.locating, rig.cues]).toEqual(['riding', true, []]);
});

it('is ready at 20.0 m but not at 20.1 m, and only for five seconds', async () => {
  await rig.start(true);
  await rig.deliver([fix(20.1)]);
  expect(rig.in('countdown').gpsAccuracyM).toBeNull();
  await rig.wait(1000);
  await rig.deliver([fix(20)]);
  await rig.wait(5000);
  expect(rig.in('countdown').gpsAccuracyM).toBe(20);
  await rig.wait(1000);
  expect(rig.in('countdown').gpsAccuracyM).toBeNull();
});

it('is not made ready by a cached fix', async () => {
  await rig.start(true);
  await rig.deliver([{ ...fix(5), ts: rig.clock.now() - 60_000 }]);
  expect(rig.in('countdown').gpsAccuracyM).toBeNull();
});

it('reaches 0 without GPS, and goes on searching while it records', async () => {
  await rig.start(true);
  await rig.wait(13_000);
  expect(rig.in('riding')).toMatchObject({ gpsAccuracyM: null, live: { movingMs: 3000 } });
  await rig.deliver([fix(8)]);
  expect(rig.in('riding').gpsAccuracyM).toBe(8);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 9.999])('leaves nothing behind when cancelled after %d s', async (seconds) => {
  await rig.start(true);
  await rig.wait(seconds * 1000);
  await rig.app.session.cancelCountdown();
  await rig.wait(20_000);
  expect(rig.cues.at(-1)).toBe(`${seconds} silence`);
  expect(rig).toMatchObject({ phase: 'idle', locating: false, lockScreen: null });
  expect([rig.count('rides'), rig.count('presses')]).toEqual([0, 0]);
});

it('stops location that was still starting when Cancel came', async () => {
  let finishStarting = () => {};
  rig.app.services.location.start = async () => {
    await new Promise<void>((resolve) => (finishStarting = resolve));
    rig.locating = true;
  };
  await rig.start(true);
  await rig.app.session.cancelCountdown();
  finishStarting();
  await rig.wait(0);
  expect(rig.locating).toBe(false);
});

it('starts one ride on a double tap', async () => {
  await Promise.all([rig.start(true), rig.app.session.start(RIDE, true)]);
  await rig.wait(10_000);
  expect(rig.count('rides')).toBe(1);
  expect(only(/hold|five/)).toEqual(['0 hold', '5 en five']);
});

it('skips the numbers that passed while timers were frozen for 3 s', async () => {
  await rig.start(true);
  await rig.wait(4200);
  rig.clock.freeze(3000);
  await rig.wait(5000);
  expect(only(/ en |go/)).toEqual(['7.2 en three', '8 en two', '9 en one', '10 pulse go']);
});

it('dates the start back to the deadline after 30 s of frozen timers, and says nothing late', async () => {
  await rig.start(true);
  await rig.wait(2000);
  rig.clock.freeze(30_000);
  await rig.deliver([fix(5)]);
  expect(rig.in('riding').live.movingMs).toBe(22_000);
  expect(rig.cues).toEqual(['0 hold', '32 release']);
});

describe.each([
  ['is missing', undefined as never],
  ['is slow', () => new Promise<void>((resolve) => rig.clock.after(3500, resolve))],
  ['fails', () => Promise.reject(new Error('no engine'))],
  ['never answers', () => new Promise<void>(() => {})],
])('a service that %s', (_, broken) => {
  it('delays no pulse when it is speech', async () => {
    await rig.launch({ speech: { hold: broken, say: broken, release: broken, silence: broken } });
    await rig.start(true);
    await rig.wait(10_000);
    expect(rig.cues).toEqual([5, 6, 7, 8, 9].map((second) => `${second} pulse count`).concat('10 pulse go'));
    expect(rig.phase).toBe('riding');
  });

  it('delays no word when it is haptics', async () => {
    await rig.launch({ haptics: { pulse: broken } });
    await rig.start(true);
    await rig.wait(10_000);
    expect(only(/ en /)).toEqual(['5 en five', '6 en four', '7 en three', '8 en two', '9 en one']);
    expect(rig.phase).toBe('riding');
  });
});

it('goes on counting to the same deadline after a restart', async () => {
  await rig.start(true);
  await rig.wait(3000);
  rig.kill();
  await rig.wait(4500);
  await rig.launch();
  await rig.wait(2500);
  expect(only(/ en |go/)).toEqual(['8 en two', '9 en one', '10 pulse go']);
  expect(rig.in('riding').recovered).toBe(false);
});
