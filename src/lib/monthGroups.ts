import { monthOf } from './calendar';
import type { HistoryPage } from './storage/history';
import type { Ride } from './storage/types';

export interface MonthHeading {
  month: string;
  metres: number;
}

/** The rides of all pages in one list, with a heading before each month. */
export function groupByMonth(pages: readonly HistoryPage[]): (MonthHeading | Ride)[] {
  const items: (MonthHeading | Ride)[] = [];
  let current = '';
  for (const { rides, monthTotals } of pages) {
    for (const ride of rides) {
      const month = monthOf(ride.startedAt);
      if (month !== current) items.push({ month, metres: monthTotals[month] ?? 0 });
      current = month;
      items.push(ride);
    }
  }
  return items;
}
