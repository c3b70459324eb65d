import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SessionState } from '../lib/session/types';

/** Mirrors the session, follow state included, for the screens. */
export const liveRideSlice = createSlice({
  name: 'liveRide',
  initialState: { phase: 'loading' } as SessionState,
  reducers: {
    sessionChanged: (_, { payload }: PayloadAction<SessionState>) => payload,
  },
});

export const { sessionChanged } = liveRideSlice.actions;
