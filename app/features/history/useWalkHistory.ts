import type { Schemas } from '@/api/types';
import { useFacility } from '@/context/FacilityContext';
import type { CachedPagesResult } from '@/data';

import { type HistoryFilters, matchesFilters } from './historyFilters';
import { useHistoryPages } from './queries';
import { type HistoryEntry, useLocalEntries } from './useLocalEntries';
import { getCompletionTime } from './walkTimes';

interface WalkHistory {
  entries: HistoryEntry[];
  users: Schemas['WalkUser'][];
  /** The server's answer for the filters. */
  pages: CachedPagesResult<Schemas['WalkHistoryPage']>;
}

/** Unsynced walks first, then the most recently completed. */
function compareEntries(first: HistoryEntry, second: HistoryEntry): number {
  return (
    Number(first.syncState === 'synced') - Number(second.syncState === 'synced') ||
    Date.parse(getCompletionTime(second.walk)) - Date.parse(getCompletionTime(first.walk))
  );
}

/**
 * Lists the server's walks and those that only this device has. Until the server has answered
 * for `filters`, they are applied to the cached unfiltered list, so they also work offline.
 */
export function useWalkHistory(filters: HistoryFilters): WalkHistory {
  const { timezone } = useFacility();
  const unfilteredPages = useHistoryPages({});
  const pages = useHistoryPages(filters);
  const serverEntries = (pages.data ?? unfilteredPages.data ?? [])
    .flatMap((page) => page.entries)
    .map((entry): HistoryEntry => ({ ...entry, syncState: 'synced' }));
  const serverWalkIds = new Set(serverEntries.map(({ walk }) => walk.id));
  const localEntries = useLocalEntries().filter(({ walk }) => !serverWalkIds.has(walk.id));
  return {
    entries: [...localEntries, ...serverEntries]
      .filter((entry) => matchesFilters(entry, filters, timezone))
      .sort(compareEntries),
    users: unfilteredPages.data?.[0]?.users ?? [],
    pages,
  };
}
