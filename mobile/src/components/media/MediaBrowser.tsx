import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import type { MediaAsset, MediaKind } from '../../services/MediaLibrary';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { useHasLargeText } from '../ui/breakpoints';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AlbumList } from './AlbumList';
import { MediaTile } from './MediaTile';
import { useMediaAssets } from './useMediaLibrary';

export interface MediaPickerProps {
  kind: MediaKind;
  onPick: (asset: MediaAsset) => void;
  isImporting: boolean;
  /** Returns the reason why `asset` cannot be picked, if there is one. */
  getRejection?: (asset: MediaAsset) => string | undefined;
}

export function MediaBrowser({
  kind,
  onPick,
  isImporting,
  getRejection,
  notice,
}: MediaPickerProps & { notice: ReactNode }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const hasLargeText = useHasLargeText();
  const [albumTitle, setAlbumTitle] = useState<string | null>(null);
  const [isAlbumListOpen, setIsAlbumListOpen] = useState(false);
  const [tappedAsset, setTappedAsset] = useState<MediaAsset | null>(null);
  const assetsQuery = useMediaAssets(kind, albumTitle);

  const selectedAsset = tappedAsset ?? assetsQuery.data?.[0];
  const rejection = selectedAsset && getRejection?.(selectedAsset);
  const albumLabel = albumTitle ?? t('media.recents');
  useHardwareBack(isAlbumListOpen, () => setIsAlbumListOpen(false));

  function selectAlbum(title: string | null) {
    setAlbumTitle(title);
    setTappedAsset(null);
    setIsAlbumListOpen(false);
  }

  const header = (
    <StackHeader dismissal="close" title={t(`media.${kind}.title`)}>
      {selectedAsset && (
        <Button
          variant="text"
          label={t('media.next')}
          isLoading={isImporting}
          isDisabled={Boolean(rejection)}
          onPress={() => onPick(selectedAsset)}
        />
      )}
    </StackHeader>
  );

  const noticeView = notice ? <View style={styles.notice}>{notice}</View> : null;
  const emptyView = assetsQuery.isPending ? (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.textSecondary}
      style={styles.spinner}
    />
  ) : (
    <EmptyState
      icon={ImageOff}
      title={assetsQuery.isError ? t('media.loadFailed') : t(`media.${kind}.empty`)}
      action={{ label: t('media.reload'), onPress: assetsQuery.refetch }}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      {selectedAsset && (
        <View style={[styles.preview, hasLargeText && styles.compactPreview]}>
          <Image
            source={{ uri: selectedAsset.uri }}
            accessibilityLabel=""
            cachePolicy="memory"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
          {rejection ? <Banner isAnnounced icon={TriangleAlert} message={rejection} /> : null}
        </View>
      )}
      {!hasLargeText && noticeView}
      <Touchable
        aria-label={t('media.chooseAlbum', { album: albumLabel })}
        aria-expanded={isAlbumListOpen}
        onPress={() => setIsAlbumListOpen(!isAlbumListOpen)}
        style={styles.albumButton}
      >
        <Text variant="headline" numberOfLines={1} style={styles.albumLabel}>
          {albumLabel}
        </Text>
        <Icon icon={isAlbumListOpen ? ChevronUp : ChevronDown} />
      </Touchable>
      {isAlbumListOpen ? (
        <AlbumList kind={kind} selectedTitle={albumTitle} onSelect={selectAlbum} />
      ) : (
        <FlashList
          key={albumLabel}
          data={assetsQuery.data}
          numColumns={3}
          keyExtractor={asset => asset.uri}
          renderItem={({ item, index }) => (
            <MediaTile
              asset={item}
              position={index + 1}
              isSelected={item.uri === selectedAsset?.uri}
              onSelect={setTappedAsset}
            />
          )}
          onEndReached={() =>
            assetsQuery.hasNextPage && assetsQuery.fetchNextPage({ cancelRefetch: false })
          }
          onEndReachedThreshold={1}
          ListHeaderComponent={hasLargeText ? noticeView : null}
          ListHeaderComponentStyle={styles.listHeader}
          ListEmptyComponent={emptyView}
          contentContainerStyle={{ paddingBottom: bottomInset }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: '42%',
    justifyContent: 'flex-end',
    padding: spacing.lg,
    backgroundColor: colors.surfaceSunken,
  },
  compactPreview: { height: 'auto', minHeight: '22%' },
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  listHeader: { paddingBottom: spacing.sm },
  albumButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
  },
  albumLabel: { flexShrink: 1 },
  spinner: { marginTop: spacing.xl },
});
