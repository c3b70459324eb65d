import type { ReactElement, ReactNode } from 'react';

import { type RideWithRuns, useRideWithRuns } from '../../hooks/useRideQueries';
import { DeadEnd } from '../common/DeadEnd';
import { Loading } from '../common/Loading';
import { LoadFailure } from '../common/Message';

interface Props {
  id: string;
  /** Wraps whatever shows in place of the ride. */
  frame(content: ReactNode): ReactElement;
  children(found: RideWithRuns): ReactElement;
}

export function WithRide({ id, frame, children }: Props): ReactElement {
  const { data, isError, refetch } = useRideWithRuns(id);
  if (data) return children(data);
  if (isError) return frame(<LoadFailure onRetry={refetch} />);
  return frame(data === null ? <DeadEnd of="ride" /> : <Loading heights={[60, 44, 200]} />);
}
