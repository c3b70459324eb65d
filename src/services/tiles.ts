import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import type { Scheme } from '../constants/theme';

/** West, south, east, north. Across the date line, east runs past 180 so that it stays above west. */
export type Bounds = [minLon: number, minLat: number, maxLon: number, maxLat: number];

export interface TileSource {
  /** The published style, else the last one fetched, else null. Never rejects. */
  style(scheme: Scheme): Promise<StyleSpecification | null>;
  /** The address of a square picture of exactly these bounds, or null. Never rejects. */
  snapshot(bounds: Bounds, scheme: Scheme, signal: AbortSignal): Promise<string | null>;
  /** Forgets cached tiles, styles and snapshots. */
  clear(): Promise<void>;
}
