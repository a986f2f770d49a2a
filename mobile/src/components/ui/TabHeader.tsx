import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  overline?: string;
  /** Controls opposite the title. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline ? (
          <Text variant="footnote" color="textSecondary">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  titles: { maxWidth: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
});
