import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaDay } from '../../domain/planning/agenda';
import { formatLocalDate, parseLocalDate } from '../../domain/planning/calendar';
import { getKeyDateTitle } from '../../domain/trends/keyDate';
import { capitalizeText } from '../../domain/writing/prose';
import { useOpenCreate } from '../../hooks/useOpenCreate';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import { selectToday } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useFormatDateTime } from '../schedule/useFormatDateTime';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function AddPostButton({ localDate, bestTime }: { localDate: string; bestTime: Date }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const formatDateTime = useFormatDateTime();
  const openCreate = useOpenCreate();
  const isSameDay = formatLocalDate(bestTime) === localDate;
  const time = formatTime(bestTime);
  return (
    <Touchable
      aria-label={
        isSameDay
          ? t('plan.agenda.addPostOnDay', { date: formatDate(bestTime, 'weekdayDate'), time })
          : undefined
      }
      onPress={() => openCreate({ scheduledAt: bestTime.toISOString() })}
      style={styles.placeholder}
    >
      <Icon icon={Plus} size={16} color="textSecondary" />
      <Text variant="footnote" color="textSecondary" style={styles.shrink}>
        {isSameDay
          ? t('plan.agenda.addPost', { time })
          : t('plan.agenda.addPostNextDay', { time: formatDateTime(bestTime) })}
      </Text>
    </Touchable>
  );
}

function KeyDateButton({ title, day: { localDate, bestTime } }: { title: string; day: AgendaDay }) {
  const { t } = useTranslation();
  const openCreate = useOpenCreate();
  const scheduledAt =
    bestTime && formatLocalDate(bestTime) === localDate ? bestTime.toISOString() : undefined;
  return (
    <Touchable
      aria-label={t('plan.agenda.createWithKeyDate', { title })}
      onPress={() => openCreate({ idea: title, scheduledAt })}
      style={[styles.row, styles.keyDate]}
    >
      <View style={styles.keyDateTitle}>
        <Icon icon={Star} size={16} color="warning" />
        <Text variant="label" color="warning" style={styles.shrink}>
          {title}
        </Text>
      </View>
      <Text variant="label">{t('plan.agenda.createWithThis')}</Text>
    </Touchable>
  );
}

export function DayRow({ day }: { day: AgendaDay }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const isToday = useAppSelector(selectToday) === day.localDate;
  const isEmpty = day.posts.length === 0;
  const keyDateTitles = day.keyDates.map(keyDate => getKeyDateTitle(keyDate, language));
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Text
          role="heading"
          variant="bodyStrong"
          color={day.isPast ? 'textSecondary' : 'text'}
          style={styles.heading}
        >
          {isToday
            ? t('plan.today')
            : capitalizeText(formatDate(parseLocalDate(day.localDate), 'weekdayDate'))}
        </Text>
        {day.isPast &&
          keyDateTitles.map((title, index) => <Badge key={index} label={title} tone="warning" />)}
        {day.isPast && isEmpty && (
          <Text variant="footnote" color="textSecondary">
            {t('plan.agenda.noPosts')}
          </Text>
        )}
      </View>
      {!day.isPast &&
        keyDateTitles.map((title, index) => <KeyDateButton key={index} title={title} day={day} />)}
      {isEmpty && day.bestTime && (
        <AddPostButton localDate={day.localDate} bestTime={day.bestTime} />
      )}
    </View>
  );
}

export function DraftsRow({ postCount }: { postCount: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <View style={[styles.row, styles.drafts]}>
        <Text role="heading" variant="bodyStrong">
          {t('plan.agenda.drafts')}
        </Text>
        {postCount > 0 && <Badge label={String(postCount)} tone="neutral" />}
      </View>
      {postCount === 0 && (
        <View style={styles.placeholder}>
          <Text variant="footnote" color="textSecondary" style={styles.shrink}>
            {t('plan.agenda.noDrafts')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  heading: { flexGrow: 1, flexShrink: 1 },
  drafts: {
    marginTop: spacing.sm,
    paddingTop: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  keyDate: {
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.warningSurface,
  },
  keyDateTitle: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  shrink: { flexShrink: 1 },
});
