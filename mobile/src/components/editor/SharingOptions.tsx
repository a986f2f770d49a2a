import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHandoff } from '../../hooks/useCopyAndOpen';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { copyAndShareFile } from '../../store/handoffThunks';
import { spacing } from '../../theme/metrics';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Photo } from '../ui/Photo';
import { usePostSelector } from './usePostSelector';

export function SharingOptions({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const runHandoff = useHandoff();
  const photoPath = usePostSelector(postId, post => post.photoPath);
  const videoPath = usePostSelector(postId, post => post.videoPath);

  return (
    <ListGroup>
      {photoPath && (
        <ListRow
          leading={<Photo path={photoPath} style={styles.thumbnail} />}
          label={t('editor.sharePhoto')}
          trailingIcon={Share}
          onPress={() => runHandoff(copyAndShareFile(postId, photoPath, 'image/jpeg'))}
        />
      )}
      {videoPath && (
        <ListRow
          icon={Clapperboard}
          label={t('editor.shareVideo')}
          trailingIcon={Share}
          onPress={() => runHandoff(copyAndShareFile(postId, videoPath, 'video/mp4'))}
        />
      )}
      <ListRow
        icon={Repeat2}
        label={t('editor.alsoPostOn.title')}
        onPress={() => navigation.navigate('AlsoPostOn', { postId })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 28, height: 28, marginHorizontal: -spacing.xs, borderRadius: spacing.sm },
});
