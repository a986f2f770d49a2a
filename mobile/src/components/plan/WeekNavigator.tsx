import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekStart,
  parseLocalDate,
} from '../../domain/planning/calendar';
import { useFormatters } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme/metrics';
import { useHasLargeText } from '../ui/breakpoints';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface WeekNavigatorProps {
  weekStart: string;
  today: string;
  /** Receives today for the current week, and Monday for any other. */
  onSelect: (localDate: string) => void;
}

export function WeekNavigator({ weekStart, today, onSelect }: WeekNavigatorProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatDate } = useFormatters();
  const currentWeekStart = getWeekStart(parseLocalDate(today));
  const sunday = parseLocalDate(addLocalDays(weekStart, DAYS_PER_WEEK - 1));
  const isCurrentYear = sunday.getFullYear() === parseLocalDate(today).getFullYear();

  function moveByWeeks(weekCount: number) {
    const monday = addLocalDays(weekStart, weekCount * DAYS_PER_WEEK);
    onSelect(monday === currentWeekStart ? today : monday);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('plan.week.previous')}
        onPress={() => moveByWeeks(-1)}
      />
      <View style={[styles.center, hasLargeText && styles.wrappingCenter]}>
        <Text aria-live="polite" variant="bodyStrong" align="center" style={styles.range}>
          {t('plan.week.range', {
            start: formatDate(parseLocalDate(weekStart), 'shortDate'),
            end: formatDate(sunday, isCurrentYear ? 'shortDate' : 'dateWithYear'),
          })}
        </Text>
        {weekStart !== currentWeekStart && (
          <Chip
            label={t('plan.today')}
            accessibilityLabel={t('plan.week.backToToday')}
            color="accentText"
            onPress={() => onSelect(today)}
          />
        )}
      </View>
      <IconButton icon={ChevronRight} label={t('plan.week.next')} onPress={() => moveByWeeks(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  wrappingCenter: { flexWrap: 'wrap', rowGap: 0 },
  range: { flexShrink: 1 },
});
