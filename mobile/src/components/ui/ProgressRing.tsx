import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, type ColorName } from '../../theme/colors';
import { Text } from './Text';

interface ProgressRingProps {
  /** 0 to 1. */
  progress: number;
  /** Shown inside the ring. */
  text: string;
  accessibilityLabel: string;
  color?: ColorName;
  size?: number;
}

export function ProgressRing({
  progress,
  text,
  accessibilityLabel,
  color = 'accent',
  size = 58,
}: ProgressRingProps) {
  const strokeWidth = size / 10;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arcs}>
        <Circle {...circleProps} stroke={colors.border} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
          />
        )}
      </Svg>
      <Text variant={text.length > 3 ? 'badge' : 'headline'} maxFontSizeMultiplier={1.1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
