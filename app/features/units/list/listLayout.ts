import type { Schemas } from '@/api/types';

export interface RowMetrics {
  rowHeight: number;
  groupHeaderHeight: number;
  /** Whether the badges are below the unit number rather than beside it. */
  isStacked: boolean;
}

export interface Viewport {
  offset: number;
  height: number;
}

const STACKED_FONT_SCALE = 1.2;
const MAX_FONT_SCALE = 2;
const ROW_PADDING = 20;
const BADGE_LINES_HEIGHT = 48;
const NUMBER_LINE_HEIGHT = 26;
const LOOKAHEAD_ROW_COUNT = 2;

/** Every row reserves two badge lines, so that offsets are known without measuring. */
export function getRowMetrics(fontScale: number): RowMetrics {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const isStacked = scale > STACKED_FONT_SCALE;
  const contentHeight = BADGE_LINES_HEIGHT + (isStacked ? NUMBER_LINE_HEIGHT : 0);
  return {
    rowHeight: Math.ceil(ROW_PADDING + contentHeight * scale),
    groupHeaderHeight: Math.ceil(ROW_PADDING + NUMBER_LINE_HEIGHT * scale),
    isStacked,
  };
}

/**
 * Returns the top of each unit's row, followed by the list's total height. A group's header is
 * part of the preceding item, so scrolling to a group hides it behind the title above the list.
 */
export function getRowOffsets(
  units: readonly Pick<Schemas['Unit'], 'groupId'>[],
  { rowHeight, groupHeaderHeight }: RowMetrics,
): number[] {
  const offsets = [0];
  let offset = 0;
  units.forEach((unit, index) => {
    const nextUnit = units[index + 1];
    offset += rowHeight + (nextUnit && nextUnit.groupId !== unit.groupId ? groupHeaderHeight : 0);
    offsets.push(offset);
  });
  return offsets;
}

/** Binary search for the item that contains `offset`, clamped to the list. */
export function findRowIndex(rowOffsets: readonly number[], offset: number): number {
  let low = 0;
  let high = rowOffsets.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((rowOffsets[middle] ?? 0) <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * The scroll offset nearest to the viewport's that shows the row at `index` and the rows that
 * follow it. Scrolling stops at a row's top edge.
 */
export function getRevealOffset(
  rowOffsets: readonly number[],
  index: number,
  rowHeight: number,
  viewport: Viewport,
): number {
  const rowOffset = rowOffsets[index] ?? 0;
  const spareHeight = Math.max(viewport.height - rowHeight, 0);
  const lookahead = Math.min(LOOKAHEAD_ROW_COUNT * rowHeight, spareHeight / 2);
  const minOffset = rowOffset - spareHeight + lookahead;
  if (viewport.offset >= minOffset) return Math.min(viewport.offset, rowOffset);
  return Math.min(rowOffsets[findRowIndex(rowOffsets, minOffset) + 1] ?? 0, rowOffset);
}
