import { readFileSync, writeFileSync } from 'node:fs';

import { line, part, reversed, simulateRide } from '../../../dev/rides';
import { storeRide } from '../../../dev/samples/storeRide';
import { createNodeDatabase } from '../../../test/nodeDatabase';
import { Rig } from '../../../test/rig';
import { scratchFile } from '../../../test/scratchFile';

const ROUTE = line(1000);
let rig: Rig;

const rider = () => simulateRide({ startTs: rig.clock.now(), noiseM: 0 });

async function dieAfter300m(deadForMs: number) {
  await rig.start(false);
  await rig.play(
    rider()
      .ride(part(ROUTE, 0, 300))
      .events(),
  );
  rig.kill();
  await rig.wait(deadForMs);
}

beforeEach(async () => {
  rig = await new Rig().launch();
});

it('waits for the rider with the figures so far, and counts the dead time as a pause', async () => {
  await dieAfter300m(120_000);
  rig.locating = false;
  await rig.launch();
  expect(rig.in('riding')).toMatchObject({ recovered: true, live: { status: 'paused', movingMs: 60_000 } });
  expect(rig).toMatchObject({ locating: false, lockScreen: null });
  await rig.app.session.press('resume');
  await rig.play(rider().ride(part(ROUTE, 800)).stop());
  expect(rig.in('stopped').result).toMatchObject({ movingMs: 100_000, distanceM: expect.closeTo(500, 0) });
});

it('adds nothing to the ride while the rider is being asked', async () => {
  await dieAfter300m(120_000);
  await rig.launch();
  await rig.play(rider().ride(part(ROUTE, 800)).stop());
  expect(rig.in('stopped').result).toMatchObject({ movingMs: 60_000, lines: [expect.anything()] });
});

it.each([
  [1000, 101_000],
  [120_000, 100_000],
])('records on by itself when relaunched in a pocket after %d ms', async (deadForMs, movingMs) => {
  await dieAfter300m(deadForMs);
  rig.inBackground = true;
  await rig.launch();
  await rig.play(
    rider()
      .ride(part(ROUTE, 305, 505))
      .events(),
  );
  expect(rig.in('riding').live).toMatchObject({ status: 'recording', movingMs });
  expect(rig.lockScreen?.phase).toBe('recording');
});

it('stops location when the phone comes back to life hours later', async () => {
  await dieAfter300m(3 * 3_600_000);
  rig.inBackground = true;
  await rig.launch();
  await rig.play(rider().ride(part(ROUTE, 900)).events());
  expect(rig).toMatchObject({ locating: false, lockScreen: null });
  expect(rig.in('riding')).toMatchObject({ recovered: true, live: { movingMs: 60_000 } });
});

it('keeps the direction and clock of a followed run', async () => {
  await storeRide(rig.app.storage, { id: 'route' }, rider().ride(ROUTE).stop());
  await rig.start(false, { routeId: 'route' });
  await rig.play(
    rider()
      .ride(part(reversed(ROUTE), 0, 400))
      .events(),
  );
  const { follow } = rig.in('riding').live;
  await rig.launch();
  expect(follow).toMatchObject({ stage: 'timed', direction: 'backward', routeTimeMs: 80_000 });
  expect(rig.in('riding').live.follow).toEqual(follow);
});

it('brings back a ride that was stopped but not saved', async () => {
  await rig.start(false);
  await rig.play(rider().ride(ROUTE).stop());
  const stopped = rig.in('stopped');
  await rig.launch();
  expect(rig.in('stopped')).toEqual(stopped);
});

it.each([
  ['newer', (file: string) => createNodeDatabase(file).sqlite.exec('PRAGMA user_version = 99').close()],
  ['unreadable', (file: string) => writeFileSync(file, 'not a database, '.repeat(500))],
])('says that a database is %s, and leaves it as it is', async (reason, write) => {
  const file = scratchFile();
  write(file);
  const before = readFileSync(file);
  rig = await new Rig(createNodeDatabase(file)).launch();
  await rig.app.session.restore();
  expect(rig.in('unavailable').reason).toBe(reason);
  expect(readFileSync(file).equals(before)).toBe(true);
});
