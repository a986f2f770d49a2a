import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TopTrendCard } from '../components/radar/TopTrendCard';
import { EmptyPlanCard } from '../components/today/EmptyPlanCard';
import { MissedPostsBanner } from '../components/today/MissedPostsBanner';
import { NextPostCard } from '../components/today/NextPostCard';
import { ToolTiles } from '../components/today/ToolTiles';
import { WeeklyGoalCard } from '../components/today/WeeklyGoalCard';
import { Banner } from '../components/ui/Banner';
import { useHasLargeText } from '../components/ui/breakpoints';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { TabHeader } from '../components/ui/TabHeader';
import { Text } from '../components/ui/Text';
import { parseLocalDate } from '../domain/planning/calendar';
import { FREE_DAILY_LIMITS, getRemainingCount } from '../domain/quota/access';
import { capitalizeText } from '../domain/writing/prose';
import { useOpenCreate } from '../hooks/useOpenCreate';
import { useFormatters } from '../i18n/LocaleProvider';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { selectAccess } from '../store/accessSelectors';
import { selectToday } from '../store/clockSlice';
import { useAppSelector } from '../store/hooks';
import { selectNextPost } from '../store/progressSelectors';
import { spacing } from '../theme/metrics';

function NextPost() {
  const nextPost = useAppSelector(selectNextPost);
  return nextPost ? <NextPostCard post={nextPost} /> : <EmptyPlanCard />;
}

export function TodayScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useRootNavigation();
  const openCreate = useOpenCreate();
  const hasLargeText = useHasLargeText();
  const today = useAppSelector(selectToday);
  const access = useAppSelector(selectAccess);
  const unreadableRecordCount = useAppSelector(state => state.storageStatus.unreadableRecordCount);
  const quota = {
    remaining: getRemainingCount(access, 'postsGenerated'),
    limit: FREE_DAILY_LIMITS.postsGenerated,
  };

  const header = (
    <TabHeader
      title={t('common.tabs.Today')}
      overline={capitalizeText(formatDate(parseLocalDate(today), 'weekdayDate'))}
    >
      <IconButton
        isFilled
        icon={Settings}
        label={t('today.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {unreadableRecordCount > 0 && (
        <Banner
          icon={FileExclamationPoint}
          message={t('common.storage.unreadable', { count: unreadableRecordCount })}
        />
      )}
      <MissedPostsBanner />
      <NextPost />
      <View style={[styles.summaries, !hasLargeText && styles.row]}>
        <View style={!hasLargeText && styles.column}>
          <WeeklyGoalCard />
        </View>
        <View style={!hasLargeText && styles.column}>
          <TopTrendCard />
        </View>
      </View>
      <View style={styles.create}>
        <Button icon={Sparkles} label={t('today.create')} onPress={openCreate} />
        <Text variant="footnote" color="textSecondary" align="center">
          {access.isPremium ? t('today.unlimited') : t('today.quota', quota)}
        </Text>
      </View>
      <Section title={t('today.tools')}>
        <ToolTiles />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summaries: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  create: { gap: spacing.sm },
});
