import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '../../domain/posts/post';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/metrics';
import { usePostActions } from '../schedule/usePostActions';
import { IconButton } from '../ui/IconButton';
import { PostCard } from './PostCard';

export const HistoryCard = memo(function HistoryCard({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useRootNavigation();
  const { duplicatePost } = usePostActions();
  return (
    <View style={styles.row}>
      <PostCard post={post} formatInstant={date => formatDate(date, 'dateWithYear')}>
        <IconButton
          icon={CopyPlus}
          iconSize={20}
          color="accentText"
          label={t('plan.history.reuse')}
          onPress={() => navigation.navigate('Editor', { postId: duplicatePost(post) })}
        />
      </PostCard>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
