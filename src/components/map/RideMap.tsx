import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../../constants/theme';
import { useHandedIn } from '../../hooks/useRuntime';
import { themedStyles, useColors, useScheme } from '../../hooks/useTheme';
import { usePublishedStyle } from '../../hooks/useTiles';
import { useWording } from '../../hooks/useWording';
import { plainStyle } from '../../lib/map/overlays';
import type { MapCamera, MapOverlay, MapPin } from '../../services/mapSurface';
import { useSurfaces } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { layout } from '../common/layout';
import { Text } from '../common/Text';
import { MapCredit } from './MapCredit';

interface Props {
  overlays: MapOverlay[];
  pins: MapPin[];
  /** Null while there is nowhere to look. */
  camera: MapCamera | null;
  /** Shown in place of the map while there is no camera. */
  placeholder: string;
  minHeight: number;
  /** Notices over the top of the map. */
  children?: ReactNode;
}

/** The map of every screen. It obeys `camera` until the rider pans, and again once they recenter. */
export function RideMap({ overlays, pins, camera, placeholder, minHeight, children }: Props): ReactElement {
  const { MapSurface } = useHandedIn();
  const styles = useStyles();
  const surfaces = useSurfaces();
  const colors = useColors();
  const scheme = useScheme();
  const { t } = useWording();
  const published = usePublishedStyle();
  const mapStyle = useMemo(() => published ?? plainStyle(colors), [published, colors]);
  const [cameraAtPan, setCameraAtPan] = useState<MapCamera | null>(null);
  // A copy, so that recentering moves the map even when the camera has not changed.
  const shownCamera = useMemo(() => cameraAtPan ?? (camera && { ...camera }), [cameraAtPan, camera]);

  return (
    <View style={[surfaces.card, styles.frame, { minHeight }]}>
      {shownCamera && (
        <View accessible role="img" aria-label={t('map.label')} style={StyleSheet.absoluteFill}>
          <MapSurface
            key={`${scheme}-${published ? 'published' : 'plain'}`}
            mapStyle={mapStyle}
            overlays={overlays}
            pins={pins}
            camera={shownCamera}
            onPan={() => setCameraAtPan(shownCamera)}
          />
        </View>
      )}
      <View style={[layout.tightStack, styles.notices]}>{children}</View>
      {shownCamera ? (
        <View style={styles.corner}>
          {cameraAtPan && (
            <View style={[surfaces.pill, styles.recenter]}>
              <IconButton label={t('map.recenter')} icon="crosshairs-gps" onPress={() => setCameraAtPan(null)} />
            </View>
          )}
          <View style={styles.credit}>
            <MapCredit />
          </View>
        </View>
      ) : (
        <View style={[layout.center, styles.placeholder]}>
          <Icon name="map-marker-question-outline" color="softInk" size={32} />
          <Text color="softInk" centered>
            {placeholder}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flexGrow: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    paddingHorizontal: 0,
    paddingVertical: 0,
    backgroundColor: colors.map,
  },
  notices: { padding: space.sm, pointerEvents: 'box-none' },
  placeholder: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.lg },
  corner: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  recenter: { margin: space.sm },
  credit: { paddingHorizontal: space.sm, borderTopLeftRadius: radius.inner, backgroundColor: colors.map },
}));
