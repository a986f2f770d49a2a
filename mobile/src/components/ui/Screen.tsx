import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { SaveFailureBanner } from '../app/SaveFailureBanner';
import { useHasLargeText } from './breakpoints';
import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
import { Glow } from './Glow';
import { ToastOutlet } from './ToastOutlet';

interface ScreenProps {
  /** Pinned above the content. At large text it scrolls with it, if `isScrollable`. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False leaves scrolling and padding to `children`, such as a FlashList. */
  isScrollable?: boolean;
  hasGlow?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isScrollable = true, hasGlow, children }: ScreenProps) {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const contentInset = footer ? spacing.md : bottomInset;
  const hasLargeText = useHasLargeText();
  const isHeaderInContent = isScrollable && hasLargeText;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar and the tab bar, so their inset is subtracted.
      keyboardVerticalOffset={spacing.sm - (footer ? bottomInset : 0)}
      style={[styles.screen, { paddingTop: topInset }]}
    >
      {hasGlow && (
        <View style={styles.glow}>
          <Glow origin="center" />
        </View>
      )}
      {!isHeaderInContent && header}
      <SaveFailureBanner />
      <View style={styles.body}>
        {isScrollable ? (
          <FormScrollView contentContainerStyle={[styles.content, { paddingBottom: contentInset }]}>
            {isHeaderInContent && <View style={styles.scrollingHeader}>{header}</View>}
            {children}
          </FormScrollView>
        ) : (
          children
        )}
        <ToastOutlet position={{ bottom: contentInset }} />
      </View>
      {footer && <Footer style={[styles.footer, { marginBottom: bottomInset }]}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 380 },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  scrollingHeader: { marginHorizontal: -spacing.lg },
  footer: { marginTop: spacing.sm },
});
