import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { LIST_DRAW_DISTANCE } from '../theme/metrics';

/** Up to this offset, FlashList keeps its first row rendered. */
const MAX_RECYCLING_OFFSET = LIST_DRAW_DISTANCE / 2;

/**
 * Returns a FlashList's `key`, which lets it reuse its rows when `contentId` changes. A scrolled
 * list remounts instead: it would first render the new content at the previous offset.
 */
export function useListRecycling(contentId: string) {
  const [list, setList] = useState({ contentId, key: 0 });
  const [scrolledListKey, setScrolledListKey] = useState<number | null>(null);

  if (list.contentId !== contentId) {
    setList({ contentId, key: scrolledListKey === list.key ? list.key + 1 : list.key });
  }

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setScrolledListKey(nativeEvent.contentOffset.y > MAX_RECYCLING_OFFSET ? list.key : null);
  }

  return { listKey: list.key, trackScroll };
}
