import { addSeason } from '../../../dev/samples/season';
import { addYears } from '../../../dev/samples/years';
import { createNodeDatabase } from '../../../test/nodeDatabase';
import { groupByMonth } from '../monthGroups';
import { createStorage } from '.';
import { type HistoryFilter, NO_FILTER } from './historyFilter';

const NOW = Date.UTC(2026, 5, 20, 12);
const database = createNodeDatabase();
const storage = createStorage(database);
const { history, rides, journal } = storage;

const found = async (filter: Partial<HistoryFilter>) =>
  (await history.page({ ...NO_FILTER, ...filter }, 0)).rides.map(({ id }) => id);

beforeAll(async () => {
  await addSeason(storage, NOW);
  await rides.rename('hill', 'Über die Brücke');
  await rides.setNotes('loop', `Seestraße: 100% dry, "ABEC_7", it's ΟΔΟΣ 🛹`);
  await journal.begin({ id: 'unfinished', activity: 'bike', followedRideId: 'hill' }, NOW);
  database.beforeCall = (sql) => expect(sql).not.toContain('points');
});

it.each([
  ['BRÜCKE', ['hill']],
  ['Bru\u0308cke', ['hill']],
  ['brucke', ['hill']],
  ['  über \u00a0 die ', ['hill']],
  ['gravel brücke', ['hill']],
  ['STRASSE', ['loop']],
  ['STRAẞE', ['loop']],
  ['οδος', ['loop']],
  ['%', ['loop']],
  ['_', ['loop']],
  ['„abec', ['loop']],
  ['it’s', ['loop']],
  ['🛹', ['loop']],
  ["' OR 1=1 --", []],
  ['\\', []],
])('searches for %s as text', async (search, ids) => {
  expect(await found({ search })).toEqual(ids);
});

it('lists every saved ride, newest first, for a blank search', async () => {
  expect((await found({ search: '  ' })).join()).toBe(
    'river-best,loop,hill,river-backward,evening,river-given-up,river,hike,first',
  );
});

it('combines the chips and the search', async () => {
  expect(await found({ year: '2025' })).toEqual(['first']);
  expect(await found({ year: '2026', month: '05' })).toEqual(['hike']);
  expect(await found({ favorites: true, activity: 'longboard' })).toEqual(['river']);
  expect(await found({ route: 'river' })).toEqual(['river-best', 'river-backward', 'river-given-up']);
  expect(await found({ route: 'river', search: 'cobbles' })).toEqual([]);
});

it('offers only values that exist', async () => {
  expect(await history.valuesOf('route', NO_FILTER)).toEqual([{ value: 'river', title: 'River run', rides: 3 }]);
  expect(await history.valuesOf('year', NO_FILTER)).toMatchObject([{ value: '2026' }, { value: '2025' }]);
  expect(await history.valuesOf('activity', { ...NO_FILTER, month: '05' })).toMatchObject([{ value: 'hike' }]);
});

it('pages through every ride once, under the totals of whole months', async () => {
  const busy = createStorage(createNodeDatabase());
  await addYears(busy, NOW, 0.2);
  const items = groupByMonth(await Promise.all([0, 1, 2].map((index) => busy.history.page(NO_FILTER, index))));
  const listed = items.filter((item) => 'id' in item);
  const sumOf = (month: string) =>
    listed.filter(({ startedAt }) => startedAt.startsWith(month)).reduce((sum, ride) => sum + ride.distanceM, 0);
  expect(new Set(listed.map(({ id }) => id)).size).toBe(100);
  expect(items.filter((item) => 'month' in item)).toEqual(
    ['2026-06', '2026-05', '2026-04'].map((month) => ({ month, metres: expect.closeTo(sumOf(month)) })),
  );
});
