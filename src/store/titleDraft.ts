import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionChanged } from './liveRide';

/** The title typed on the summary, kept in case the rider continues the ride. */
export const titleDraftSlice = createSlice({
  name: 'titleDraft',
  initialState: null as string | null,
  reducers: {
    titleTyped: (_, { payload }: PayloadAction<string>) => payload,
  },
  extraReducers(builder) {
    builder.addCase(sessionChanged, (draft, { payload }) => (payload.phase === 'idle' ? null : draft));
  },
});

export const { titleTyped } = titleDraftSlice.actions;
