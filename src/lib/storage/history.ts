import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfYear } from 'date-fns/startOfYear';

import { dayOf, monthOf, wallTimeOf } from '../calendar';
import type { Database } from './database';
import { conditionOf, type Facet, FACET_COLUMNS, type HistoryFilter } from './historyFilter';
import { selectRides } from './selectRides';
import type { Ride } from './types';

export const PAGE_SIZE = 40;

export interface Totals {
  todayM: number;
  weekM: number;
  yearM: number;
}

export interface HistoryPage {
  rides: Ride[];
  /** Metres of all matching rides, for each month that this page touches. */
  monthTotals: Record<string, number>;
}

export interface FacetValue {
  value: string;
  rides: number;
  /** Set when the value is a route. */
  title: string | null;
}

export interface History {
  totals(today: string): Promise<Totals>;
  latest(count: number): Promise<Ride[]>;
  page(filter: HistoryFilter, index: number): Promise<HistoryPage>;
  /** The values that exist among the rides that the other chips let through. */
  valuesOf(facet: Facet, filter: HistoryFilter): Promise<FacetValue[]>;
}

const NEWEST_FIRST = 'ORDER BY day DESC, start_ts DESC LIMIT ? OFFSET ?';

const FACET_ORDER: Record<Facet, string> = {
  year: 'value DESC',
  month: 'value',
  activity: 'count(*) DESC',
  route: 'max(start_ts) DESC',
};

export function createHistory({ withSql }: Database): History {
  return {
    totals: (today) =>
      withSql(async (sql) => {
        const between = `(SELECT total(distance_m) FROM rides WHERE status = 'saved' AND day BETWEEN ? AND ?)`;
        const firstDays = [today, dayOf(startOfISOWeek(wallTimeOf(today))), dayOf(startOfYear(wallTimeOf(today)))];
        const [totals] = await sql.all<Totals>(
          `SELECT ${between} AS todayM, ${between} AS weekM, ${between} AS yearM`,
          firstDays.flatMap((first) => [first, today]),
        );
        return totals!;
      }),

    latest: (count) => withSql((sql) => selectRides(sql, `true ${NEWEST_FIRST}`, [count, 0])),

    page: (filter, index) =>
      withSql(async (sql) => {
        const { where, params } = conditionOf(filter);
        const rides = await selectRides(sql, `${where} ${NEWEST_FIRST}`, [...params, PAGE_SIZE, index * PAGE_SIZE]);
        const [newest, oldest] = [rides[0], rides.at(-1)];
        if (!newest || !oldest) return { rides, monthTotals: {} };
        const months = await sql.all<{ month: string; metres: number }>(
          `SELECT substr(day, 1, 7) AS month, total(distance_m) AS metres FROM rides
           WHERE status = 'saved' AND ${where} AND day BETWEEN ? AND ? GROUP BY month`,
          [...params, `${monthOf(oldest.startedAt)}-01`, `${monthOf(newest.startedAt)}-31`],
        );
        return { rides, monthTotals: Object.fromEntries(months.map(({ month, metres }) => [month, metres])) };
      }),

    valuesOf: (facet, filter) =>
      withSql((sql) => {
        const { where, params } = conditionOf({ ...filter, search: '', [facet]: null });
        const title =
          facet === 'route' ? '(SELECT title FROM rides AS route WHERE route.id = rides.followed_ride_id)' : 'NULL';
        return sql.all<FacetValue>(
          `SELECT ${FACET_COLUMNS[facet]} AS value, count(*) AS rides, ${title} AS title FROM rides
           WHERE status = 'saved' AND ${where} AND value IS NOT NULL GROUP BY value ORDER BY ${FACET_ORDER[facet]}`,
          params,
        );
      }),
  };
}
