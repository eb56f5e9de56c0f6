import {
  type Ref,
  type RefObject,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type FlatList, type FlatListProps, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Schemas } from '@/api/types';

import { createAnchor, findAnchorIndex, type ListAnchor } from './listAnchor';
import { findRowIndex, getRevealOffset, getRowOffsets, type RowMetrics } from './listLayout';

type Unit = Schemas['Unit'];

export interface ListScroller {
  /** Scrolls the row to the top of the list. */
  scrollToRow(index: number): void;
  /** Scrolls no further than needed to show the row. */
  revealRow(index: number): void;
}

export interface ListScrollOptions {
  units: readonly Unit[];
  metrics: RowMetrics;
  initialAnchor: ListAnchor | null;
  scrollerRef: Ref<ListScroller>;
  /** Not called while `initialAnchor` is being restored. */
  onAnchorChange?: (anchor: ListAnchor) => void;
  onTopGroupChange: (groupId: string | undefined) => void;
}

type ListScrollProps = Pick<
  FlatListProps<Unit>,
  'getItemLayout' | 'initialScrollIndex' | 'onLayout' | 'onScroll'
> & { ref: RefObject<FlatList<Unit> | null> };

/** Opens a list at `initialAnchor` and keeps the top unit in place when `units` change. */
export function useListScroll(options: ListScrollOptions): ListScrollProps {
  const { units, metrics, initialAnchor, scrollerRef, onAnchorChange, onTopGroupChange } = options;
  const listRef = useRef<FlatList<Unit>>(null);
  const isAnimated = !useReducedMotion();
  const windowHeight = useWindowDimensions().height;
  const rowOffsets = useMemo(() => getRowOffsets(units, metrics), [units, metrics]);
  const getOffset = (index: number): number => rowOffsets[index] ?? 0;

  const [anchorIndex] = useState(() => findAnchorIndex(units, initialAnchor));
  // FlatList renders the rows before initialScrollIndex only after a scroll event, which a list
  // that fits its viewport never emits.
  const [initialScrollIndex] = useState(getOffset(units.length) > windowHeight ? anchorIndex : 0);
  const revealedIndex = useRef(anchorIndex);
  const viewport = useRef({ offset: getOffset(initialScrollIndex), height: windowHeight });
  const isRestoring = useRef(initialScrollIndex > 0);
  const topRow = useRef({
    anchor: initialScrollIndex > 0 ? initialAnchor : null,
    offset: getOffset(initialScrollIndex),
  });

  useLayoutEffect(() => {
    const index = findAnchorIndex(units, topRow.current.anchor);
    const shift = (rowOffsets[index] ?? 0) - topRow.current.offset;
    onTopGroupChange(units[index]?.groupId);
    if (shift === 0) return;
    topRow.current.offset += shift;
    viewport.current.offset += shift;
    listRef.current?.scrollToOffset({ offset: viewport.current.offset, animated: false });
  }, [units, rowOffsets, onTopGroupChange]);

  function trackOffset(offset: number): void {
    isRestoring.current = false;
    viewport.current.offset = offset;
    // A row that is more than half hidden does not count as the top row.
    const index = findRowIndex(rowOffsets, offset + metrics.rowHeight / 2);
    const anchor = createAnchor(units, index);
    if (!anchor || anchor.unitIds[0] === topRow.current.anchor?.unitIds[0]) return;
    topRow.current = { anchor, offset: getOffset(index) };
    onTopGroupChange(anchor.groupId);
    onAnchorChange?.(anchor);
  }

  function scrollToOffset(offset: number): void {
    const distance = Math.abs(offset - viewport.current.offset);
    if (distance === 0) return;
    listRef.current?.scrollToOffset({ offset, animated: isAnimated && distance < windowHeight });
    trackOffset(offset);
  }

  function revealRow(index: number): void {
    revealedIndex.current = index;
    scrollToOffset(getRevealOffset(rowOffsets, index, metrics.rowHeight, viewport.current));
  }

  /** Keeps the last revealed row visible if the viewport shrinks, as it does on rotation. */
  function resizeViewport(height: number): void {
    const rowTop = getOffset(revealedIndex.current) - viewport.current.offset;
    const wasVisible = rowTop >= 0 && rowTop < viewport.current.height;
    viewport.current.height = height;
    if (wasVisible && rowTop + metrics.rowHeight > height) revealRow(revealedIndex.current);
  }

  useImperativeHandle(scrollerRef, () => ({
    scrollToRow: (index) => scrollToOffset(getOffset(index)),
    revealRow,
  }));

  return {
    ref: listRef,
    initialScrollIndex,
    getItemLayout: (_units, index) => ({
      index,
      offset: getOffset(index),
      length: getOffset(index + 1) - getOffset(index),
    }),
    onLayout: ({ nativeEvent }) => {
      if (nativeEvent.layout.height > 0) resizeViewport(nativeEvent.layout.height);
    },
    onScroll: ({ nativeEvent: { contentOffset } }) => {
      if (!isRestoring.current || contentOffset.y > 0) trackOffset(contentOffset.y);
    },
  };
}
