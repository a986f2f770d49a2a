import { useCallback } from 'react';
import type { ComposerPrefill } from '../domain/posts/composer';
import { openTab, useRootNavigation } from '../navigation/useRootNavigation';
import { applyComposerPrefill } from '../store/composerThunks';
import { useAppDispatch } from '../store/hooks';

export function useOpenCreate(): (prefill?: ComposerPrefill) => void {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();

  return useCallback(
    prefill => {
      if (prefill) dispatch(applyComposerPrefill(prefill));
      openTab(navigation, 'Create');
    },
    [dispatch, navigation],
  );
}
