import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components';
import type { CachedPagesResult } from '@/data';
import { formatCheckedRatio } from '@/features/walks/walkProgress';
import { formatNumber } from '@/utils/plural';
import { matchesSearch } from '@/utils/search';

import { FindingsRow } from '../FindingsRow';
import { QueryFallback } from '../QueryFallback';
import { buildCardRows, type Row } from '../RowList';
import { WalkUnitRow } from '../WalkUnitRow';
import { AuditEventRow } from './AuditEventRow';
import { loadNextPage, NextPageFooter } from './NextPageFooter';

/** The RowList props that differ between the tabs of a completed walk. */
export interface TabContent {
  rows: Row[];
  ListEmptyComponent: ReactElement;
  ListFooterComponent?: ReactElement;
  onEndReached?: () => void;
}

type SelectUnit = (unitId: string) => void;

function listGroupNames(units: Schemas['WalkUnit'][]): string[] {
  return [...new Set(units.map((unit) => unit.groupName))];
}

export function buildIssuesTab(
  { walk, units, counts }: Schemas['CompletedWalk'],
  onSelect: SelectUnit,
): TabContent {
  return {
    rows: buildCardRows({
      key: 'issues',
      items: units.filter((unit) => unit.result === 'issue'),
      renderItem: (unit) => (
        <FindingsRow unit={unit} checklistItems={walk.checklistItems} onSelect={onSelect} />
      ),
    }),
    ListEmptyComponent: (
      <EmptyState
        icon="checkmark-done"
        tone="emerald"
        title="No issues"
        message={`${formatCheckedRatio(counts)} checked, and nothing was flagged.`}
      />
    ),
  };
}

export function buildUnitsTab(
  { units }: Schemas['CompletedWalk'],
  searchText: string,
  onSelect: SelectUnit,
): TabContent {
  const matches = units.filter((unit) => matchesSearch(unit.number, searchText));
  return {
    rows: listGroupNames(matches).flatMap((groupName) => {
      const items = matches.filter((unit) => unit.groupName === groupName);
      return buildCardRows({
        key: `group:${items[0]?.id}`,
        title: `${groupName} (${formatNumber(items.length)})`,
        items,
        renderItem: (unit) => <WalkUnitRow unit={unit} onSelect={onSelect} />,
      });
    }),
    ListEmptyComponent: (
      <EmptyState
        icon="search-outline"
        title="No matching units"
        message="Check the number. The unit may not have been part of this walk."
      />
    ),
  };
}

export function buildAuditTab(
  { walk, units }: Schemas['CompletedWalk'],
  pages: CachedPagesResult<Schemas['AuditPage']>,
  isSynced: boolean,
): TabContent {
  const events = pages.data?.flatMap((page) => page.events) ?? [];
  const scope = walk.groupIds.length === 0 ? 'All groups' : listGroupNames(units).join(' · ');
  return {
    rows: buildCardRows({
      key: 'audit',
      items: events,
      renderItem: (event, index) => (
        <AuditEventRow event={event} previousEvent={events[index - 1]} walk={walk} scope={scope} />
      ),
    }),
    ListEmptyComponent: isSynced ? (
      <QueryFallback query={pages} subject="the audit trail" />
    ) : (
      <EmptyState
        icon="time-outline"
        tone="amber"
        title="No audit trail yet"
        message="It appears here once this walk has synced."
      />
    ),
    ListFooterComponent: <NextPageFooter pages={pages} />,
    onEndReached: () => loadNextPage(pages),
  };
}
