import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import type { Agenda } from '../../domain/planning/agenda';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useListRecycling } from '../../hooks/useListRecycling';
import { LIST_DRAW_DISTANCE } from '../../theme/metrics';
import { usePostActions } from '../schedule/usePostActions';
import { AgendaFooter } from './AgendaFooter';
import { listAgendaRows, type AgendaRow } from './agendaRows';
import { AgendaRowView } from './AgendaRowView';
import { createRowFrame, type BoardLayout } from './dragGeometry';
import { DragOverlay } from './DragOverlay';
import { useAgendaDrag } from './useAgendaDrag';
import { WeekStrip } from './WeekStrip';

interface AgendaBoardProps {
  weekStart: string;
  agenda: Agenda;
  selectedDate: string;
  onSelect: (localDate: string) => void;
}

/** The week strip and the agenda, which share one drag gesture. */
export function AgendaBoard({ weekStart, agenda, selectedDate, onSelect }: AgendaBoardProps) {
  const bottomInset = useBottomInset();
  const { movePost } = usePostActions();
  const rows = useMemo(() => listAgendaRows(agenda), [agenda]);
  const navigation = useNavigation();
  const { listKey, trackScroll } = useListRecycling(weekStart);
  const selectedRowRef = useRef<View>(null);
  const revealedDateRef = useRef<string | null>(null);
  const [stripHeight, setStripHeight] = useState(0);
  const listRef = useRef<FlashListRef<AgendaRow>>(null);
  const scrollRef = useAnimatedRef<ScrollView>();
  const scrollOffset = useSharedValue(0);
  const layout = useSharedValue<BoardLayout | null>(null);
  const { gesture, drag, dropZone, draggedPostId } = useAgendaDrag({
    layout,
    scrollRef,
    scrollOffset,
    // A change of week during the drag cancels it.
    onDrop: (postId, target) => rows.some(row => row.key === postId) && movePost(postId, target),
  });
  const draggedRow = rows.find(row => row.key === draggedPostId);

  function publishLayout() {
    const list = listRef.current;
    if (!list?.getLayout(0)) return;
    const windowSize = list.getWindowSize();
    const listHeight = windowSize.height - bottomInset;
    layout.set({
      width: windowSize.width,
      height: stripHeight + listHeight,
      stripHeight,
      maxScrollOffset: Math.max(0, list.getChildContainerDimensions().height - listHeight),
      days: agenda.days.map(({ localDate, isPast }) => ({ sectionId: localDate, isPast })),
      rows: rows.flatMap((row, index) => {
        const frame = list.getLayout(index);
        return frame ? createRowFrame(row, frame.y, frame.height) : [];
      }),
    });
  }

  function scrollToDate(localDate: string, { animated = false } = {}) {
    const index = listRef.current?.props.data?.findIndex(row => row.key === localDate) ?? -1;
    const frame = listRef.current?.getLayout(index);
    if (!frame) return;
    // The offset of a row that is not rendered is an estimate, which the next layout corrects.
    const isFinal = animated || (selectedRowRef.current !== null && navigation.isFocused());
    if (isFinal) revealedDateRef.current = localDate;
    listRef.current?.scrollToOffset({ offset: frame.y, animated });
  }

  // FlashList's `initialScrollIndex` replays outdated offsets, which moves cards under the finger.
  function revealSelectedDate() {
    if (navigation.isFocused() && revealedDateRef.current !== selectedDate)
      scrollToDate(selectedDate);
  }

  function handleLoad() {
    scrollRef(listRef.current?.getNativeScrollRef());
    scrollOffset.set(listRef.current?.getAbsoluteLastScrollOffset() ?? 0);
    // The first scroll can reach the native view before its content has a size.
    scrollToDate(selectedDate);
  }

  function handleSelect(localDate: string) {
    onSelect(localDate);
    scrollToDate(localDate, { animated: true });
  }

  const handleReveal = useEffectEvent(revealSelectedDate);
  useEffect(() => handleReveal(), [selectedDate]);
  useEffect(() => navigation.addListener('focus', () => handleReveal()), [navigation]);

  const handleStripResize = useEffectEvent(publishLayout);
  useEffect(() => handleStripResize(), [stripHeight]);

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.board}>
        <WeekStrip
          days={agenda.days}
          selectedDate={selectedDate}
          onSelect={handleSelect}
          onLayout={event => setStripHeight(event.nativeEvent.layout.height)}
        />
        <FlashList
          key={listKey}
          ref={listRef}
          data={rows}
          drawDistance={LIST_DRAW_DISTANCE}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          renderItem={({ item }) => (
            <AgendaRowView
              ref={item.key === selectedDate ? selectedRowRef : null}
              row={item}
              isDragged={item.key === draggedPostId}
            />
          )}
          ListFooterComponent={AgendaFooter}
          maintainVisibleContentPosition={{ disabled: true }}
          indicatorStyle="white"
          onLoad={handleLoad}
          onCommitLayoutEffect={() => {
            revealSelectedDate();
            publishLayout();
          }}
          scrollEventThrottle={16}
          onScroll={event => {
            trackScroll(event);
            // During a drag the UI thread sets the offset, and these events lag behind it.
            if (!draggedPostId) scrollOffset.set(event.nativeEvent.contentOffset.y);
          }}
        />
        {draggedRow?.type === 'post' && (
          <DragOverlay
            post={draggedRow.post}
            stripHeight={stripHeight}
            drag={drag}
            dropZone={dropZone}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
});
