import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import type { Agenda } from '../../domain/planning/agenda';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePostActions } from '../schedule/usePostActions';
import { AgendaFooter } from './AgendaFooter';
import { listAgendaRows, type AgendaRow } from './agendaRows';
import { AgendaRowView } from './AgendaRowView';
import { createRowFrame, type BoardLayout } from './dragGeometry';
import { DragOverlay } from './DragOverlay';
import { useAgendaDrag } from './useAgendaDrag';
import { WeekStrip } from './WeekStrip';

interface AgendaBoardProps {
  agenda: Agenda;
  selectedDate: string;
  onSelect: (localDate: string) => void;
}

/** The week strip and the agenda, which share one drag gesture. Mount one per week. */
export function AgendaBoard({ agenda, selectedDate, onSelect }: AgendaBoardProps) {
  const bottomInset = useBottomInset();
  const { movePost } = usePostActions();
  const rows = useMemo(() => listAgendaRows(agenda), [agenda]);
  const isFocused = useIsFocused();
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
    onDrop: movePost,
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

  // FlashList's `initialScrollIndex` replays outdated offsets, which moves cards under the finger.
  function revealSelectedDate() {
    if (isFocused && revealedDateRef.current !== selectedDate) scrollToDate(selectedDate);
  }

  function scrollToDate(localDate: string, { animated = false } = {}) {
    const frame = listRef.current?.getLayout(rows.findIndex(row => row.key === localDate));
    if (!frame) return;
    // The offset of an unmeasured row is an estimate, which the next layout corrects.
    if (animated || frame.isHeightMeasured) revealedDateRef.current = localDate;
    listRef.current?.scrollToOffset({ offset: frame.y, animated });
  }

  function handleLoad() {
    scrollRef(listRef.current?.getNativeScrollRef());
    // The first scroll can reach the native view before its content has a size.
    scrollToDate(selectedDate);
  }

  function handleSelect(localDate: string) {
    onSelect(localDate);
    scrollToDate(localDate, { animated: true });
  }

  useEffect(revealSelectedDate);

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
          ref={listRef}
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          renderItem={({ item }) => <AgendaRowView row={item} isDragged={item === draggedRow} />}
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
