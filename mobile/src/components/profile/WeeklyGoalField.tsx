import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { getWeekDays, parseLocalDate } from '../../domain/planning/calendar';
import { WEEKLY_GOAL } from '../../domain/profile/profileInput';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { Glow } from '../ui/Glow';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import type { FieldProps } from './fieldProps';

/** Spreads `weeklyGoal` posts evenly over seven days. */
function countPostsOnDay(weeklyGoal: number, dayIndex: number): number {
  return Math.ceil((weeklyGoal * (dayIndex + 1)) / 7) - Math.ceil((weeklyGoal * dayIndex) / 7);
}

export function WeeklyGoalField({ heading, value, onChange }: FieldProps<number>) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { formatDate } = useFormatters();

  function changeGoal(weeklyGoal: number) {
    system.playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(String(weeklyGoal));
    onChange(weeklyGoal);
  }

  return (
    <>
      {heading}
      <Card style={styles.card}>
        <Glow origin="center" />
        <View style={styles.row}>
          <IconButton
            isFilled
            icon={Minus}
            label={t('onboarding.weeklyGoal.decrease')}
            isDisabled={value <= WEEKLY_GOAL.min}
            onPress={() => changeGoal(value - 1)}
          />
          <View accessible style={styles.column}>
            <Text variant="display">{value}</Text>
            <Text color="textMuted" align="center">
              {t('onboarding.weeklyGoal.unit', { count: value })}
            </Text>
          </View>
          <IconButton
            isFilled
            icon={Plus}
            label={t('onboarding.weeklyGoal.increase')}
            isDisabled={value >= WEEKLY_GOAL.max}
            onPress={() => changeGoal(value + 1)}
          />
        </View>
        <View aria-hidden style={styles.row}>
          {getWeekDays(new Date()).map((day, dayIndex) => (
            <View key={day} style={[styles.column, styles.day]}>
              <Text variant="badge" color="textMuted" maxFontSizeMultiplier={1.2}>
                {formatDate(parseLocalDate(day), 'narrowWeekday')}
              </Text>
              {Array.from({ length: countPostsOnDay(value, dayIndex) }, (_, postIndex) => (
                <View key={postIndex} style={styles.post} />
              ))}
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, paddingTop: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  column: { flex: 1, alignItems: 'center' },
  day: {
    gap: spacing.xs,
    height: 80,
    paddingTop: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  post: { width: '62%', height: 11, borderRadius: spacing.xs, backgroundColor: colors.accent },
});
