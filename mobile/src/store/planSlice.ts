import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from './rootReducer';

/** Why reminders that the user wants may not arrive. */
export type ReminderProblem = 'denied' | 'undetermined' | 'inexact' | 'failed';

interface PlanState {
  reminderProblem: ReminderProblem | null;
  /** Each increment starts a reconciliation. */
  reminderRetryCount: number;
}

const initialState: PlanState = { reminderProblem: null, reminderRetryCount: 0 };

export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    remindersReconciled(plan, action: PayloadAction<ReminderProblem | null>) {
      plan.reminderProblem = action.payload;
    },
    reminderRetryRequested(plan) {
      plan.reminderRetryCount += 1;
    },
  },
});

export const { remindersReconciled, reminderRetryRequested } = planSlice.actions;

export function selectReminderProblem(state: RootState): ReminderProblem | null {
  return state.preferences.areRemindersEnabled ? state.plan.reminderProblem : null;
}
