import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReelProject, ReelStatus } from '../../domain/reels/reelProject';
import { buildTimeline } from '../../domain/reels/timeline';
import { joinWords } from '../../domain/reels/words';
import { formatDuration } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { startReelDeletion } from '../../store/deletionThunks';
import { useAppDispatch } from '../../store/hooks';
import type { Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { useHasLargeText } from '../ui/breakpoints';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { useShowToast } from '../ui/ToastProvider';
import { Touchable } from '../ui/Touchable';

const TITLE_WORD_COUNT = 16;

const STATUS_TONES: Record<ReelStatus, Tone> = {
  editing: 'neutral',
  exporting: 'accent',
  exported: 'success',
  failed: 'danger',
};

export function ReelCard({ project }: { project: ReelProject }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const hasLargeText = useHasLargeText();
  const title =
    joinWords(project.words.slice(0, TITLE_WORD_COUNT)) ||
    t('reels.untitled', { date: formatDate(new Date(project.createdAt), 'date') });

  function deleteProject() {
    const { undoDeletion, commitDeletion } = dispatch(startReelDeletion(project));
    showToast({
      message: t('reels.deleted'),
      action: { label: t('common.undo'), onPress: undoDeletion },
      onExpire: commitDeletion,
    });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('ReelEditor', { projectId: project.id })}
        style={[styles.summary, !hasLargeText && styles.row]}
      >
        <Photo path={project.thumbnailPath} style={styles.thumbnail} />
        <View style={[styles.details, !hasLargeText && styles.column]}>
          <Text variant="bodyStrong" numberOfLines={hasLargeText ? 4 : 2}>
            {title}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {`${formatDuration(buildTimeline(project).outputDurationMs)} · ${project.aspect}`}
          </Text>
          <Badge tone={STATUS_TONES[project.status]} label={t(`reels.status.${project.status}`)} />
        </View>
      </Touchable>
      <IconButton
        icon={Trash2}
        iconSize={19}
        color="textSecondary"
        label={t('reels.deleteReel', { title })}
        onPress={deleteProject}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  summary: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: 76, height: 104, borderRadius: radii.control },
  details: { alignItems: 'flex-start', gap: 6 },
  column: { flex: 1 },
});
