import { useLayoutState } from '@shopify/flash-list';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { startTransition, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '../../domain/posts/post';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/metrics';
import { usePostActions } from '../schedule/usePostActions';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { PostCard } from './PostCard';

/** With a hook of two lines, at the default text size. */
export const HISTORY_CARD_HEIGHT = 88;

function ReusablePostCard({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useRootNavigation();
  const { duplicatePost } = usePostActions();
  return (
    <PostCard post={post} formatInstant={date => formatDate(date, 'dateWithYear')}>
      <IconButton
        icon={CopyPlus}
        iconSize={20}
        color="accentText"
        label={t('plan.history.reuse')}
        onPress={() => navigation.navigate('Editor', { postId: duplicatePost(post) })}
      />
    </PostCard>
  );
}

/** FlashList mounts its first rows synchronously, so a new row fills in afterwards, in a transition. */
export function HistoryCard({ post }: { post: Post }) {
  const [isFilled, setIsFilled] = useLayoutState(false);
  useEffect(() => startTransition(() => setIsFilled(true)), [setIsFilled]);
  return (
    <View style={styles.row}>
      {isFilled ? <ReusablePostCard post={post} /> : <Card style={styles.placeholder} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  placeholder: { height: HISTORY_CARD_HEIGHT },
});
