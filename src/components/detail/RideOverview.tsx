import type { ReactElement } from 'react';

import { openRide } from '../../hooks/navigation';
import { type RideWithRuns, useRideLines } from '../../hooks/useRideQueries';
import { useWording } from '../../hooks/useWording';
import { shortDuration } from '../../lib/format/durations';
import { FigureGrid } from '../common/FigureGrid';
import { Row, RowGroup } from '../common/Row';
import { IncompleteCard } from '../follow/IncompleteCard';
import { TrackMap } from '../map/TrackMap';
import { RideNotes } from './RideNotes';

export function RideOverview({ ride, original }: RideWithRuns): ReactElement {
  const { t } = useWording();
  const { data: lines = ride.outline } = useRideLines(ride.id);
  return (
    <>
      {ride.incompleteReason && <IncompleteCard reason={ride.incompleteReason} coverage={ride.routeCoverage ?? 0} />}
      {ride.followedRideId && (
        <RowGroup>
          <Row
            color="route"
            label={original.title}
            detail={t('history.facets.route')}
            value={ride.routeTimeMs === null ? undefined : shortDuration(ride.routeTimeMs)}
            icon="chevron-right"
            onPress={() => openRide(original.id)}
          />
        </RowGroup>
      )}
      <TrackMap lines={lines} bbox={ride.bbox} />
      <FigureGrid ride={ride} />
      <RideNotes ride={ride} />
    </>
  );
}
