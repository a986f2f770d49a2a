import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors, type ColorName } from '../../theme/colors';
import { TRANSITION_DURATION_MS } from '../../theme/metrics';
import { useFontScale } from './breakpoints';
import { Text } from './Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** 0 to 1. */
  progress: number;
  /** Shown inside the ring. */
  text: string;
  accessibilityLabel: string;
  color?: ColorName;
  /** The diameter at the default text size. */
  size?: number;
}

export function ProgressRing({
  progress,
  text,
  accessibilityLabel,
  color = 'accent',
  size = 58,
}: ProgressRingProps) {
  const diameter = size * useFontScale();
  const strokeWidth = diameter / 10;
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const gapLength = useDerivedValue(() =>
    withTiming(circumference * (1 - Math.min(progress, 1)), { duration: TRANSITION_DURATION_MS }),
  );
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: gapLength.get() }));
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={styles.arcs}>
        <Circle {...circleProps} stroke={colors.border} />
        {progress > 0 && (
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      <Text variant={text.length > 3 ? 'badge' : 'headline'}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
