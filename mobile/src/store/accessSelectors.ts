import { createSelector } from '@reduxjs/toolkit';
import { getUsageOnDay, isEntitlementActive, type Access } from '../domain/quota/access';
import { selectNow, selectToday } from './clockSlice';
import type { RootState } from './rootReducer';

export function selectIsPremium(state: RootState): boolean {
  return isEntitlementActive(state.entitlement, selectNow(state));
}

export const selectAccess = createSelector(
  [
    selectIsPremium,
    selectToday,
    (state: RootState) => state.usage,
    (state: RootState) => state.profile?.networks,
  ],
  (isPremium, today, usage, mainNetworks = []): Access => ({
    isPremium,
    usage: getUsageOnDay(usage, today),
    mainNetworks,
  }),
);
