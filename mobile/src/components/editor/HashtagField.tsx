import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTagList } from '../../api/tagList';
import { getPostLimits } from '../../domain/networks/limits';
import { collectHashtags } from '../../domain/reach/checkReach';
import { findTagListEntry } from '../../domain/reach/tagFlags';
import { removeHashtag } from '../../store/editorThunks';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import { RemovableChip } from '../ui/Chip';
import { Counter } from '../ui/Counter';
import { FieldHeader } from './FieldHeader';
import { HashtagInput } from './HashtagInput';
import { usePostSelector } from './usePostSelector';

export function HashtagField({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tagList = useTagList();
  const fieldState = usePostSelector(postId, post => ({
    hashtags: post.hashtags,
    tagCount: collectHashtags(post, post.network).length,
    limit: getPostLimits(post.network, post.format).hashtagMax,
  }));
  if (!fieldState) return null;

  return (
    <View style={styles.field}>
      <FieldHeader label={t('editor.hashtags.label')}>
        <Counter count={fieldState.tagCount} limit={fieldState.limit} />
      </FieldHeader>
      <HashtagInput postId={postId}>
        {fieldState.hashtags.map(tag => {
          const isFlagged = findTagListEntry(tag, tagList) !== undefined;
          return (
            <RemovableChip
              key={tag}
              label={`#${tag}`}
              icon={isFlagged ? TriangleAlert : undefined}
              color={isFlagged ? 'warning' : 'hashtag'}
              onRemove={() => dispatch(removeHashtag(postId, tag))}
            />
          );
        })}
      </HashtagInput>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2, marginBottom: -spacing.xs },
});
