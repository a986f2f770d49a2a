import Scissors from 'lucide-react-native/icons/scissors';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { AudioAnalysis } from '../../domain/reels/audioAnalysis';
import type { TimeRange } from '../../domain/reels/reelProject';
import { findOverlappingRanges, subtractRanges } from '../../domain/reels/timeline';
import { getWaveformBars } from '../../domain/reels/waveform';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';

export const WAVEFORM_HEIGHT = 60;

const BAR_COUNT = 72;
const BAR_WIDTH = 2.5;
const MAX_BAR_HEIGHT = 48;
const ICON_SIZE = 12;
const MIN_WIDTH_FOR_ICON = 16;

interface WaveformTileProps extends TimeRange {
  analysis: AudioAnalysis;
  cuts: TimeRange[];
  trim: TimeRange;
  width: number;
}

/** One screen width of the waveform. A single SVG of a long clip would exceed the texture limit. */
export const WaveformTile = memo(function WaveformTile(props: WaveformTileProps) {
  const { analysis, cuts, trim, startMs, endMs, width } = props;
  const getX = (timeMs: number) => ((timeMs - startMs) / (endMs - startMs)) * width;
  const getWidth = (range: TimeRange) => getX(range.endMs) - getX(range.startMs);
  const clipToTile = (range: TimeRange) => ({
    startMs: Math.max(range.startMs, startMs),
    endMs: Math.min(range.endMs, endMs),
  });
  const getRectanglePath = (range: TimeRange) =>
    `M${getX(range.startMs)} 0H${getX(range.endMs)}V${WAVEFORM_HEIGHT}H${getX(range.startMs)}Z`;

  const barsPath = useMemo(() => {
    const barPaths = getWaveformBars(analysis, { startMs, endMs }, BAR_COUNT).map(
      (amplitude, index) => {
        const height = Math.max(0.5, amplitude * MAX_BAR_HEIGHT);
        return `M${((index + 0.5) * width) / BAR_COUNT} ${(WAVEFORM_HEIGHT - height) / 2}v${height}`;
      },
    );
    return barPaths.join('');
  }, [analysis, startMs, endMs, width]);

  const visibleCuts = findOverlappingRanges(cuts, { startMs, endMs });
  // A long cut has an icon in each tile, since its centre may be off screen. A short cut stays
  // whole, since both of its parts could be narrower than `MIN_WIDTH_FOR_ICON`.
  const iconRanges = visibleCuts
    .map(cut => (getWidth(cut) >= 2 * MIN_WIDTH_FOR_ICON ? clipToTile(cut) : cut))
    .filter(range => getWidth(range) >= MIN_WIDTH_FOR_ICON);
  const trimmedRanges = subtractRanges({ startMs, endMs }, [trim]);

  return (
    <View style={styles.tile}>
      <Svg width={width} height={WAVEFORM_HEIGHT}>
        <Path
          d={barsPath}
          stroke={colors.accentText}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
        <Path
          d={visibleCuts.map(getRectanglePath).join('')}
          fill={colors.danger}
          fillOpacity={0.28}
        />
        <Path d={trimmedRanges.map(getRectanglePath).join('')} fill={colors.backdrop} />
      </Svg>
      {iconRanges.map(range => (
        <View
          key={range.startMs}
          style={[styles.icon, { left: getX((range.startMs + range.endMs) / 2) }]}
        >
          <Icon icon={Scissors} size={ICON_SIZE} color="dangerText" />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  icon: { position: 'absolute', top: spacing.sm, marginLeft: -ICON_SIZE / 2 },
});
