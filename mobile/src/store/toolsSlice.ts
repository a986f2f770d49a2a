import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NicheAnswers } from '../domain/tools/nicheQuestions';

interface ToolsState {
  shadowbanText: string;
  /** The tags of the last shadowban check, whose result reopens without using the quota. */
  checkedTags: string[];
  nicheAnswers: Partial<NicheAnswers>;
}

const initialState: ToolsState = { shadowbanText: '', checkedTags: [], nicheAnswers: {} };

/** Keeps the tools' input when their screens close. It is not persisted. */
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
    nicheAnswersChanged(state, action: PayloadAction<Partial<NicheAnswers>>) {
      Object.assign(state.nicheAnswers, action.payload);
    },
  },
});

export const { shadowbanTextChanged, tagsChecked, nicheAnswersChanged } = toolsSlice.actions;
