import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_PREFERENCES,
  type BusinessDetails,
  type Preferences,
} from '../domain/profile/profile';
import type { RootState } from './rootReducer';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (preferences, action: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...action.payload,
    }),
    businessDetailsChanged: (preferences, action: PayloadAction<Partial<BusinessDetails>>) => {
      Object.assign(preferences.businessDetails, action.payload);
    },
  },
});

export const { preferencesChanged, businessDetailsChanged } = preferencesSlice.actions;

export function selectPreferences(state: RootState): Preferences {
  return state.preferences;
}
