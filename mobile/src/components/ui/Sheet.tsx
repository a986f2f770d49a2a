import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBottomInset } from '../../hooks/useBottomInset';
import { colors } from '../../theme/colors';
import { radii, spacing, TRANSITION_DURATION_MS } from '../../theme/metrics';
import { DeferredMount } from './DeferredMount';
import { FormScrollView } from './FormScrollView';
import { PinnedContent } from './PinnedContent';
import { Text } from './Text';
import { ToastOutlet } from './ToastOutlet';

const DISMISS_DISTANCE = 90;
const DISMISS_POINTS_PER_SECOND = 900;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The root view of a route that has `SHEET_OPTIONS`. */
export function Sheet({ title, subtitle, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  function closeSheet() {
    // A second call would close the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  const dragGesture = usePanGesture({
    onUpdate: event => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      const isDismissed =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_POINTS_PER_SECOND;
      if (isDismissed && !event.canceled) scheduleOnRN(closeSheet);
      else dragOffset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.sm - bottomInset}
      onAccessibilityEscape={closeSheet}
      style={[styles.overlay, { paddingTop: topInset + spacing.xl }]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={closeSheet}
        style={styles.backdrop}
      />
      <DeferredMount>
        <Animated.View
          entering={SlideInDown.duration(TRANSITION_DURATION_MS)}
          style={styles.container}
        >
          <Animated.View style={[styles.sheet, { paddingBottom: bottomInset }, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header}>
                <View style={styles.handle} />
                <PinnedContent>
                  <Text role="heading" variant="title" numberOfLines={3}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text color="textSecondary" numberOfLines={4}>
                      {subtitle}
                    </Text>
                  ) : null}
                </PinnedContent>
              </View>
            </GestureDetector>
            <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              {children}
            </FormScrollView>
            {footer && (
              <View style={styles.footer}>
                <PinnedContent>{footer}</PinnedContent>
              </View>
            )}
          </Animated.View>
        </Animated.View>
      </DeferredMount>
      <ToastOutlet position={{ top: topInset + spacing.sm }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.textSecondary,
    opacity: 0.5,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
