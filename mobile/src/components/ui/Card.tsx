import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps) {
  if (onPress)
    return <Touchable onPress={() => onPress()} style={[styles.card, style]} {...viewProps} />;
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});
