import { act, renderHook } from '@testing-library/react-native';
import { useListRecycling } from './useListRecycling';

function hasKeyChanged(scrollOffsets, nextContentId) {
  const { result, rerender } = renderHook(useListRecycling, { initialProps: 'first' });
  const initialKey = result.current.listKey;
  for (const y of scrollOffsets)
    act(() => result.current.trackScroll({ nativeEvent: { contentOffset: { y } } }));
  rerender(nextContentId);
  return result.current.listKey !== initialKey;
}

test('a list at its start is recycled for new content', () => {
  expect(hasKeyChanged([500, 0], 'second')).toBe(false);
});

test('a scrolled list remounts for new content', () => {
  expect(hasKeyChanged([500], 'second')).toBe(true);
});

test('scrolling alone does not remount the list', () => {
  expect(hasKeyChanged([500], 'first')).toBe(false);
});
