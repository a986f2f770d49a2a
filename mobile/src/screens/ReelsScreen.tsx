import { FlashList } from '@shopify/flash-list';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReelCard } from '../components/reels/ReelCard';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { TabHeader } from '../components/ui/TabHeader';
import { Text } from '../components/ui/Text';
import { FREE_DAILY_LIMITS, getRemainingCount } from '../domain/quota/access';
import { useBottomInset } from '../hooks/useBottomInset';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { selectAccess } from '../store/accessSelectors';
import { useAppSelector } from '../store/hooks';
import { selectReels } from '../store/reelsSlice';
import { spacing } from '../theme/metrics';

export function ReelsScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const bottomInset = useBottomInset();
  const projects = useFocusedSelector(selectReels);
  const remaining = useAppSelector(state =>
    getRemainingCount(selectAccess(state), 'reelsExported'),
  );
  const openPicker = () => navigation.navigate('ReelPicker');

  if (projects.length === 0) {
    return (
      <Screen header={<TabHeader title={t('common.tabs.Reels')} />}>
        <EmptyState
          icon={Clapperboard}
          title={t('reels.empty.title')}
          message={t('reels.empty.message')}
          action={{ label: t('reels.empty.action'), icon: Plus, onPress: openPicker }}
        />
      </Screen>
    );
  }

  const header = (
    <TabHeader title={t('common.tabs.Reels')}>
      <Button size="capsule" icon={Plus} label={t('reels.newReel')} onPress={openPicker} />
    </TabHeader>
  );
  const quota = Number.isFinite(remaining) ? (
    <Text variant="footnote" color="textSecondary" style={styles.quota}>
      {t('reels.quota', { remaining, limit: FREE_DAILY_LIMITS.reelsExported })}
    </Text>
  ) : null;

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={projects}
        keyExtractor={project => project.id}
        renderItem={({ item }) => <ReelCard project={item} />}
        ListHeaderComponent={quota}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  quota: { marginBottom: spacing.md },
});
