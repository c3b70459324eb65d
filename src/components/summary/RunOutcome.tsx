import type { ReactElement } from 'react';

import type { RunResult } from '../../lib/following/types';
import type { FollowedRoute } from '../../lib/session/types';
import { FinishCard } from '../follow/FinishCard';
import { IncompleteCard } from '../follow/IncompleteCard';

export function RunOutcome({ run, route: { bests } }: { run: RunResult; route: FollowedRoute }): ReactElement | null {
  const { routeTimeMs, direction, incompleteReason, coverage } = run;
  if (routeTimeMs === null) return incompleteReason && <IncompleteCard reason={incompleteReason} coverage={coverage} />;
  return (
    <FinishCard
      finish={{ routeTimeMs, gapToBestMs: bests[0] ? routeTimeMs - bests[0].routeTimeMs : null }}
      direction={direction}
      bestThisWay={bests.every((best) => best.direction !== direction || routeTimeMs < best.routeTimeMs)}
    />
  );
}
