import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { BRAND_MARK } from '../../assets/brandMark';
import { colors } from '../../theme/colors';

const { viewBoxSize, cornerRadius, path, strokeWidth } = BRAND_MARK;

export function AppIcon({ size }: { size: number }) {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
          <Stop offset="0" stopColor={colors.primary} />
          <Stop offset="1" stopColor={colors.accent} />
        </LinearGradient>
      </Defs>
      <Rect
        width={viewBoxSize}
        height={viewBoxSize}
        rx={cornerRadius}
        fill={`url(#${gradientId})`}
      />
      <Path
        d={path}
        fill="none"
        stroke={colors.text}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
