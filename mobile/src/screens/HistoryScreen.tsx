import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HISTORY_CARD_HEIGHT, HistoryCard } from '../components/plan/HistoryCard';
import { usePastPosts } from '../components/plan/usePastPosts';
import { Banner } from '../components/ui/Banner';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { Skeleton } from '../components/ui/Skeleton';
import { StackHeader } from '../components/ui/StackHeader';
import type { Post } from '../domain/posts/post';
import { useBottomInset } from '../hooks/useBottomInset';
import { useOpenCreate } from '../hooks/useOpenCreate';
import { LIST_DRAW_DISTANCE, radii, spacing } from '../theme/metrics';

export function HistoryScreen() {
  const { t } = useTranslation();
  const openCreate = useOpenCreate();
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const { matches, hasPastPosts, isLoading, hasFailed, loadOlderPosts, retryLoading } =
    usePastPosts(query);
  const listRef = useRef<FlashListRef<Post>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [query]);

  const emptyState = hasPastPosts ? (
    <EmptyState
      icon={SearchX}
      title={t('plan.history.noMatches')}
      action={{ label: t('common.clearSearch'), onPress: () => setQuery('') }}
    />
  ) : (
    <EmptyState
      icon={History}
      title={t('plan.history.emptyTitle')}
      message={t('plan.history.emptyMessage')}
      action={{ label: t('plan.history.create'), onPress: openCreate }}
    />
  );

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('plan.history.title')} />}>
      <View style={styles.controls}>
        {hasPastPosts && (
          <SearchField label={t('plan.history.search')} value={query} onChangeText={setQuery} />
        )}
        {hasFailed && (
          <Banner
            icon={CircleAlert}
            message={t('plan.history.loadFailed')}
            action={{ label: t('common.retry'), onPress: retryLoading }}
          />
        )}
      </View>
      <FlashList
        ref={listRef}
        data={matches}
        drawDistance={LIST_DRAW_DISTANCE}
        keyExtractor={post => post.id}
        renderItem={({ item }) => <HistoryCard post={item} />}
        ListEmptyComponent={isLoading || hasFailed ? null : emptyState}
        ListFooterComponent={
          isLoading ? <Skeleton height={HISTORY_CARD_HEIGHT} borderRadius={radii.card} /> : null
        }
        onEndReached={loadOlderPosts}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
