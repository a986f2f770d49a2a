import { Image } from 'expo-image';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../i18n/formatters';
import type { MediaAsset } from '../../services/MediaLibrary';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { CheckMark } from '../ui/CheckMark';
import { Selectable } from '../ui/Selectable';
import { Text } from '../ui/Text';

interface MediaTileProps {
  asset: MediaAsset;
  position: number;
  isSelected: boolean;
  onSelect: (asset: MediaAsset) => void;
}

export const MediaTile = memo(function MediaTile({
  asset,
  position,
  isSelected,
  onSelect,
}: MediaTileProps) {
  const { t } = useTranslation();
  const duration = asset.durationMs === null ? null : formatDuration(asset.durationMs);
  const label = duration
    ? t('media.video.item', { position, duration })
    : t('media.photo.item', { position });
  return (
    <Selectable
      role="radio"
      label={label}
      isSelected={isSelected}
      onPress={() => onSelect(asset)}
      style={styles.tile}
    >
      <Image
        source={{ uri: asset.uri }}
        accessibilityLabel=""
        recyclingKey={asset.uri}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      {isSelected && (
        <View style={styles.selection}>
          <CheckMark />
        </View>
      )}
      {duration && (
        <View style={styles.duration}>
          <Text variant="badge">{duration}</Text>
        </View>
      )}
    </Selectable>
  );
});

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, margin: 1, backgroundColor: colors.surface },
  selection: { flex: 1, borderWidth: 3, borderColor: colors.accent },
  duration: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.backdrop,
  },
});
