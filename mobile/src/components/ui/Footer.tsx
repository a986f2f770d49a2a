import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../theme/metrics';

const MAX_WINDOW_HEIGHT_RATIO = 0.4;

interface FooterProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The actions below a screen or sheet. They scroll when large text exceeds the maximum height. */
export function Footer({ style, children }: FooterProps) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      // iOS ignores a tap on the status bar when two scroll views accept it.
      scrollsToTop={false}
      style={[styles.footer, { maxHeight }, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
