import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { spacing } from '../../theme/metrics';

function revealFocusedInput(scrollView: ScrollView) {
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;
  const viewportRect = viewport.getBoundingClientRect();
  const inputRect = input.getBoundingClientRect();
  // An input that is taller than the viewport stops with its first line at the top.
  const distance = Math.min(
    inputRect.bottom + spacing.md - viewportRect.bottom,
    inputRect.top - viewportRect.top,
  );
  if (distance > 0) scrollView.scrollTo({ y: viewport.scrollTop + distance });
}

/** Scrolls the focused input clear of the keyboard, which iOS does only for a single-line one. */
export function FormScrollView(props: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) revealFocusedInput(scrollViewRef.current);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      {...props}
    />
  );
}
