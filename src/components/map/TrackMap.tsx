import { type ReactElement, useMemo } from 'react';

import { useColors } from '../../hooks/useTheme';
import { useWording } from '../../hooks/useWording';
import type { Line } from '../../lib/geo/types';
import { wholeRideCamera } from '../../lib/map/cameras';
import { trailOverlay } from '../../lib/map/overlays';
import type { Bounds } from '../../services/tiles';
import { endPins } from './pins';
import { RideMap } from './RideMap';

/** A whole finished ride, with gaps where it was paused. */
export function TrackMap({ lines, bbox }: { lines: Line[]; bbox: Bounds | null }): ReactElement {
  const colors = useColors();
  const { t } = useWording();
  const overlays = useMemo(() => [trailOverlay({ id: 'whole', lines }, colors)], [lines, colors]);
  const camera = useMemo(() => bbox && wholeRideCamera(bbox), [bbox]);
  return (
    <RideMap
      overlays={overlays}
      pins={endPins(lines)}
      camera={camera}
      placeholder={t('map.noPoints')}
      minHeight={200}
    />
  );
}
