import { type ReactElement, useState } from 'react';

import { Button, EmptyState, Header, Screen, SectionTitle } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { SyncBanner } from '@/features/syncStatus/SyncBanner';
import { formatRelativeDay, formatZoneName } from '@/utils/dates';

import { HistoryCard } from './components/HistoryCard';
import { HistoryFilterChips } from './components/HistoryFilterChips';
import { loadNextPage, NextPageFooter } from './components/NextPageFooter';
import { hasActiveFilter, type HistoryFilters } from './historyFilters';
import { QueryFallback } from './QueryFallback';
import { type Row, RowList } from './RowList';
import type { HistoryEntry } from './useLocalEntries';
import { useWalkHistory } from './useWalkHistory';
import { getCompletionTime } from './walkTimes';

function buildRows(entries: HistoryEntry[], timeZone: string, now: Date): Row[] {
  const rows: Row[] = [];
  let previousTitle: string | undefined;
  for (const entry of entries) {
    const title =
      entry.syncState === 'synced'
        ? formatRelativeDay(getCompletionTime(entry.walk), timeZone, now)
        : 'Not synced yet';
    if (title !== previousTitle)
      rows.push({ key: `title:${entry.walk.id}`, render: () => <SectionTitle title={title} /> });
    rows.push({ key: entry.walk.id, render: () => <HistoryCard entry={entry} /> });
    previousTitle = title;
  }
  return rows;
}

export function WalkHistoryScreen(): ReactElement {
  const { name, timezone } = useFacility();
  const { sync } = useUserData();
  const now = useServices().clock.now();
  const [filters, setFilters] = useState<HistoryFilters>({});
  const { entries, users, pages } = useWalkHistory(filters);
  const fallback = <QueryFallback query={pages} subject="the full history" />;

  const emptyState = hasActiveFilter(filters) ? (
    <EmptyState
      icon="search-outline"
      title="No matching walks"
      message="Try other dates or fewer filters."
    >
      <Button label="Clear filters" variant="neutral" onPress={() => setFilters({})} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="time-outline"
      title="No completed walks yet"
      message="Start a walk from Home. It appears here when you complete it."
    />
  );

  return (
    <Screen>
      <Header title="Walk history" subtitle={`${name} · ${formatZoneName(now, timezone)}`}>
        <SyncBanner />
      </Header>
      <HistoryFilterChips filters={filters} users={users} onChange={setFilters} />
      <RowList
        hasGap
        rows={buildRows(entries, timezone, now)}
        onRefresh={() => Promise.all([sync.refresh(), pages.refetch()])}
        onEndReached={() => loadNextPage(pages)}
        ListEmptyComponent={pages.data ? emptyState : fallback}
        ListFooterComponent={
          !pages.data && entries.length > 0 ? fallback : <NextPageFooter pages={pages} />
        }
      />
    </Screen>
  );
}
