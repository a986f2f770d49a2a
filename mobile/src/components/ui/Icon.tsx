import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { colors, type ColorName } from '../../theme/colors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  return <Glyph aria-hidden size={size} color={colors[color]} strokeWidth={size < 16 ? 2.6 : 2} />;
});
