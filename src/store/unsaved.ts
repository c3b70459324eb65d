import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Which stored preferences failed their last write, so that Settings can say so. */
export const unsavedSlice = createSlice({
  name: 'unsaved',
  initialState: {} as Record<string, boolean>,
  reducers: {
    preferenceWriteEnded(unsaved, { payload }: PayloadAction<{ key: string; failed: boolean }>) {
      unsaved[payload.key] = payload.failed;
    },
  },
});

export const { preferenceWriteEnded } = unsavedSlice.actions;
