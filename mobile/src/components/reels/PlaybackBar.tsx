import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOutputTime, getTotalDuration, type Timeline } from '../../domain/reels/timeline';
import { formatDuration } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { useHasLargeText } from '../ui/breakpoints';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { usePlayheadValue, type Playback } from './usePlayback';

export function PlaybackBar({ playback, timeline }: { playback: Playback; timeline: Timeline }) {
  const { playhead, isPlaying, startPlayback, pausePlayback } = playback;
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatSeconds } = useFormatters();
  const elapsedText = usePlayheadValue(playhead, positionMs =>
    formatDuration(getOutputTime(timeline, positionMs)),
  );

  return (
    <View style={[styles.bar, hasLargeText && styles.wrappingBar]}>
      <IconButton
        isFilled
        icon={isPlaying ? Pause : Play}
        iconSize={20}
        label={t(isPlaying ? 'reels.editor.pause' : 'reels.editor.play')}
        onPress={isPlaying ? pausePlayback : startPlayback}
      />
      <Text variant="footnote" color="textSecondary" style={styles.time}>
        <Text variant="bodyStrong">{elapsedText}</Text>
        {` / ${formatDuration(timeline.outputDurationMs)}`}
      </Text>
      {timeline.cuts.length > 0 && (
        <View style={styles.summary}>
          <Badge
            tone="success"
            label={t('reels.editor.cutSummary', {
              count: timeline.cuts.length,
              seconds: formatSeconds(getTotalDuration(timeline.cuts)),
            })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingBar: { flexWrap: 'wrap' },
  time: { flexGrow: 1, flexShrink: 0, fontVariant: ['tabular-nums'] },
  summary: { flexShrink: 1 },
});
