import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Selectable } from './Selectable';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  color?: ColorName;
}

export function Chip({ label, onPress, accessibilityLabel = label, icon, color }: ChipProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <View style={styles.chip}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
  icon?: LucideIcon;
  color?: ColorName;
}

export function RemovableChip({ label, onRemove, icon, color }: RemovableChipProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.removeItem', { item: label })}
      onPress={() => onRemove()}
      style={styles.target}
    >
      <View style={styles.chip}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        <Icon icon={X} size={14} color="textSecondary" />
      </View>
    </Touchable>
  );
}

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceChip({ label, isSelected, onPress, role = 'checkbox' }: ChoiceChipProps) {
  return (
    <Selectable
      role={role}
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Icon icon={Check} size={15} />}
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      </View>
    </Selectable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: (sizes.touchTarget - sizes.chip) / 2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.separator,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
