import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { formatLocalDate } from '../domain/planning/calendar';
import { createUsageCounter, incrementUsage, type UsageKind } from '../domain/quota/access';

export const usageSlice = createSlice({
  name: 'usage',
  initialState: () => createUsageCounter(formatLocalDate(new Date())),
  reducers: {
    usageCounted: {
      prepare: (kind: UsageKind) => ({ payload: { kind, day: formatLocalDate(new Date()) } }),
      reducer: (usage, { payload }: PayloadAction<{ kind: UsageKind; day: string }>) =>
        incrementUsage(usage, payload.kind, payload.day),
    },
  },
});

export const { usageCounted } = usageSlice.actions;
