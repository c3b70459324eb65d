// A process takes its time zone at launch, so the calendar tests run this once in each.
import { storeRide } from '../dev/samples/storeRide';
import { dayOf } from '../src/lib/calendar';
import { createStorage } from '../src/lib/storage';
import { type HistoryFilter, NO_FILTER } from '../src/lib/storage/historyFilter';
import { createNodeDatabase } from './nodeDatabase';

interface Questions {
  /** Metres, by the local time of the start. */
  rides: Record<string, number>;
  totalsAt: string[];
  filters: Partial<HistoryFilter>[];
}

async function answer({ rides, totalsAt, filters }: Questions): Promise<object> {
  const database = createNodeDatabase();
  const storage = createStorage(database);
  for (const [id, metres] of Object.entries(rides)) {
    const ts = new Date(id).getTime();
    await storeRide(storage, { id }, [
      { ts, press: 'start' },
      { ts: ts + 3_600_000, press: 'stop' },
    ]);
    database.sqlite.prepare('UPDATE rides SET distance_m = ? WHERE id = ?').run(metres, id);
  }
  const pages = await Promise.all(filters.map((filter) => storage.history.page({ ...NO_FILTER, ...filter }, 0)));
  return {
    totals: await Promise.all(totalsAt.map((now) => storage.history.totals(dayOf(new Date(now))))),
    months: pages.map(({ monthTotals }) => monthTotals),
    offset: (await storage.history.latest(1))[0]?.startedAt.slice(19),
  };
}

void answer(JSON.parse(process.argv[2] ?? '') as Questions).then((answers) => console.log(JSON.stringify(answers)));
