import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { getFitScale, OUTPUT_SIZES, scaleSize } from '../../domain/reels/crop';
import { remapWords } from '../../domain/reels/cues';
import type { ReelProject } from '../../domain/reels/reelProject';
import { buildTimeline } from '../../domain/reels/timeline';
import { getCaptionIdea } from '../../domain/reels/words';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenCreate } from '../../hooks/useOpenCreate';
import { formatDuration } from '../../i18n/formatters';
import { useServices } from '../../services/ServicesContext';
import { radii, spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Photo } from '../ui/Photo';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { useShowToast } from '../ui/ToastProvider';

/** The height of everything but the thumbnail on a small phone. */
const RESERVED_HEIGHT = 380;

export function ExportSuccess({ project, videoPath }: { project: ReelProject; videoPath: string }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const openCreate = useOpenCreate();
  const showToast = useShowToast();
  const { width, height } = useWindowDimensions();
  const timeline = buildTimeline(project);
  const outputSize = OUTPUT_SIZES[project.aspect];
  const thumbnailScale = getFitScale(outputSize, {
    width: 0.76 * width,
    height: clamp(height - RESERVED_HEIGHT, 0.2 * height, 0.42 * height),
  });
  useAnnouncement(t('reels.export.saved'));

  function writeCaption() {
    const idea = getCaptionIdea(remapWords(project.words, timeline));
    openCreate({ idea, videoPath, format: 'reel' });
  }

  function shareReel() {
    system
      .shareFile(videoPath, 'video/mp4')
      .catch(() => showToast({ message: t('reels.export.shareFailed'), isError: true }));
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        icon={Share}
        label={t('reels.editor.share')}
        onPress={shareReel}
      />
      <Button icon={Sparkles} label={t('reels.export.writeCaption')} onPress={writeCaption} />
    </>
  );

  return (
    <Screen hasGlow header={<StackHeader dismissal="close" />} footer={footer}>
      <View style={styles.content}>
        <Photo
          path={project.thumbnailPath}
          style={[styles.thumbnail, scaleSize(outputSize, thumbnailScale)]}
        />
        <Text role="heading" variant="title" align="center">
          {t('reels.export.saved')}
        </Text>
        <View style={styles.badges}>
          <Badge tone="neutral" label={formatDuration(timeline.outputDurationMs)} />
          <Badge tone="neutral" label={`${outputSize.width} × ${outputSize.height}`} />
          <Badge tone="success" icon={Check} label={t('reels.export.noWatermark')} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  thumbnail: { marginBottom: spacing.md, borderRadius: radii.card },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
