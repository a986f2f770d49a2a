import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseLocalDate } from '../../domain/planning/calendar';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectToday } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppIcon } from '../ui/AppIcon';
import { Card } from '../ui/Card';
import { Glow } from '../ui/Glow';
import { Text } from '../ui/Text';

/** A lock screen with a reminder on it. */
export function ReminderIllustration() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const evening = parseLocalDate(useAppSelector(selectToday), 18);
  return (
    <Card aria-hidden style={styles.lockScreen}>
      <Glow origin="center" />
      <View>
        <Text variant="label" color="textMuted" align="center">
          {formatDate(evening, 'weekdayDate')}
        </Text>
        <Text variant="display" align="center" allowFontScaling={false}>
          {formatTime(evening)}
        </Text>
      </View>
      <View style={styles.notification}>
        <AppIcon size={38} />
        <View style={styles.message}>
          <Text variant="label">Hookline</Text>
          <Text variant="footnote" color="textMuted">
            {t('onboarding.reminders.sample')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  lockScreen: { gap: spacing.xl, paddingTop: spacing.xl },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.separator,
  },
  message: { flex: 1 },
});
