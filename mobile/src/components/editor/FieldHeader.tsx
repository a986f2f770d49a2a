import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';

export function FieldHeader({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.header}>
      <Text variant="footnote" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1 },
});
