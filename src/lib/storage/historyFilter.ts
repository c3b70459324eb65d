import type { SqlValue } from '../../services/database';
import { searchWords } from '../text/searchText';

/** What each chip with a list of values looks at. */
export const FACET_COLUMNS = {
  year: 'substr(day, 1, 4)',
  month: 'substr(day, 6, 2)',
  activity: 'activity',
  route: 'followed_ride_id',
} as const;

export type Facet = keyof typeof FACET_COLUMNS;

export interface HistoryFilter extends Record<Facet, string | null> {
  search: string;
  favorites: boolean;
}

export const NO_FILTER: HistoryFilter = {
  search: '',
  favorites: false,
  year: null,
  month: null,
  activity: null,
  route: null,
};

interface Condition {
  where: string;
  params: SqlValue[];
}

export function conditionOf(filter: HistoryFilter): Condition {
  const terms = [filter.favorites ? 'favorite' : 'true'];
  const params: SqlValue[] = [];
  for (const [facet, column] of Object.entries(FACET_COLUMNS)) {
    const value = filter[facet as Facet];
    if (value === null) continue;
    terms.push(`${column} = ?`);
    params.push(value);
  }
  // Unlike LIKE, instr knows no wildcards.
  for (const word of searchWords(filter.search)) {
    terms.push('(instr(folded_title, ?) OR instr(folded_notes, ?))');
    params.push(word, word);
  }
  return { where: terms.join(' AND '), params };
}

export function narrowsHistory(filter: HistoryFilter): boolean {
  return filter.favorites || conditionOf(filter).params.length > 0;
}
