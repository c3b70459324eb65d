import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { ACTIVITIES, type Activity } from '../constants/activities';

export const profileSchema = v.object({
  displayName: v.fallback(v.string(), ''),
  defaultActivity: v.fallback(v.picklist(ACTIVITIES), 'longboard'),
  /** Stands in for the default until that is changed. */
  lastActivity: v.fallback(v.nullable(v.picklist(ACTIVITIES)), null),
});

export type Profile = v.InferOutput<typeof profileSchema>;

export const profileSlice = createSlice({
  name: 'profile',
  initialState: v.parse(profileSchema, {}),
  reducers: {
    profileChanged: (profile, change: PayloadAction<Partial<Profile>>) => ({ ...profile, ...change.payload }),
    defaultActivityChosen(profile, { payload }: PayloadAction<Activity>) {
      profile.defaultActivity = payload;
      profile.lastActivity = null;
    },
  },
});

export const { profileChanged, defaultActivityChosen } = profileSlice.actions;
