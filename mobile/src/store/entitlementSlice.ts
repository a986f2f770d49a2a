import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../domain/quota/access';

const FREE_ENTITLEMENT: Entitlement = { isPremium: false, expiresAt: null, lastCheckedAt: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    entitlementChecked: (_entitlement, action: PayloadAction<Entitlement>) => action.payload,
  },
});

export const { entitlementChecked } = entitlementSlice.actions;
