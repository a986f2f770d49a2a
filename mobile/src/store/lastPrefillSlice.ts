import { createSlice } from '@reduxjs/toolkit';
import type { ComposerPrefill } from '../domain/posts/composer';
import { composerCleared, composerPrefilled } from './composerSlice';

/** Not stored: after a relaunch, all text in the composer counts as the user's. */
export const lastPrefillSlice = createSlice({
  name: 'lastPrefill',
  initialState: (): ComposerPrefill | null => null,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(composerPrefilled, (_lastPrefill, action) => action.payload.lastPrefill)
      .addCase(composerCleared, () => null),
});
