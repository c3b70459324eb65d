import { addSeason } from '../../../dev/samples/season';
import { createNodeDatabase } from '../../../test/nodeDatabase';
import { rankRuns } from '../ranking';
import { ownRouteTimeMs } from '../tracking/race';
import { createStorage, type Storage } from '.';

let storage: Storage;

beforeEach(async () => {
  storage = createStorage(createNodeDatabase());
  await addSeason(storage, Date.UTC(2026, 5, 20, 12));
});

it('ranks a route by time, names the best of each direction, and puts incomplete runs last', async () => {
  const ranked = rankRuns(await storage.rides.runsOf('river'));
  expect(ranked.map(({ ride, place }) => [ride.id, ride.isBest, place?.rank, place?.bestThisWay])).toEqual([
    ['river-best', true, 1, true],
    ['river-backward', false, 2, true],
    ['river', false, 3, false],
    ['river-given-up', false, undefined, undefined],
  ]);
  expect((await storage.rides.find('hill'))?.isBest).toBe(false);
});

it('hands the best time on when its run is deleted', async () => {
  await storage.rides.remove('river-best');
  expect((await storage.rides.find('river-backward'))?.isBest).toBe(true);
  expect(await storage.rides.find('river-best')).toBeNull();
});

it('keeps the runs of a deleted original, each with its time over its own line', async () => {
  await storage.rides.remove('river');
  const own = ownRouteTimeMs(await storage.journal.events('river-given-up'));
  expect(own).toBeGreaterThan(0);
  expect(await storage.rides.runsOf('river-given-up')).toMatchObject([
    { followedRideId: null, followDirection: null, incompleteReason: null, routeTimeMs: own },
  ]);
});
