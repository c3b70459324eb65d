import 'maplibre-gl/dist/maplibre-gl.css';

import {
  type GeoJSONSource,
  type LayerSpecification,
  Map as GlMap,
  Marker,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapCamera, MapOverlay, MapPin, MapSurfaceProps } from '../../src/services/mapSurface';
import { useSimulation } from '../panel/useSimulation';
import { phone } from '../simulator/controls';

setWorkerUrl('/map-worker.mjs');

const GLIDE_MS = 400;
const openMaps = new Set<GlMap>();

/** The ids of the layers that are really drawn on screen. */
export function drawnLayers(): string[] {
  return [...new Set([...openMaps].flatMap((map) => map.queryRenderedFeatures().map(({ layer }) => layer.id)))];
}

function look(map: GlMap, camera: MapCamera, duration: number): void {
  if ('center' in camera) map.easeTo({ ...camera, duration });
  else map.fitBounds(camera.bounds, { padding: camera.padding, duration });
}

function redraw(map: GlMap, before: MapOverlay[], after: MapOverlay[]): void {
  for (const gone of before.filter(({ id }) => !after.some((overlay) => overlay.id === id))) {
    gone.layers.forEach(({ id }) => map.removeLayer(id));
    map.removeSource(gone.id);
  }
  for (const { id, data, layers } of after.filter((overlay) => !before.includes(overlay))) {
    const source = map.getSource<GeoJSONSource>(id);
    if (source) {
      void source.setData(data);
    } else {
      map.addSource(id, { type: 'geojson', data });
      layers.forEach((layer) => map.addLayer(layer as LayerSpecification));
    }
  }
}

function Pin({ map, at, view }: Omit<MapPin, 'id'> & { map: GlMap }): ReactElement {
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }).setLngLat(at));
  useEffect(() => void marker.setLngLat(at), [marker, at]);
  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);
  return createPortal(view, marker.getElement());
}

export function BrowserMap({ mapStyle, overlays, pins, camera, onPan }: MapSurfaceProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const drawn = useRef<MapOverlay[]>([]);
  const [map, setMap] = useState<GlMap | null>(null);
  const skipping = useSimulation(() => phone().skipping);
  const panned = useEffectEvent(onPan);
  const settle = useEffectEvent((target: GlMap) => look(target, camera, 0));

  useEffect(() => {
    const created = new GlMap({
      container: container.current!,
      style: mapStyle as StyleSpecification,
      attributionControl: false,
      dragRotate: false,
      keyboard: false,
      touchPitch: false,
    });
    created.touchZoomRotate.disableRotation();
    created.getCanvas().removeAttribute('tabindex');
    settle(created);
    created.on('movestart', ({ originalEvent }) => originalEvent && panned());
    // Riding out of coverage is normal. Without a listener, each missing tile goes to the console.
    created.on('error', () => undefined);
    created.on('style.load', () => setMap(created));
    openMaps.add(created);
    return () => {
      openMaps.delete(created);
      created.remove();
    };
  }, [mapStyle]);

  useEffect(() => {
    if (!map || skipping) return;
    redraw(map, drawn.current, overlays);
    drawn.current = overlays;
  }, [map, overlays, skipping]);

  useEffect(() => {
    if (map && !skipping) look(map, camera, GLIDE_MS);
  }, [map, camera, skipping]);

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0 }}>
      {map && pins.map(({ id, ...pin }) => <Pin key={id} map={map} {...pin} />)}
    </div>
  );
}
