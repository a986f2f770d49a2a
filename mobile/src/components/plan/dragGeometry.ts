import type { DropTarget } from '../../domain/planning/dropRules';
import { sizes, spacing } from '../../theme/metrics';
import type { AgendaRow } from './agendaRows';

export const DAY_CELL_GAP = 6;
export const STRIP_PADDING = spacing.sm;
export const ROW_PADDING = spacing.xs;
const AUTO_SCROLL_ZONE = 72;
const MAX_SCROLL_POINTS_PER_MS = 0.7;

/** `top` is in the list's content coordinates. */
export interface RowFrame {
  top: number;
  height: number;
  sectionId: string;
  isPast: boolean;
  isEmptySection: boolean;
  /** The position in the section; -1 for its header. */
  index: number;
  draggablePostId: string | null;
}

/** The board is the week strip with the agenda list below it. */
export interface BoardLayout {
  width: number;
  /** Excludes the part that the tab bar covers. */
  height: number;
  stripHeight: number;
  maxScrollOffset: number;
  days: { sectionId: string; isPast: boolean }[];
  rows: RowFrame[];
}

export interface Point {
  x: number;
  y: number;
}

/** A drop target and its highlight in board coordinates. A height of 0 is an insertion line. */
export interface DropZone extends Point {
  width: number;
  height: number;
  target: DropTarget;
  isPast: boolean;
}

export function createRowFrame(row: AgendaRow, top: number, height: number): RowFrame {
  const isPost = row.type === 'post';
  return {
    top,
    height,
    sectionId: row.sectionId,
    isPast: row.isPast,
    isEmptySection: !isPost && row.postCount === 0,
    index: isPost ? row.index : -1,
    draggablePostId: isPost && row.post.status !== 'published' ? row.post.id : null,
  };
}

/** Returns the row at `y` in board coordinates. */
export function findRow(
  layout: BoardLayout,
  y: number,
  scrollOffset: number,
): RowFrame | undefined {
  'worklet';
  if (y < layout.stripHeight) return undefined;
  const contentY = y - layout.stripHeight + scrollOffset;
  return layout.rows.find(row => contentY < row.top + row.height);
}

/** The margin beside the strip's cells. It narrows until each day is a full-size touch target. */
export function getStripMargin(width: number, dayCount: number): number {
  'worklet';
  return Math.min(spacing.lg, (width - dayCount * sizes.touchTarget + DAY_CELL_GAP) / 2);
}

function findStripZone({ width, stripHeight, days }: BoardLayout, x: number): DropZone | null {
  'worklet';
  const margin = getStripMargin(width, days.length);
  const cellStride = (width - 2 * margin + DAY_CELL_GAP) / days.length;
  const cellIndex = Math.max(0, Math.min(days.length - 1, Math.floor((x - margin) / cellStride)));
  const day = days[cellIndex];
  if (!day) return null;
  return {
    x: margin + cellIndex * cellStride,
    y: STRIP_PADDING,
    width: cellStride - DAY_CELL_GAP,
    height: stripHeight - 2 * STRIP_PADDING,
    target: { sectionId: day.sectionId },
    isPast: day.isPast,
  };
}

/** Returns null above the strip, where releasing cancels the drag. */
export function findDropZone(
  layout: BoardLayout,
  source: RowFrame,
  pointer: Point,
  scrollOffset: number,
): DropZone | null {
  'worklet';
  if (pointer.y < 0) return null;
  if (pointer.y < layout.stripHeight) return findStripZone(layout, pointer.x);
  const row = findRow(layout, pointer.y, scrollOffset) ?? layout.rows.at(-1);
  if (!row) return null;

  const { sectionId, isPast, height } = row;
  const rowY = layout.stripHeight + row.top - scrollOffset;
  const zone = { x: spacing.sm, width: layout.width - 2 * spacing.sm, isPast };
  if (row.isEmptySection) {
    const y = Math.max(rowY, layout.stripHeight);
    return { ...zone, y, height: rowY + height - y, target: { sectionId } };
  }
  const isBelowRow = row.index === -1 || pointer.y > rowY + height / 2;
  const gapIndex = row.index + (isBelowRow ? 1 : 0);
  const isBelowSource = sectionId === source.sectionId && gapIndex > source.index;
  const index = gapIndex - (isBelowSource ? 1 : 0);
  return { ...zone, y: rowY + (isBelowRow ? height : 0), height: 0, target: { sectionId, index } };
}

/** In points per millisecond; it grows as `y` nears the top or bottom edge of the list. */
export function getAutoScrollVelocity({ stripHeight, height }: BoardLayout, y: number): number {
  'worklet';
  if (y < stripHeight) return 0;
  const topOverlap = Math.max(0, stripHeight + AUTO_SCROLL_ZONE - y);
  const bottomOverlap = Math.max(0, Math.min(y, height) - height + AUTO_SCROLL_ZONE);
  return (MAX_SCROLL_POINTS_PER_MS * (bottomOverlap - topOverlap)) / AUTO_SCROLL_ZONE;
}
