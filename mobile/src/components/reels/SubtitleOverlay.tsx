import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTPUT_SIZES } from '../../domain/reels/crop';
import { buildCues } from '../../domain/reels/cues';
import type { ReelProject } from '../../domain/reels/reelProject';
import { getSubtitleLayout } from '../../domain/reels/subtitleStyles';
import { findRangeAt, getOutputTime, type Timeline } from '../../domain/reels/timeline';
import { subtitleColors } from '../../theme/subtitleColors';
import type { Playhead } from './Playhead';
import { SubtitleLine } from './SubtitleLine';
import { usePlayheadValue } from './usePlayback';

interface SubtitleOverlayProps {
  project: ReelProject;
  timeline: Timeline;
  playhead: Playhead;
  /** The width of the cropped video on screen. */
  width: number;
}

export function SubtitleOverlay({ project, timeline, playhead, width }: SubtitleOverlayProps) {
  const { words, subtitleStyleId, aspect } = project;
  const cues = useMemo(
    () => buildCues({ words, subtitleStyleId, aspect }, timeline),
    [words, subtitleStyleId, aspect, timeline],
  );
  const cue = usePlayheadValue(playhead, positionMs =>
    findRangeAt(cues, getOutputTime(timeline, positionMs)),
  );
  if (!cue) return null;

  const layout = getSubtitleLayout(subtitleStyleId, aspect);
  const scale = width / OUTPUT_SIZES[aspect].width;
  const top = (layout.centerY - layout.lineHeight / 2) * scale;
  return (
    <View testID="subtitle-overlay" style={[styles.overlay, { top }]}>
      <SubtitleLine
        cue={cue}
        layout={layout}
        colors={subtitleColors[subtitleStyleId]}
        scale={scale}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0 },
});
