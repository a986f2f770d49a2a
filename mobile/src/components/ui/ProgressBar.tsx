import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';
import { radii } from '../../theme/metrics';

interface ProgressBarProps {
  /** 0 to 1. */
  progress: number;
  color?: ColorName;
}

/** Decorative: show the value as text beside it. */
export function ProgressBar({ progress, color = 'accent' }: ProgressBarProps) {
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { width: `${progress * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    borderRadius: radii.capsule,
    backgroundColor: colors.separator,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.capsule },
});
