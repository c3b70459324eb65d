import { line, part, simulateRide } from '../../../dev/rides';
import { Rig } from '../../../test/rig';

const HOUR = 3_600_000;
const PATH = line(1200);
let rig: Rig;

/** 200 s and 1,000 m, around a pause in which the rider rolls 200 m. */
function halves() {
  const events = simulateRide({ startTs: rig.clock.now(), noiseM: 0 })
    .ride(part(PATH, 0, 600))
    .pause()
    .ride(part(PATH, 600, 800))
    .resume()
    .ride(part(PATH, 800))
    .stop();
  return [events.slice(0, 60), events.slice(60)] as const;
}

function expectTheWholeRide() {
  const { distanceM, movingMs } = rig.in('stopped').result;
  expect(movingMs).toBe(200_000);
  expect(distanceM).toBeGreaterThan(975);
  expect(distanceM).toBeLessThan(1005);
}

beforeEach(async () => {
  rig = await new Rig().launch();
  await rig.start(false);
});

it.each([-HOUR, -20_000, 700, 20_000, HOUR])(
  'records from a receiver that is %d ms off the phone',
  async (offsetMs) => {
    await rig.play(halves().flat(), offsetMs);
    expectTheWholeRide();
  },
);

describe.each([-HOUR, -30_000, HOUR])('a phone clock that is set by %d ms', (byMs) => {
  it.each([
    ['keeps its own time', 0],
    ['follows it', byMs],
  ])('changes nothing when the receiver %s', async (_, receiverOffsetMs) => {
    const [first, second] = halves();
    await rig.play(first);
    rig.wallOffsetMs = byMs;
    await rig.play(second, receiverOffsetMs);
    expectTheWholeRide();
  });
});

it('goes on after a restart with the clock set back', async () => {
  const [first, second] = halves();
  await rig.play(first);
  rig.wallOffsetMs = -HOUR;
  await rig.launch();
  await rig.app.session.press('resume');
  await rig.play(second, -HOUR);
  expectTheWholeRide();
});

it('gets over one fix stamped years ahead', async () => {
  const [first, second] = halves();
  await rig.play(first);
  await rig.play(second.slice(0, 1), 100_000 * HOUR);
  await rig.play(second.slice(1));
  expectTheWholeRide();
});

it('does not take deliveries that run steadily late for a clock that is off', async () => {
  const fixes = simulateRide({ startTs: rig.clock.now() }).ride(line(300)).fixes();
  await rig.play(fixes.slice(0, 5));
  await rig.play(
    fixes.slice(5).map((fix) => ({ ...fix, ts: fix.ts + 40_000 })),
    -40_000,
  );
  const stored = await rig.app.storage.journal.events(rig.in('riding').plan.id);
  expect(stored.slice(1).map(({ ts }) => ts)).toEqual(fixes.map(({ ts }) => ts));
});
