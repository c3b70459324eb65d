import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useDuring } from '../../hooks/useAppSelector';
import { useColors } from '../../hooks/useTheme';
import { useWording } from '../../hooks/useWording';
import { wholeRideCamera, zoomToSee } from '../../lib/map/cameras';
import { routeOverlays, trailOverlay } from '../../lib/map/overlays';
import type { FollowedRoute } from '../../lib/session/types';
import { endPins, riderPin } from '../map/pins';
import { RideMap } from '../map/RideMap';

export function LiveMap({ route, children }: { route: FollowedRoute | null; children: ReactNode }): ReactElement {
  const colors = useColors();
  const { t } = useWording();
  const trail = useDuring('riding', ({ live }) => live.trail) ?? [];
  const position = useDuring('riding', ({ live }) => live.position);
  const backward = useDuring('riding', ({ live }) => live.follow?.direction === 'backward');
  const zoom = useDuring('riding', ({ live: { follow } }) =>
    zoomToSee((follow?.stage === 'approaching' && follow.toStartM) || 0),
  );

  const beneath = useMemo(() => (route ? routeOverlays(route.lines, colors) : []), [route, colors]);
  const camera = useMemo(
    () => (position && zoom ? { center: position, zoom } : route && wholeRideCamera(route.bbox)),
    [position, zoom, route],
  );

  return (
    <RideMap
      overlays={[...beneath, ...trail.map((piece) => trailOverlay(piece, colors))]}
      pins={[...endPins(route?.lines ?? [], backward), ...(position ? [riderPin(position)] : [])]}
      camera={camera}
      placeholder={t('map.waiting')}
      minHeight={140}
    >
      {children}
    </RideMap>
  );
}
