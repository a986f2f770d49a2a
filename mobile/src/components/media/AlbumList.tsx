import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { MediaKind } from '../../services/MediaLibrary';
import { spacing } from '../../theme/metrics';
import { ListGroup } from '../ui/ListGroup';
import { ChoiceRow } from '../ui/ListRow';
import { useMediaAlbums } from './useMediaLibrary';

interface AlbumListProps {
  kind: MediaKind;
  /** Null selects the whole library. */
  selectedTitle: string | null;
  onSelect: (title: string | null) => void;
}

export function AlbumList({ kind, selectedTitle, onSelect }: AlbumListProps) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const albums = useMediaAlbums(kind).data ?? [];
  return (
    <ScrollView style={styles.list} contentContainerStyle={{ paddingBottom: bottomInset }}>
      <ListGroup>
        <ChoiceRow
          label={t('media.recents')}
          isSelected={selectedTitle === null}
          onPress={() => onSelect(null)}
        />
        {albums.map(({ title, assetCount }, index) => (
          <ChoiceRow
            key={index}
            label={title}
            description={String(assetCount)}
            isSelected={title === selectedTitle}
            onPress={() => onSelect(title)}
          />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: spacing.lg },
});
