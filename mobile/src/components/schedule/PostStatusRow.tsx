import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPostInstant } from '../../domain/posts/post';
import { useAppSelector } from '../../store/hooks';
import { selectPost } from '../../store/postsSlice';
import { sizes, spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Separator } from '../ui/Separator';
import { Text } from '../ui/Text';
import { StatusBadge } from './StatusBadge';
import { useFormatDateTime } from './useFormatDateTime';
import { usePostActions } from './usePostActions';

/** The time and status of a post in the editor. A draft has neither, and renders nothing. */
export function PostStatusRow({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const formatDateTime = useFormatDateTime();
  const { clearTime, markPublished } = usePostActions();
  const status = useAppSelector(state => selectPost(state, postId)?.status);
  const instant = useAppSelector(state => {
    const post = selectPost(state, postId);
    return post && getPostInstant(post);
  });
  if (!status || !instant) return null;
  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.status]}>
        <Text variant="bodyStrong">{formatDateTime(new Date(instant))}</Text>
        <StatusBadge status={status} />
      </View>
      {status !== 'published' && (
        <>
          <Separator />
          <View style={[styles.row, styles.actions]}>
            <Button
              variant="text"
              label={t('plan.actions.clearTime')}
              onPress={() => clearTime(postId)}
            />
            <Button
              variant="text"
              label={t('plan.actions.markPublished')}
              onPress={() => markPublished(postId)}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  status: { paddingVertical: spacing.sm },
  actions: { marginHorizontal: -spacing.xs },
});
