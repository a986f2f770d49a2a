import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { resolveFormat } from '../domain/networks/limits';
import { NETWORK_IDS } from '../domain/networks/network';
import { clearComposer, EMPTY_COMPOSER, type Composer } from '../domain/posts/composer';
import type { PrefillState } from '../domain/posts/replacePrefill';
import { getUnlockedNetworks } from '../domain/quota/access';
import { selectAccess } from './accessSelectors';
import type { RootState } from './rootReducer';

export const composerSlice = createSlice({
  name: 'composer',
  initialState: EMPTY_COMPOSER,
  reducers: {
    composerChanged: (composer, action: PayloadAction<Partial<Composer>>) => ({
      ...composer,
      ...action.payload,
    }),
    composerPrefilled: (_composer, action: PayloadAction<PrefillState>) => action.payload.composer,
    composerCleared: clearComposer,
  },
});

export const { composerChanged, composerPrefilled, composerCleared } = composerSlice.actions;

export function selectComposer(state: RootState): Composer {
  return state.composer;
}

/** The last choices, replaced by defaults if the network is now locked or lacks the format. */
export const selectComposerTarget = createSelector(
  [
    (state: RootState) => state.composer.network,
    (state: RootState) => state.composer.format,
    selectAccess,
  ],
  (chosenNetwork, chosenFormat, access) => {
    const networks = getUnlockedNetworks(access);
    const network = networks.find(id => id === chosenNetwork) ?? networks[0] ?? NETWORK_IDS[0];
    return { network, format: resolveFormat(network, chosenFormat) };
  },
);
