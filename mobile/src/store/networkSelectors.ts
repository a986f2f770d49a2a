import { createSelector } from '@reduxjs/toolkit';
import { NETWORK_IDS } from '../domain/networks/network';
import { getUnlockedNetworks } from '../domain/quota/access';
import { selectAccess } from './accessSelectors';

/** Every network, the unlocked ones first. */
export const selectNetworkOptions = createSelector([selectAccess], access => {
  const unlockedNetworks = getUnlockedNetworks(access);
  return [...new Set([...unlockedNetworks, ...NETWORK_IDS])].map(network => ({
    network,
    isLocked: !unlockedNetworks.includes(network),
  }));
});
