import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { LANGUAGES } from '../constants/languages';
import { THEME_CHOICES } from '../constants/theme';

export const settingsSchema = v.object({
  countdownEnabled: v.fallback(v.boolean(), true),
  routeVoiceEnabled: v.fallback(v.boolean(), true),
  theme: v.fallback(v.picklist(THEME_CHOICES), 'system'),
  /** Null follows the system, until the rider chooses. */
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  /** Background location and notifications are asked for once. */
  extrasAsked: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: v.parse(settingsSchema, {}),
  reducers: {
    settingsChanged: (settings, change: PayloadAction<Partial<Settings>>) => ({ ...settings, ...change.payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
