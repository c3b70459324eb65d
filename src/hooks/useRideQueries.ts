import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Line } from '../lib/geo/types';
import { routeIdOf } from '../lib/ranking';
import { type FacetValue, type HistoryPage, PAGE_SIZE, type Totals } from '../lib/storage/history';
import type { Facet, HistoryFilter } from '../lib/storage/historyFilter';
import type { Ride } from '../lib/storage/types';
import { useRuntime } from './useRuntime';

/** Every query under this key is read again after a change. */
export const RIDES = 'rides';

const LATEST_RIDES = 3;

interface Overview {
  totals: Totals;
  latest: Ride[];
}

export function useOverview(today: string): UseQueryResult<Overview> {
  const { history } = useRuntime().storage;
  return useQuery({
    queryKey: [RIDES, 'overview', today],
    queryFn: async () => ({ totals: await history.totals(today), latest: await history.latest(LATEST_RIDES) }),
    placeholderData: keepPreviousData,
  });
}

export function useHistoryPages(filter: HistoryFilter): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const { history } = useRuntime().storage;
  return useInfiniteQuery({
    queryKey: [RIDES, 'history', filter],
    queryFn: ({ pageParam }) => history.page(filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (last.rides.length === PAGE_SIZE ? pages.length : undefined),
    placeholderData: keepPreviousData,
    // Going back to a filter starts at its first page, instead of reading every page it once had.
    gcTime: 0,
  });
}

export function useFacetValues(facet: Facet, filter: HistoryFilter): UseQueryResult<FacetValue[]> {
  const { history } = useRuntime().storage;
  return useQuery({ queryKey: [RIDES, 'facet', facet, filter], queryFn: () => history.valuesOf(facet, filter) });
}

export interface RideWithRuns {
  ride: Ride;
  original: Ride;
  /** The original and its runs, fastest first. */
  runs: Ride[];
}

/** Null when there is no such ride. */
export function useRideWithRuns(id: string): UseQueryResult<RideWithRuns | null> {
  const { rides } = useRuntime().storage;
  return useQuery({
    queryKey: [RIDES, 'ride', id],
    queryFn: async () => {
      const ride = await rides.find(id);
      if (!ride) return null;
      const runs = await rides.runsOf(routeIdOf(ride));
      return { ride, runs, original: runs.find((run) => run.id === ride.followedRideId) ?? ride };
    },
    // The notes editor starts from the first value it gets, so that must not be an old one.
    gcTime: 0,
  });
}

export function useRideLines(id: string): UseQueryResult<Line[]> {
  const { rides } = useRuntime().storage;
  return useQuery({ queryKey: ['lines', id], queryFn: () => rides.lines(id), gcTime: 0 });
}

export function useRideTitle(id: string | null): string | undefined {
  const { rides } = useRuntime().storage;
  return useQuery({ queryKey: [RIDES, 'title', id], queryFn: id === null ? skipToken : () => rides.find(id) }).data
    ?.title;
}
