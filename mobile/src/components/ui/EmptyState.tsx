import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: LucideIcon; isLoading?: boolean };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <Icon icon={icon} size={30} color="accentText" />
        </View>
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  outerRing: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.accentSurface,
  },
  innerRing: { padding: 20, borderRadius: radii.capsule, backgroundColor: colors.accentSurface },
  action: { minWidth: 180, marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
