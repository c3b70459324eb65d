import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { useQuery } from '@tanstack/react-query';

import type { Bounds } from '../services/tiles';
import { useRuntime } from './useRuntime';
import { useScheme } from './useTheme';

const RETRY_MS = 60_000;

/** Null until the published style has arrived. A rider who regains a signal gets it in mid-ride. */
export function usePublishedStyle(): StyleSpecification | null {
  const { tiles } = useRuntime().services;
  const scheme = useScheme();
  const { data } = useQuery({
    queryKey: ['mapStyle', scheme],
    queryFn: () => tiles.style(scheme),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchInterval: ({ state }) => (state.data ? false : RETRY_MS),
  });
  return data ?? null;
}

export function useSnapshot(bounds: Bounds): string | null {
  const { tiles } = useRuntime().services;
  const scheme = useScheme();
  const { data } = useQuery({
    queryKey: ['snapshot', scheme, bounds],
    queryFn: ({ signal }) => tiles.snapshot(bounds, scheme, signal),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
  return data ?? null;
}
