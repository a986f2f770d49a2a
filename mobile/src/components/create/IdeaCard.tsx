import { createSelector } from '@reduxjs/toolkit';
import History from 'lucide-react-native/icons/history';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_IDEA_LENGTH, type Post } from '../../domain/posts/post';
import { countGraphemes } from '../../domain/text/graphemes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { composerChanged, selectComposer } from '../../store/composerSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPosts } from '../../store/postsSlice';
import { spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { Counter } from '../ui/Counter';
import { FieldError } from '../ui/FieldError';
import { TextInput } from '../ui/TextInput';
import { AttachmentChips } from './AttachmentChips';
import { PhotoAttachment } from './PhotoAttachment';

const selectLastIdea = createSelector([selectPosts], posts => {
  let lastPost: Post | undefined;
  for (const post of posts) {
    const hasOwnIdea = post.idea !== '' && post.sourceType !== 'autopilot';
    if (hasOwnIdea && post.createdAt >= (lastPost?.createdAt ?? '')) lastPost = post;
  }
  return lastPost?.idea;
});

export function IdeaCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { idea, photoPath } = useAppSelector(selectComposer);
  const lastIdea = useAppSelector(selectLastIdea);
  const ideaLength = countGraphemes(idea.trim());
  const excessCount = ideaLength - MAX_IDEA_LENGTH;
  const setIdea = (text: string) => dispatch(composerChanged({ idea: text }));

  return (
    <Card style={styles.card}>
      <TextInput
        multiline
        label={t('create.idea.label')}
        placeholder={t('create.idea.placeholder')}
        value={idea}
        onChangeText={setIdea}
        style={styles.input}
      />
      <FieldError
        message={excessCount > 0 ? t('create.idea.tooLong', { count: excessCount }) : undefined}
      />
      <View style={styles.toolbar}>
        <View style={styles.chips}>
          <ChipGroup>
            {!photoPath && (
              <Chip
                icon={ImagePlus}
                label={t('create.photo.add')}
                onPress={() => navigation.navigate('PhotoPicker')}
              />
            )}
            {idea === '' && lastIdea !== undefined && (
              <Chip
                icon={History}
                label={t('create.idea.reuse')}
                onPress={() => setIdea(lastIdea)}
              />
            )}
            <AttachmentChips />
          </ChipGroup>
        </View>
        <Counter count={ideaLength} limit={MAX_IDEA_LENGTH} />
      </View>
      {photoPath && <PhotoAttachment photoPath={photoPath} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  input: { minHeight: 72, maxHeight: 192 },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  chips: { flexGrow: 1, maxWidth: '100%' },
});
