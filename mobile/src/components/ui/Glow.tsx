import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme/colors';

/** Fills its parent with the accent gradient, which fades out from a point on the top edge. */
export function Glow({ origin }: { origin: 'left' | 'center' }) {
  const gradientId = useId();
  const centerX = origin === 'left' ? 0 : 50;
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={centerX}
            cy={0}
            fx={centerX}
            fy={0}
            r={origin === 'left' ? 125 : 100}
          >
            <Stop offset={0} stopColor={colors.accentGlow} stopOpacity={1} />
            <Stop offset={1} stopColor={colors.accentGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
