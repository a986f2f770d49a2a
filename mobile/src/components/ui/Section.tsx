import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Text } from './Text';

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {children}
      {footnote ? (
        <Text variant="footnote" color="textSecondary">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
