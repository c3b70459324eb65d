import { line, part, shifted, simulateRide } from '../../../dev/rides';
import { storeRide } from '../../../dev/samples/storeRide';
import { Rig } from '../../../test/rig';
import { settingsChanged } from '../../store/settings';

const ROUTE = line(1000);
let rig: Rig;

const rider = (speedMps = 5) => simulateRide({ startTs: rig.clock.now(), noiseM: 0, speedMps });
const heard = () => rig.cues.flatMap((cue) => /^\S+ (?:en|de) (.*)/.exec(cue)?.[1] ?? []);

function fillDisk() {
  rig.database.beforeCall = (sql) => {
    if (/INSERT|UPDATE|DELETE/.test(sql)) throw new Error('database or disk is full');
  };
  return () => delete rig.database.beforeCall;
}

beforeEach(async () => {
  rig = await new Rig().launch();
  await storeRide(rig.app.storage, { id: 'route', title: 'Dock & <Pier> {{time}}' }, rider(3).ride(ROUTE).stop());
});

it('saves the figures that it showed, and runs location only until Stop', async () => {
  await rig.start(false);
  await rig.play(rider().ride(line(300)).events());
  const { plan, live } = rig.in('riding');
  await rig.pressOnLockScreen('stop', plan.id);
  expect(rig).toMatchObject({ phase: 'stopped', locating: false, lockScreen: null });
  await Promise.all([rig.app.session.save('Once'), rig.app.session.save('Twice')]);
  expect(await rig.app.storage.rides.find(plan.id)).toMatchObject({
    title: 'Once',
    distanceM: live.distanceM,
    movingMs: 60_000,
  });
  expect(live.distanceM).toBeCloseTo(300, 0);
});

it('counts fixes that were taken before Stop and arrive after it', async () => {
  await rig.start(false);
  const fixes = rider().ride(line(300)).fixes();
  await rig.play(fixes.slice(0, 30));
  await rig.wait(31_000);
  await rig.app.session.press('stop');
  await rig.deliver(fixes.slice(30));
  expect(rig.in('stopped').result.distanceM).toBeCloseTo(300, 0);
});

it('lets the rider, but no stray lock-screen press, continue a stopped ride', async () => {
  await rig.start(false);
  const { id } = rig.in('riding').plan;
  await rig.pressOnLockScreen('stop', 'an earlier ride');
  expect(rig.phase).toBe('riding');
  await rig.pressOnLockScreen('stop', id);
  await rig.pressOnLockScreen('resume', id);
  expect(rig.phase).toBe('stopped');
  await rig.wait(60_000);
  await rig.app.session.press('resume');
  await rig.wait(4000);
  expect([rig.locating, rig.in('riding').live.movingMs]).toEqual([true, 4000]);
});

it('starts location again when the rider returns to the app', async () => {
  await rig.start(false);
  rig.locating = false;
  rig.returnToApp();
  await rig.wait(0);
  expect(rig.locating).toBe(true);
});

describe('a full disk', () => {
  it('keeps the points, says so, and stores them all once there is room', async () => {
    const makeRoom = fillDisk();
    await rig.start(false);
    await rig.play(rider().ride(line(300)).events());
    const { plan, storageFailing } = rig.in('riding');
    expect([storageFailing, rig.lockScreen?.status]).toEqual([true, 'Storage full']);
    makeRoom();
    await rig.wait(1000);
    expect(rig.in('riding').storageFailing).toBe(false);
    expect(await rig.app.storage.journal.events(plan.id)).toHaveLength(1 + 61);
  });

  it('keeps a ride that cannot be saved', async () => {
    await rig.start(false);
    const makeRoom = fillDisk();
    await rig.play(rider().ride(line(300)).stop());
    await expect(rig.app.session.save('Kept')).rejects.toThrow('full');
    const { plan } = rig.in('stopped');
    makeRoom();
    await rig.app.session.save('Kept');
    expect((await rig.app.storage.rides.find(plan.id))?.distanceM).toBeCloseTo(300, 0);
  });

  it('does not let a discarded run block the next ride', async () => {
    const makeRoom = fillDisk();
    await rig.start(false, { routeId: 'route' });
    await rig.play(rider().ride(line(50)).stop());
    await rig.app.session.discard();
    makeRoom();
    await rig.app.storage.rides.remove('route');
    await rig.start(false);
    expect([rig.in('riding').storageFailing, rig.count('rides')]).toEqual([false, 1]);
  });
});

describe('following', () => {
  // 1,140 m from circle to circle at 9 m/s, and each leg is rounded up to its second.
  const withDetour = () =>
    rider(9)
      .approach(ROUTE, 100)
      .ride(part(ROUTE, 0, 400))
      .ride(shifted(part(ROUTE, 400, 410), 0, 70))
      .ride(part(ROUTE, 410));

  it('speaks the start, a detour and a new best once each, and links the run', async () => {
    await rig.start(false, { routeId: 'route' });
    expect(rig.lockScreen?.title).toBe('Longboard · Dock & <Pier> {{time}}');
    await rig.play(withDetour().stop());
    await rig.app.session.save('Run');
    expect(heard()).toEqual(['Route clock started.', 'Off route.', 'Finish. 2 minutes 9 seconds. New best!']);
    expect(await rig.app.storage.rides.runsOf('route')).toMatchObject([
      { title: 'Run', followedRideId: 'route', followDirection: 'forward', routeTimeMs: 129_000, isBest: true },
      { id: 'route', routeTimeMs: 327_000, isBest: false },
    ]);
  });

  it('says in German how far a finish is behind', async () => {
    rig.app.store.dispatch(settingsChanged({ language: 'de' }));
    await rig.start(false, { routeId: 'route' });
    await rig.play(
      rider(3)
        .ride(part(ROUTE, 0, 300))
        .stand(61)
        .ride(part(ROUTE, 300))
        .stop(),
    );
    expect(heard().at(-1)).toBe('Ziel. 6 Minuten 28 Sekunden. eine Minute eine Sekunde hinter deiner Bestzeit.');
  });

  it('still vibrates, once, when the route voice is off', async () => {
    rig.app.store.dispatch(settingsChanged({ routeVoiceEnabled: false }));
    await rig.start(false, { routeId: 'route' });
    await rig.play(withDetour().stop());
    expect(heard()).toEqual([]);
    expect(rig.cues.filter((cue) => cue.endsWith('pulse offRoute'))).toHaveLength(1);
  });

  it('gives the same time without a single write when just following', async () => {
    fillDisk();
    await rig.start(false, { routeId: 'route', record: false });
    await rig.play(withDetour().events());
    expect(rig.in('riding')).toMatchObject({ storageFailing: false, live: { follow: { routeTimeMs: 129_000 } } });
    await rig.app.session.press('stop');
    await rig.app.session.discard();
    expect([rig.phase, rig.count('rides')]).toEqual(['idle', 1]);
  });
});
