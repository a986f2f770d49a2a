import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { formatLocalDate } from '../domain/planning/calendar';
import type { RootState } from './rootReducer';

/** The time that screens render. It advances each minute and on return to the foreground. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => Date.now(),
  reducers: {
    clockTicked: (_nowMs, action: PayloadAction<number>) => action.payload,
  },
});

export const { clockTicked } = clockSlice.actions;

export const selectNow = createSelector(
  [(state: RootState) => state.clock],
  nowMs => new Date(nowMs),
);

/** The local date, as `YYYY-MM-DD`. */
export const selectToday = createSelector([selectNow], now => formatLocalDate(now));
