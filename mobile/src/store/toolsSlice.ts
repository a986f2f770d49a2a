import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ToolInputs } from '../storage/formats/toolsFormat';

const initialState: ToolInputs = { shadowbanText: '', checkedTags: [], nicheAnswers: {} };

export const toolsSlice = createSlice({
  name: 'tools',
  initialState,
  reducers: {
    shadowbanTextChanged(state, action: PayloadAction<string>) {
      state.shadowbanText = action.payload;
    },
    tagsChecked(state, action: PayloadAction<string[]>) {
      state.checkedTags = action.payload;
    },
    nicheAnswersChanged(state, action: PayloadAction<ToolInputs['nicheAnswers']>) {
      Object.assign(state.nicheAnswers, action.payload);
    },
  },
});

export const { shadowbanTextChanged, tagsChecked, nicheAnswersChanged } = toolsSlice.actions;
