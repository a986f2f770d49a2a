import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import type { AgendaDay } from '../../domain/planning/agenda';
import { parseLocalDate } from '../../domain/planning/calendar';
import { getKeyDateTitle } from '../../domain/trends/keyDate';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import { selectToday } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Selectable } from '../ui/Selectable';
import { Text } from '../ui/Text';
import { DAY_CELL_GAP, getStripMargin, STRIP_PADDING } from './dragGeometry';

const MAX_DOT_COUNT = 3;
const MAX_CELL_FONT_SCALE = 1.3;
const DOT_COLORS = {
  draft: colors.textSecondary,
  scheduled: colors.accent,
  published: colors.success,
  missed: colors.danger,
};

interface DayCellProps {
  day: AgendaDay;
  isSelected: boolean;
  onSelect: (localDate: string) => void;
}

function DayCell({ day, isSelected, onSelect }: DayCellProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const unselectedColor = useAppSelector(selectToday) === day.localDate ? 'accentText' : 'text';
  const date = parseLocalDate(day.localDate);
  const labels = [
    t('plan.week.day', { date: formatDate(date, 'weekdayDate'), count: day.posts.length }),
    ...day.keyDates.map(keyDate => getKeyDateTitle(keyDate, language)),
  ];
  return (
    <Selectable
      role="radio"
      label={labels.join(', ')}
      isSelected={isSelected}
      onPress={() => onSelect(day.localDate)}
      style={styles.target}
    >
      <View style={[styles.cell, isSelected && styles.selected]}>
        <Text
          variant="footnote"
          color={isSelected ? 'inverseText' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {formatDate(date, 'narrowWeekday')}
        </Text>
        <Text
          variant="headline"
          color={isSelected ? 'inverseText' : unselectedColor}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {date.getDate()}
        </Text>
        <View style={styles.dots}>
          {day.posts.slice(0, MAX_DOT_COUNT).map(post => (
            <View
              key={post.id}
              style={[styles.dot, { backgroundColor: DOT_COLORS[post.status] }]}
            />
          ))}
        </View>
        {day.keyDates.length > 0 && (
          <View style={styles.keyDateMarker}>
            <Icon icon={Star} size={10} color="inverseText" />
          </View>
        )}
      </View>
    </Selectable>
  );
}

interface WeekStripProps extends Pick<ViewProps, 'onLayout'> {
  days: AgendaDay[];
  selectedDate: string;
  onSelect: (localDate: string) => void;
}

export function WeekStrip({ days, selectedDate, onSelect, onLayout }: WeekStripProps) {
  const paddingHorizontal =
    getStripMargin(useWindowDimensions().width, days.length) - DAY_CELL_GAP / 2;
  return (
    <View
      role="radiogroup"
      testID="week-strip"
      onLayout={onLayout}
      style={[styles.strip, { paddingHorizontal }]}
    >
      {days.map((day, index) => (
        <DayCell
          key={index}
          day={day}
          isSelected={day.localDate === selectedDate}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: STRIP_PADDING },
  target: { flex: 1, paddingHorizontal: DAY_CELL_GAP / 2 },
  cell: {
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: 14,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.inverseSurface },
  dots: { flexDirection: 'row', gap: 3, height: 6, marginTop: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.capsule },
  keyDateMarker: {
    position: 'absolute',
    top: -4,
    right: -2,
    padding: 3,
    borderRadius: radii.capsule,
    backgroundColor: colors.warning,
  },
});
