import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type PressableProps } from 'react-native';
import { NETWORK_NAMES } from '../../domain/networks/network';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { PostSummary, usePostLabels, type PostSummaryProps } from './PostSummary';

interface PostCardProps
  extends PostSummaryProps, Pick<PressableProps, 'onLongPress' | 'delayLongPress'> {
  /** The control on the right. */
  children: ReactNode;
}

/** Opens the post in the editor. */
export function PostCard({ post, formatInstant, children, ...pressProps }: PostCardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { title, time } = usePostLabels({ post, formatInstant });
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[
          title,
          NETWORK_NAMES[post.network],
          time,
          t(`common.status.${post.status}`),
        ].join(', ')}
        onPress={() => navigation.navigate('Editor', { postId: post.id })}
        style={styles.content}
        {...pressProps}
      >
        <PostSummary post={post} formatInstant={formatInstant} />
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  content: { flex: 1, paddingVertical: 10, paddingLeft: 10 },
});
