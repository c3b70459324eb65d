import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  type InitialViewState,
  Layer,
  LogManager,
  Map,
  Marker,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';

import type { MapCamera, MapOverlay, MapSurfaceProps } from '../services/mapSurface';

const GLIDE_MS = 600;

// Riding out of coverage is normal, and MapLibre would report each missing tile as an error.
LogManager.onLog(({ message }) => /Failed to load (tile|source|glyph|sprite)|Request failed/.test(message));

function toViewState(camera: MapCamera): InitialViewState {
  if ('center' in camera) return camera;
  const { bounds, padding } = camera;
  return { bounds, padding: { top: padding, right: padding, bottom: padding, left: padding } };
}

/** MapLibre puts a new layer on top, so an overlay is mounted afresh when the ones beneath it come or go. */
function stackingKey(overlays: MapOverlay[], index: number): string {
  return overlays
    .slice(0, index + 1)
    .map(({ id }) => id)
    .join();
}

const Overlay = memo(function Overlay({ overlay }: { overlay: MapOverlay }): ReactElement {
  return (
    <GeoJSONSource id={overlay.id} data={overlay.data}>
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

export function PhoneMap({ mapStyle, overlays, pins, camera, onPan }: MapSurfaceProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  // Handed an object, the map would serialise the whole style again for every fix.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  useEffect(() => {
    // Rejects while the native view is still to come, and that one starts from `initialViewState`.
    cameraRef.current?.setStop({ ...toViewState(camera), duration: GLIDE_MS, easing: 'ease' }).catch(() => {});
  }, [camera]);

  return (
    <Map
      mapStyle={styleJson}
      // Android cannot clip the default surface to a card's rounded corners.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) onPan();
      }}
    >
      <Camera ref={cameraRef} initialViewState={toViewState(camera)} />
      {overlays.map((overlay, index) => (
        <Overlay key={stackingKey(overlays, index)} overlay={overlay} />
      ))}
      {pins.map(({ id, at, view }) => (
        <Marker key={id} id={id} lngLat={at}>
          {view}
        </Marker>
      ))}
    </Map>
  );
}
