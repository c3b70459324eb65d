import type {
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { Geometry } from 'geojson';
import type { ComponentType, ReactElement } from 'react';

import type { Bounds } from './tiles';

export interface MapOverlay {
  /** Also the `source` of its layers. */
  id: string;
  data: Geometry;
  layers: (LineLayerSpecification | FillLayerSpecification)[];
}

export interface MapPin {
  id: string;
  at: [lon: number, lat: number];
  /** Drawn centred on `at`, above all overlays. */
  view: ReactElement;
}

export type MapCamera = { bounds: Bounds; padding: number } | { center: [lon: number, lat: number]; zoom: number };

export interface MapSurfaceProps {
  /** Fixed for the life of a surface: another style needs another `key`. */
  mapStyle: StyleSpecification;
  /** Lowest first. An overlay is redrawn only when its identity changes. */
  overlays: MapOverlay[];
  pins: MapPin[];
  /** The map starts here, and glides here whenever its identity changes. */
  camera: MapCamera;
  /** The rider moved or zoomed the map. */
  onPan(): void;
}

/** Fills its parent, north up, with no controls or credits of its own. */
export type MapSurface = ComponentType<MapSurfaceProps>;
