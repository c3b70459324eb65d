import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type HistoryFilter, NO_FILTER } from '../lib/storage/historyFilter';

export const filterSlice = createSlice({
  name: 'filter',
  initialState: NO_FILTER,
  reducers: {
    filterChanged: (filter, change: PayloadAction<Partial<HistoryFilter>>) => ({ ...filter, ...change.payload }),
    filterReset: () => NO_FILTER,
    rideDeleted(filter, { payload: id }: PayloadAction<string>) {
      if (filter.route === id) filter.route = null;
    },
  },
});

export const { filterChanged, filterReset, rideDeleted } = filterSlice.actions;
