import type { LineLayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import { weakMapMemoize } from 'reselect';

import type { Palette } from '../../constants/theme';
import type { MapOverlay } from '../../services/mapSurface';
import { END_CIRCLE_M } from '../following/thresholds';
import { circleAround } from '../geo/circle';
import type { Line } from '../geo/types';
import type { TrailPiece } from '../recording/types';
import { endsOf } from './ends';

/** Needs no network, so the trail draws at once and offline. */
export function plainStyle(colors: Palette): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'plain', type: 'background', paint: { 'background-color': colors.map } }],
  };
}

function lineOverlay(id: string, lines: Line[], paint: LineLayerSpecification['paint']): MapOverlay {
  return {
    id,
    // The phone's map refuses a whole source over one line of a single point.
    data: { type: 'MultiLineString', coordinates: lines.filter((line) => line.length > 1) },
    layers: [{ id, source: id, type: 'line', layout: { 'line-cap': 'round', 'line-join': 'round' }, paint }],
  };
}

/** A piece that has not changed gives the same overlay, so only the trail's tail is redrawn. */
export const trailOverlay = weakMapMemoize(({ id, lines }: TrailPiece, colors: Palette): MapOverlay =>
  lineOverlay(`trail-${id}`, lines, { 'line-color': colors.trail, 'line-width': 4.5 }),
);

/** The route as a broad band, with the two circles in which its clock starts and stops. */
export function routeOverlays(lines: Line[], colors: Palette): MapOverlay[] {
  const id = 'route-circles';
  const circles = Object.values(endsOf(lines) ?? {}).map((end) => [circleAround(end, END_CIRCLE_M)]);
  return [
    lineOverlay('route-band', lines, { 'line-color': colors.route, 'line-width': 11, 'line-opacity': 0.55 }),
    {
      id,
      data: { type: 'MultiPolygon', coordinates: circles },
      layers: [
        { id, source: id, type: 'fill', paint: { 'fill-color': colors.accent, 'fill-opacity': 0.22 } },
        { id: `${id}-edge`, source: id, type: 'line', paint: { 'line-color': colors.accent, 'line-width': 2 } },
      ],
    },
  ];
}
