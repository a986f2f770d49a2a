import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useHasLargeText } from '../ui/breakpoints';
import { CheckMark } from '../ui/CheckMark';
import { Icon } from '../ui/Icon';
import { Selectable } from '../ui/Selectable';
import { Text } from '../ui/Text';

interface AnswerTileProps {
  icon: LucideIcon;
  label: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

export function AnswerTile({ icon, label, description, isSelected, onPress }: AnswerTileProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Selectable
      role="radio"
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      {!hasLargeText && (
        <View style={styles.icon}>
          <Icon icon={icon} color="accentText" />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="footnote" color="textSecondary">
          {description}
        </Text>
      </View>
      {isSelected && <CheckMark />}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent },
  icon: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.accentSurface },
  text: { flex: 1, gap: 2 },
});
