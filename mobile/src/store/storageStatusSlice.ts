import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { hasSaveFailed: false, unreadableRecordCount: 0 },
  reducers: {
    writesFlushed: (status, action: PayloadAction<{ isSaved: boolean }>) => {
      status.hasSaveFailed = !action.payload.isSaved;
    },
    unreadableRecordsCounted: (status, action: PayloadAction<number>) => {
      status.unreadableRecordCount = action.payload;
    },
  },
});

export const { writesFlushed, unreadableRecordsCounted } = storageStatusSlice.actions;
