import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Post } from '../../domain/posts/post';
import { useFormatters } from '../../i18n/LocaleProvider';
import { colors } from '../../theme/colors';
import { radii, spacing, TRANSITION_DURATION_MS } from '../../theme/metrics';
import { ROW_PADDING, type DropZone } from './dragGeometry';
import { PostSummary } from './PostSummary';
import type { DragState } from './useAgendaDrag';

const HIGHLIGHT_BORDER_WIDTH = 2;

interface DragOverlayProps {
  post: Post;
  stripHeight: number;
  drag: DerivedValue<DragState | null>;
  dropZone: DerivedValue<DropZone | null>;
}

/** The lifted card, and the highlight of where it would land. */
export function DragOverlay({ post, stripHeight, drag, dropZone }: DragOverlayProps) {
  const { formatTime } = useFormatters();
  const isOverStrip = useDerivedValue(() => (drag.get()?.pointer.y ?? stripHeight) < stripHeight);
  const scale = useDerivedValue(() =>
    withTiming(isOverStrip.get() ? 0.75 : 0.96, { duration: TRANSITION_DURATION_MS }),
  );

  const cardStyle = useAnimatedStyle(() => {
    const state = drag.get();
    if (!state) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [
        { translateX: (state.pointer.x - state.start.x) / 4 },
        // The card stays below the strip, so that the highlighted day remains visible.
        { translateY: Math.max(stripHeight, state.pointer.y - state.grabOffset + ROW_PADDING) },
        { scale: scale.get() },
        { rotate: '-1.5deg' },
      ],
    };
  });

  const highlightStyle = useAnimatedStyle(() => {
    const zone = dropZone.get();
    if (!zone) return { opacity: 0 };
    return {
      opacity: 1,
      width: zone.width + 2 * HIGHLIGHT_BORDER_WIDTH,
      height: zone.height + 2 * HIGHLIGHT_BORDER_WIDTH,
      borderColor: zone.isPast ? colors.danger : colors.accentText,
      transform: [{ translateX: zone.x }, { translateY: zone.y }],
    };
  });

  return (
    <View aria-hidden testID="drag-overlay" style={styles.overlay}>
      <Animated.View style={[styles.highlight, highlightStyle]} />
      <Animated.View style={[styles.card, cardStyle]}>
        <PostSummary post={post} formatInstant={formatTime} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  highlight: {
    position: 'absolute',
    top: -HIGHLIGHT_BORDER_WIDTH,
    left: -HIGHLIGHT_BORDER_WIDTH,
    borderWidth: HIGHLIGHT_BORDER_WIDTH,
    borderRadius: radii.control + 2 * HIGHLIGHT_BORDER_WIDTH,
  },
  card: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.control,
    boxShadow: `0 12px 28px ${colors.backdrop}`,
  },
});
