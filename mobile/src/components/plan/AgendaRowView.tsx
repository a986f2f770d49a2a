import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '../../domain/posts/post';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import type { AgendaRow } from './agendaRows';
import { ROW_PADDING } from './dragGeometry';
import { PostCard } from './PostCard';
import { DayRow, DraftsRow } from './SectionRows';
import { LONG_PRESS_DURATION_MS } from './useAgendaDrag';

const AgendaCard = memo(function AgendaCard({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useRootNavigation();
  const openActions = () => navigation.navigate('PostActions', { postId: post.id });
  return (
    <PostCard
      post={post}
      formatInstant={formatTime}
      // A long press never opens the editor: it lifts the card, or offers a published post's actions.
      delayLongPress={LONG_PRESS_DURATION_MS - 50}
      onLongPress={() => post.status === 'published' && openActions()}
    >
      <IconButton
        icon={EllipsisVertical}
        iconSize={20}
        color="textSecondary"
        label={t('plan.agenda.postOptions')}
        onPress={openActions}
      />
    </PostCard>
  );
});

interface AgendaRowViewProps {
  ref: Ref<View>;
  row: AgendaRow;
  isDragged: boolean;
}

export function AgendaRowView({ ref, row, isDragged }: AgendaRowViewProps) {
  return (
    <View ref={ref} style={[styles.row, isDragged && styles.dragged]}>
      {row.type === 'day' && <DayRow day={row.day} />}
      {row.type === 'drafts' && <DraftsRow postCount={row.postCount} />}
      {row.type === 'post' && <AgendaCard post={row.post} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: ROW_PADDING },
  dragged: { opacity: 0.25, pointerEvents: 'none' },
});
