import { useEffect, useState } from 'react';
import type { ScrollView } from 'react-native';
import { GestureStateManager, usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DropTarget } from '../../domain/planning/dropRules';
import { useServices } from '../../services/ServicesContext';
import {
  findDropZone,
  findRow,
  getAutoScrollVelocity,
  type BoardLayout,
  type Point,
  type RowFrame,
} from './dragGeometry';

export const LONG_PRESS_DURATION_MS = 350;
/** A card that is lifted near an edge scrolls the list only once it has moved this far. */
const MIN_AUTO_SCROLL_DISTANCE = 16;

export interface DragState {
  source: RowFrame;
  pointer: Point;
  start: Point;
  /** The distance from the top of the source row to the pointer. */
  grabOffset: number;
}

interface AgendaDragOptions {
  layout: SharedValue<BoardLayout | null>;
  scrollRef: AnimatedRef<ScrollView>;
  scrollOffset: SharedValue<number>;
  onDrop: (postId: string, target: DropTarget) => void;
}

/**
 * Tracking, hit testing and auto-scroll run on the UI thread. One gesture covers the whole board,
 * because FlashList recycles a card's own view when it scrolls out of sight.
 */
export function useAgendaDrag({ layout, scrollRef, scrollOffset, onDrop }: AgendaDragOptions) {
  const { system } = useServices();
  const [draggedPostId, setDraggedPostId] = useState<string | null>(null);
  const drag = useSharedValue<DragState | null>(null);

  const dropZone = useDerivedValue(() => {
    const boardLayout = layout.get();
    const state = drag.get();
    return (
      boardLayout &&
      state &&
      findDropZone(boardLayout, state.source, state.pointer, scrollOffset.get())
    );
  });

  function startDrag(postId: string) {
    system.playHaptic('impact');
    setDraggedPostId(postId);
  }

  function endDrag(postId: string | null, target: DropTarget | undefined) {
    setDraggedPostId(null);
    if (postId && target) onDrop(postId, target);
  }

  const playSelectionHaptic = () => system.playHaptic('selection');

  const gesture = usePanGesture({
    testID: 'agenda-drag',
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onTouchesDown: ({ allTouches: [touch], handlerTag }) => {
      const boardLayout = layout.get();
      if (!boardLayout || !touch || drag.get()) return;
      // Otherwise a slow tap or scroll that starts outside a card would activate the gesture.
      const row = findRow(boardLayout, touch.y, scrollOffset.get());
      if (!row?.draggablePostId) GestureStateManager.fail(handlerTag);
    },
    onActivate: ({ x, y }) => {
      const boardLayout = layout.get();
      const source = boardLayout && findRow(boardLayout, y, scrollOffset.get());
      if (!boardLayout || !source?.draggablePostId) return;
      const grabOffset = y - boardLayout.stripHeight + scrollOffset.get() - source.top;
      drag.set({ source, pointer: { x, y }, start: { x, y }, grabOffset });
      scheduleOnRN(startDrag, source.draggablePostId);
    },
    onUpdate: ({ x, y }) => {
      const state = drag.get();
      if (state) drag.set({ ...state, pointer: { x, y } });
    },
    onDeactivate: ({ x, y, canceled }) => {
      const boardLayout = layout.get();
      const state = drag.get();
      if (!boardLayout || !state) return;
      const zone = canceled
        ? null
        : findDropZone(boardLayout, state.source, { x, y }, scrollOffset.get());
      drag.set(null);
      scheduleOnRN(endDrag, state.source.draggablePostId, zone?.target);
    },
  });

  useAnimatedReaction(
    () => {
      const target = dropZone.get()?.target;
      return target ? `${target.sectionId} ${target.index}` : null;
    },
    (targetKey, previousKey) => {
      if (targetKey && previousKey && targetKey !== previousKey) scheduleOnRN(playSelectionHaptic);
    },
  );

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const boardLayout = layout.get();
    const state = drag.get();
    if (
      !boardLayout ||
      !state ||
      Math.abs(state.pointer.y - state.start.y) < MIN_AUTO_SCROLL_DISTANCE
    )
      return;
    const distance =
      getAutoScrollVelocity(boardLayout, state.pointer.y) * (timeSincePreviousFrame ?? 0);
    if (distance === 0) return;
    // Auto-scroll stops at the last row, but the user may already have scrolled to the footer.
    const maxOffset = Math.max(scrollOffset.get(), boardLayout.maxScrollOffset);
    scrollOffset.set(clamp(scrollOffset.get() + distance, 0, maxOffset));
    scrollTo(scrollRef, 0, scrollOffset.get(), false);
  }, false);

  useEffect(() => autoScroll.setActive(draggedPostId !== null), [autoScroll, draggedPostId]);

  return { gesture, drag, dropZone, draggedPostId };
}
