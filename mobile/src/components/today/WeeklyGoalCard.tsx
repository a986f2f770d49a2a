import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/profileSlice';
import { selectWeeklyPublishedCount } from '../../store/progressSelectors';
import { spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';

export function WeeklyGoalCard() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const goal = useAppSelector(state => selectProfile(state).weeklyGoal);
  const published = useAppSelector(selectWeeklyPublishedCount);
  const isReached = published >= goal;

  return (
    <Card onPress={() => openTab(navigation, 'Plan')} style={styles.card}>
      <Text variant="footnote" color="textSecondary">
        {t('today.goal.title')}
      </Text>
      <View style={styles.progress}>
        <ProgressRing
          size={50}
          progress={published / goal}
          text={`${published}/${goal}`}
          color={isReached ? 'success' : 'accent'}
          accessibilityLabel={t('today.goal.progress', { published, goal })}
        />
        <Text variant="label" style={styles.status}>
          {isReached
            ? t('today.goal.reached')
            : t('today.goal.remaining', { count: goal - published })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm },
  progress: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  status: { flexGrow: 1, flexBasis: 66 },
});
