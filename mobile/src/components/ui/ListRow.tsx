import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Selectable } from './Selectable';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowLabelProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Replaces `icon` with any view, such as a network logo. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

function RowLabel({ label, description, icon, leading, isDestructive }: RowLabelProps) {
  return (
    <>
      {icon ? <Icon icon={icon} color={isDestructive ? 'dangerText' : 'textMuted'} /> : leading}
      <View style={styles.label}>
        <Text color={isDestructive ? 'dangerText' : 'text'}>{label}</Text>
        {description ? (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowLabelProps {
  onPress: () => void;
  value?: string;
  /** Defaults to a chevron; null shows nothing. */
  trailingIcon?: LucideIcon | null;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  value,
  trailingIcon = ChevronRight,
  isDisabled,
  ...labelProps
}: ListRowProps) {
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
      <RowLabel {...labelProps} />
      {value ? (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailingIcon && <Icon icon={trailingIcon} size={18} color="textSecondary" />}
    </Touchable>
  );
}

interface ChoiceRowProps extends RowLabelProps {
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isSelected, onPress, ...labelProps }: ChoiceRowProps) {
  return (
    <Selectable
      role="radio"
      label={labelProps.label}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      {isSelected && <Icon icon={Check} color="accentText" />}
    </Selectable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...labelProps }: SwitchRowProps) {
  return (
    <View style={styles.row}>
      <RowLabel {...labelProps} />
      <Switch
        aria-label={labelProps.label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        thumbColor={colors.text}
        trackColor={{ false: colors.border, true: colors.primary }}
        ios_backgroundColor={colors.border}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1, gap: 2 },
  value: { maxWidth: '40%' },
  switch: { alignSelf: 'center' },
});
