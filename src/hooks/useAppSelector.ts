import { shallowEqual, useSelector } from 'react-redux';

import type { RidePlan, SessionState } from '../lib/session/types';
import type { AppState } from '../store/store';

export const useAppSelector = useSelector.withTypes<AppState>();

/** One part of the session, so that a fix re-renders only what shows it. Undefined in any other phase. */
export function useDuring<Phase extends SessionState['phase'], Part>(
  phase: Phase,
  select: (state: Extract<SessionState, { phase: Phase }>) => Part,
): Part | undefined {
  return useAppSelector(
    ({ liveRide }) =>
      liveRide.phase === phase ? select(liveRide as Extract<SessionState, { phase: Phase }>) : undefined,
    shallowEqual,
  );
}

export function useRidePlan(): RidePlan | undefined {
  return useAppSelector(({ liveRide }) => ('plan' in liveRide ? liveRide.plan : undefined));
}
