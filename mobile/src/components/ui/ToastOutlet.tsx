import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing, TRANSITION_DURATION_MS } from '../../theme/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { CurrentToastContext } from './ToastProvider';

/** Each screen renders the toast itself, because iOS presents modals above the root view. */
export function ToastOutlet({ position }: { position: { top: number } | { bottom: number } }) {
  const toast = useContext(CurrentToastContext);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;
  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
      style={[styles.toast, !toast.action && styles.passive, position]}
    >
      {toast.isError ? (
        <Icon icon={CircleAlert} color="dangerText" />
      ) : (
        <Icon icon={CircleCheck} color="success" />
      )}
      <Text style={styles.message}>{toast.message}</Text>
      {toast.action && <Button variant="text" {...toast.action} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
  passive: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexBasis: '45%', paddingVertical: spacing.md },
});
