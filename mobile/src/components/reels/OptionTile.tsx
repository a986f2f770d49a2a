import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useFontScale } from '../ui/breakpoints';
import { Selectable } from '../ui/Selectable';

const MIN_TILE_WIDTH = 58;

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}

/** One of a row of equally wide radio buttons that show a sample. */
export function OptionTile({ label, isSelected, onSelect, children }: OptionTileProps) {
  const minWidth = MIN_TILE_WIDTH * useFontScale();
  return (
    <Selectable
      role="radio"
      label={label}
      isSelected={isSelected}
      onPress={() => isSelected || onSelect()}
      style={[styles.tile, { minWidth }, isSelected && styles.selected]}
    >
      {children}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
