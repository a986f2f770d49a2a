import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useTrends } from '../../api/trends';
import type { Trend, TrendKind } from '../../domain/trends/trend';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useListRecycling } from '../../hooks/useListRecycling';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { colors } from '../../theme/colors';
import { LIST_DRAW_DISTANCE, spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Separator } from '../ui/Separator';
import { TrendListHeader } from './TrendListHeader';
import { TrendListPlaceholder } from './TrendListPlaceholder';
import { TrendRow } from './TrendRow';
import { TrendSourceNote } from './TrendSourceNote';

function renderTrend({ item, index }: ListRenderItemInfo<Trend>) {
  return <TrendRow trend={item} rank={index + 1} />;
}

export function TrendList({ kind }: { kind: TrendKind }) {
  const { t } = useTranslation();
  const { data: trends, status, isStale, refetch } = useTrends(kind);
  const navigation = useRootNavigation();
  const bottomInset = useBottomInset();
  // Separate from the query's state, so that a background refresh shows no spinner.
  const [refreshingKind, setRefreshingKind] = useState<TrendKind | null>(null);
  const isRefreshing = refreshingKind === kind;
  const listRef = useRef<FlashListRef<Trend>>(null);
  const { listKey, trackScroll } = useListRecycling(kind);
  const firstTrend = trends?.[0];

  async function refreshTrends() {
    setRefreshingKind(kind);
    await refetch({ cancelRefetch: false });
    setRefreshingKind(current => (current === kind ? null : current));
  }

  useLayoutEffect(() => listRef.current?.scrollToTop(), [kind]);

  // The tab mounts long before it is opened.
  useEffect(
    () => navigation.addListener('focus', () => isStale && refetch({ cancelRefetch: false })),
    [navigation, isStale, refetch],
  );

  return (
    <FlashList
      key={listKey}
      ref={listRef}
      data={trends}
      drawDistance={LIST_DRAW_DISTANCE}
      onScroll={trackScroll}
      keyExtractor={trend => trend.id}
      renderItem={renderTrend}
      ItemSeparatorComponent={Separator}
      // A refresh reorders the ranking; following a row would scroll the new leaders out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        firstTrend && <TrendListHeader trend={firstTrend} hasRefreshFailed={status === 'error'} />
      }
      ListEmptyComponent={<TrendListPlaceholder status={status} onRetry={refreshTrends} />}
      ListFooterComponent={
        firstTrend && (
          <View style={styles.footer}>
            <Card>
              <TrendSourceNote trend={firstTrend} />
            </Card>
            <Button
              variant="text"
              label={t('radar.refresh')}
              isLoading={isRefreshing}
              onPress={refreshTrends}
            />
          </View>
        )
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshTrends}
          tintColor={colors.textSecondary}
          colors={[colors.accentText]}
          progressBackgroundColor={colors.control}
        />
      }
      indicatorStyle="white"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.xs, paddingTop: spacing.md },
});
