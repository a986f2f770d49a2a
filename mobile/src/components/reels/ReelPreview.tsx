import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getCropRect,
  getFitScale,
  getFrameSize,
  scaleSize,
  type Size,
} from '../../domain/reels/crop';
import type { Timeline } from '../../domain/reels/timeline';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { CropFrame } from './CropFrame';
import { SubtitleOverlay } from './SubtitleOverlay';
import type { Playback } from './usePlayback';
import type { ReelEditing } from './useReelEditing';

interface ReelPreviewProps {
  editing: ReelEditing;
  timeline: Timeline;
  playback: Playback;
  /** Shows the whole frame with a draggable crop, instead of only the cropped part. */
  isCropping: boolean;
}

export function ReelPreview({ editing, timeline, playback, isCropping }: ReelPreviewProps) {
  const { project, applyEdit } = editing;
  const { t } = useTranslation();
  const { fileStore, VideoPlayer } = useServices();
  const [containerSize, setContainerSize] = useState<Size>({ width: 0, height: 0 });

  const frame = getFrameSize(project.video);
  const crop = getCropRect(frame, project.aspect, project.cropPosition);
  const visibleRect = isCropping ? { x: 0, y: 0, ...frame } : crop;
  const scale = getFitScale(visibleRect, containerSize);
  const frameSize = scaleSize(frame, scale);
  const cropSize = scaleSize(crop, scale);
  const videoOffset = { left: -visibleRect.x * scale, top: -visibleRect.y * scale };

  const subtitles = project.showsSubtitles && scale > 0 && (
    <SubtitleOverlay
      project={project}
      timeline={timeline}
      playhead={playback.playhead}
      width={cropSize.width}
    />
  );

  return (
    <View
      testID="reel-preview"
      onLayout={event => setContainerSize(event.nativeEvent.layout)}
      style={styles.container}
    >
      <View style={[styles.viewport, scaleSize(visibleRect, scale)]}>
        <View style={[styles.video, frameSize, videoOffset]}>
          <VideoPlayer uri={fileStore.getUri(project.sourcePath)} {...playback.playerProps} />
        </View>
        {isCropping ? (
          <CropFrame
            frameSize={frameSize}
            cropSize={cropSize}
            cropPosition={project.cropPosition}
            onMove={cropPosition => applyEdit({ cropPosition })}
          >
            {subtitles}
          </CropFrame>
        ) : (
          subtitles
        )}
      </View>
      {playback.hasFailed && (
        <Banner tone="danger" icon={TriangleAlert} message={t('reels.editor.playbackFailed')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  viewport: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  video: { position: 'absolute' },
});
