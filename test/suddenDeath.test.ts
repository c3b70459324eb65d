import { copyFileSync } from 'node:fs';

import fc from 'fast-check';

import { line, part, simulateRide } from '../dev/rides';
import { storeRide } from '../dev/samples/storeRide';
import { createNodeDatabase } from './nodeDatabase';
import { Rig } from './rig';
import { scratchFile } from './scratchFile';

const ROUTE = line(200);
const STAGES = ['countdown', 'recording', 'pause', 'following', 'stop', 'save'] as const;
const withRoute = scratchFile();

function open(file: string) {
  const database = createNodeDatabase(file);
  // It is the process that dies here, not the power, so waiting for the disk would prove nothing more.
  database.sqlite.pragma('synchronous = OFF');
  return database;
}

/** Rides until the SQL call with the given number, at which the connection is cut with no chance to roll back. */
async function rideUntil(fatalCall: number) {
  const file = scratchFile();
  copyFileSync(withRoute, file);
  const rig = await new Rig(open(file)).launch();
  const calls: string[] = [];
  const acknowledged: number[] = [];
  let stage: (typeof STAGES)[number] = 'countdown';
  rig.database.beforeCall = () => {
    if (calls.push(stage) > fatalCall) rig.database.sqlite.close();
  };

  await Promise.allSettled([rig.start(true, { routeId: 'route' })]);
  const ride = simulateRide({ startTs: rig.clock.now() + 10_000, noiseM: 0, speedMps: 9 });
  let paused = false;
  for (const event of ride
    .approach(ROUTE, 90)
    .ride(part(ROUTE, 0, 90))
    .pause()
    .stand(3)
    .resume()
    .ride(part(ROUTE, 90))
    .stop()) {
    if (!rig.database.sqlite.open) break;
    if ('press' in event) [stage, paused] = [event.press === 'stop' ? 'stop' : 'pause', event.press === 'pause'];
    else stage = rig.in('riding').live.follow?.stage === 'timed' ? 'following' : 'recording';
    await rig.play([event]);
    if (rig.database.sqlite.open && !paused && !('press' in event)) acknowledged.push(event.ts);
  }
  stage = 'save';
  await Promise.allSettled([rig.app.session.save('Run')]);
  rig.database.sqlite.close();
  rig.kill();
  rig.database = open(file);
  return { rig, calls, acknowledged };
}

it('loses no stored fix and never leaves two unfinished rides, at 200 moments of death', async () => {
  const first = await new Rig(open(withRoute)).launch();
  await storeRide(first.app.storage, { id: 'route' }, simulateRide({ noiseM: 0, startTs: 0 }).ride(ROUTE).stop());
  first.database.sqlite.close();

  const { calls } = await rideUntil(Infinity);
  expect(new Set(calls)).toEqual(new Set(STAGES));
  // Before each call of a stage, or just after it.
  const momentsOf = (stage: string) =>
    fc.constantFrom(...calls.flatMap((of, call) => (of === stage ? [call, call + 1] : [])));

  await fc.assert(
    fc.asyncProperty(fc.oneof(...STAGES.map(momentsOf)), fc.nat(30_000), async (fatalCall, deadForMs) => {
      const { rig, acknowledged } = await rideUntil(fatalCall);
      await rig.wait(deadForMs);
      await rig.launch();
      await rig.start(false);
      expect(rig.count(`rides WHERE status <> 'saved'`)).toBe(1);

      await rig.wait(10_000);
      await rig.app.session.press('stop');
      await rig.app.session.save('Recovered');
      const { sqlite } = rig.database;
      expect(sqlite.prepare('SELECT ts FROM points WHERE ride_key > 1').pluck().all()).toEqual(acknowledged);
      expect([rig.count(`rides WHERE status <> 'saved'`), rig.count('shapes')]).toEqual([0, rig.count('rides')]);
      sqlite.close();
    }),
    { seed: 7, numRuns: 200 },
  );
}, 120_000);
