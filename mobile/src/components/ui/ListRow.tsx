import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useHasLargeText } from './breakpoints';
import { Icon } from './Icon';
import { Selectable } from './Selectable';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowLabelProps {
  label: string;
  /** Shown opposite the label, or below it when both do not fit on one line. */
  value?: string;
  description?: string;
  icon?: LucideIcon;
  /** Replaces `icon` with any view, such as a network logo. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

function RowLabel({ label, value, description, icon, leading, isDestructive }: RowLabelProps) {
  const hasLargeText = useHasLargeText();
  return (
    <>
      {icon && !hasLargeText ? (
        <Icon icon={icon} color={isDestructive ? 'dangerText' : 'textMuted'} />
      ) : (
        leading
      )}
      <View style={styles.label}>
        <View style={styles.title}>
          <Text color={isDestructive ? 'dangerText' : 'text'} style={styles.text}>
            {label}
          </Text>
          {value ? (
            <Text color="textSecondary" style={styles.text}>
              {value}
            </Text>
          ) : null}
        </View>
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
  /** Defaults to a chevron; null shows nothing. */
  trailingIcon?: LucideIcon | null;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  trailingIcon = ChevronRight,
  isDisabled,
  ...labelProps
}: ListRowProps) {
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
      <RowLabel {...labelProps} />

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

interface SwitchRowProps extends Omit<RowLabelProps, 'value'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...labelProps }: SwitchRowProps) {
  return (
    <View style={styles.row}>
      <RowLabel {...labelProps} />
      <Switch
        // Native controls ignore `aria-label`.
        accessibilityLabel={labelProps.label}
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
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
  switch: { alignSelf: 'center' },
});
