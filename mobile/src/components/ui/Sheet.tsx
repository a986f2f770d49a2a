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
import { useHasLargeText } from './breakpoints';
import { DeferredMount } from './DeferredMount';
import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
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
  const hasLargeText = useHasLargeText();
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

  const heading = (
    <View style={styles.heading}>
      <Text role="heading" variant="title" numberOfLines={hasLargeText ? undefined : 3}>
        {title}
      </Text>
      {subtitle ? (
        <Text color="textSecondary" numberOfLines={hasLargeText ? undefined : 4}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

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
              <View collapsable={false}>
                <View style={styles.handle} />
                {!hasLargeText && <View style={styles.pinnedHeading}>{heading}</View>}
              </View>
            </GestureDetector>
            <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              {hasLargeText && heading}
              {children}
            </FormScrollView>
            {footer && <Footer style={styles.footer}>{footer}</Footer>}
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
  heading: { gap: spacing.xs },
  pinnedHeading: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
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
  footer: { marginTop: spacing.md },
});
