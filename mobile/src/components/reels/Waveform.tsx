import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { Timeline } from '../../domain/reels/timeline';
import { formatDuration } from '../../i18n/formatters';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { usePlayheadValue, type Playback } from './usePlayback';
import type { ReelEditing } from './useReelEditing';
import { WAVEFORM_HEIGHT, WaveformTile } from './WaveformTile';

const MAX_VISIBLE_MS = 45_000;
const ACCESSIBILITY_STEP_MS = 1000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const PLAYHEAD_WIDTH = 2;

interface WaveformProps {
  editing: ReelEditing;
  timeline: Timeline;
  playback: Playback;
}

/** The playhead crosses the view once per clip. A long clip's waveform scrolls beneath it. */
export function Waveform({ editing: { project, analysis }, timeline, playback }: WaveformProps) {
  const { durationMs } = project.video;
  const { playhead, pausePlayback } = playback;
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const positionSeconds = usePlayheadValue(playhead, positionMs => Math.round(positionMs / 1000));
  const tileCount = Math.ceil(durationMs / MAX_VISIBLE_MS);
  const tileMs = durationMs / tileCount;

  const progress = useSharedValue(playhead.positionMs / durationMs);
  useEffect(
    () => playhead.subscribe(() => progress.set(playhead.positionMs / durationMs)),
    [playhead, progress, durationMs],
  );
  const tilesStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -progress.get() * width * (tileCount - 1) }],
  }));
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * (width - PLAYHEAD_WIDTH) }],
  }));

  const scrubToX = (x: number) => playhead.scrubTo(Math.round(clamp(x / width, 0, 1) * durationMs));
  const scrubGesture = usePanGesture({
    testID: 'waveform-scrub',
    disableReanimated: true,
    enabled: width > 0,
    minDistance: 0,
    onBegin: ({ x }) => {
      pausePlayback();
      scrubToX(x);
    },
    onUpdate: ({ x }) => scrubToX(x),
    onFinalize: () => playhead.seekTo(playhead.positionMs),
  });

  function stepPlayhead(actionName: string) {
    const stepMs = actionName === 'increment' ? ACCESSIBILITY_STEP_MS : -ACCESSIBILITY_STEP_MS;
    playhead.seekTo(clamp(playhead.positionMs + stepMs, 0, durationMs));
  }

  return (
    <GestureDetector gesture={scrubGesture}>
      <View
        accessible
        // iOS gives `role="slider"` no adjustable trait, so VoiceOver could not step it.
        accessibilityRole="adjustable"
        aria-label={t('reels.editor.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / 1000)}
        aria-valuenow={positionSeconds}
        aria-valuetext={formatDuration(positionSeconds * 1000)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={event => stepPlayhead(event.nativeEvent.actionName)}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.tiles, { width: width * tileCount }, tilesStyle]}>
            {Array.from({ length: tileCount }, (_, index) => (
              <WaveformTile
                key={index}
                analysis={analysis}
                cuts={timeline.cuts}
                trim={project.trim}
                startMs={index * tileMs}
                endMs={(index + 1) * tileMs}
                width={width}
              />
            ))}
          </Animated.View>
        </View>
        <Animated.View style={[styles.playhead, playheadStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: {
    height: WAVEFORM_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  tiles: { flexDirection: 'row' },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: PLAYHEAD_WIDTH,
    borderRadius: radii.capsule,
    backgroundColor: colors.text,
  },
});
