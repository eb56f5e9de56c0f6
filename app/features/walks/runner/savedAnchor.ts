import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useUserData } from '@/context/UserDataContext';
import type { ScrollAnchor } from '@/data';
import { createAnchor, type ListAnchor } from '@/features/units/list/listAnchor';

import type { RunnerCursor } from './runnerCursor';
import type { RunnerStore } from './runnerStore';

/** Undefined while loading. It is read again whenever the screen gains focus. */
export function useSavedAnchor(facilityId: string): ScrollAnchor | null | undefined {
  const { scrollAnchors } = useUserData();
  const [anchor, setAnchor] = useState<ScrollAnchor | null>();
  useFocusEffect(
    useCallback(() => {
      scrollAnchors.load(facilityId).then(setAnchor, () => setAnchor(null));
    }, [scrollAnchors, facilityId]),
  );
  return anchor;
}

/** Saves the cursor's position as it changes. Call the result when the list's top unit changes. */
export function useAnchorWriter(
  facilityId: string,
  store: RunnerStore,
  initialAnchor: ListAnchor | null,
): (anchor: ListAnchor) => void {
  const { scrollAnchors } = useUserData();
  const listAnchor = useRef(initialAnchor);

  const saveAnchor = useCallback(
    (anchor: ListAnchor | null) => {
      if (!anchor) return;
      listAnchor.current = anchor;
      const { positionUnitId: currentUnitId, isReversed } = store.getState().cursor;
      // A failed write costs only the scroll position, which is not worth a message.
      scrollAnchors.save(facilityId, { ...anchor, currentUnitId, isReversed }).catch(() => {});
    },
    [scrollAnchors, facilityId, store],
  );

  useEffect(
    () =>
      store.subscribe(({ cursor }, { cursor: previous }) => {
        if (isListReplaced(cursor, previous)) {
          saveAnchor(getCursorAnchor(cursor));
        } else if (cursor.positionUnitId !== previous.positionUnitId) {
          saveAnchor(listAnchor.current);
        }
      }),
    [store, saveAnchor],
  );
  return saveAnchor;
}

/** Puts the current unit at the top of the list. */
export function getCursorAnchor({ listedUnits, currentIndex }: RunnerCursor): ListAnchor | null {
  return createAnchor(listedUnits, Math.max(currentIndex, 0));
}

/** Whether the list reopens at the current unit instead of keeping its scroll position. */
export function isListReplaced(cursor: RunnerCursor, previous: RunnerCursor): boolean {
  return cursor.filters !== previous.filters || cursor.isReversed !== previous.isReversed;
}
