import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type TextVariant, typography } from '../../theme/typography';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { describeChange } from './trendText';

const APPEARANCES = {
  up: { icon: ArrowUpRight, color: 'success' },
  down: { icon: ArrowDownRight, color: 'dangerText' },
  none: { icon: ArrowRight, color: 'textSecondary' },
} as const;

interface TrendChangeProps {
  delta: number;
  variant?: TextVariant;
}

export function TrendChange({ delta, variant = 'badge' }: TrendChangeProps) {
  const { t } = useTranslation();
  const { direction, points } = describeChange(delta);
  const { icon, color } = APPEARANCES[direction];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`radar.change.${direction}`, { points })}
      style={styles.change}
    >
      <Icon icon={icon} size={typography[variant].fontSize + 2} color={color} />
      <Text variant={variant} color={color}>
        {points}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
