import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredValues } from '../storage/formats/valueFormats';

const initialState: StoredValues['publishPrompt'] = { postId: null };

/**
 * The post to ask "Did you post it?" about. It is stored because the system may terminate the app
 * while the user is in the network's app.
 */
export const publishPromptSlice = createSlice({
  name: 'publishPrompt',
  initialState,
  reducers: {
    publishPromptQueued: (_prompt, action: PayloadAction<string>) => ({ postId: action.payload }),
    publishPromptDequeued: () => initialState,
  },
});

export const { publishPromptQueued, publishPromptDequeued } = publishPromptSlice.actions;
