import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from './Icon';

/** Marks a selected tile, in its top right corner. */
export function CheckMark() {
  return (
    <View style={styles.mark}>
      <Icon icon={Check} size={13} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.primary,
  },
});
