import type { ReactElement } from 'react';

import { Countdown } from '../../src/components/countdown/Countdown';
import { Recording } from '../../src/components/ride/Recording';
import { useBackButton } from '../../src/hooks/navigation';
import { useAppSelector, useRidePlan } from '../../src/hooks/useAppSelector';
import { useDelayed } from '../../src/hooks/useDelayed';
import { useRuntime } from '../../src/hooks/useRuntime';

// Long enough to see the 0 beat. The ride is already being recorded.
const ZERO_SHOWN_MS = 450;

export default function LiveRideScreen(): ReactElement | null {
  const plan = useRidePlan();
  const counting = useAppSelector((state) => state.liveRide.phase === 'countdown');
  const showCountdown = useDelayed(counting, ZERO_SHOWN_MS) || counting;
  useBackButton(useRuntime().session.cancelCountdown);
  if (!plan) return null;
  return showCountdown ? <Countdown plan={plan} /> : <Recording plan={plan} />;
}
