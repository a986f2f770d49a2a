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
  const [listKey, setListKey] = useState(0);
  const [scrolledContentId, setScrolledContentId] = useState<string | null>(null);

  if (scrolledContentId !== null && scrolledContentId !== contentId) {
    setScrolledContentId(null);
    setListKey(listKey + 1);
  }

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setScrolledContentId(nativeEvent.contentOffset.y > MAX_RECYCLING_OFFSET ? contentId : null);
  }

  return { listKey, trackScroll };
}
