import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Header, Screen, ScreenScroll, SearchField, SegmentedControl } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { formatWalkTitle } from '@/features/walks/walkLabels';
import type { RootScreenProps } from '@/navigation/routes';
import { shadows } from '@/theme';
import { formatDate } from '@/utils/dates';

import {
  buildAuditTab,
  buildIssuesTab,
  buildUnitsTab,
  type TabContent,
} from './components/walkTabs';
import { WalkTimesCard } from './components/WalkTimesCard';
import { useAuditPages, useCompletedWalk } from './queries';
import { QueryFallback } from './QueryFallback';
import { RowList } from './RowList';
import { WalkSyncBanner } from './WalkSyncBanner';
import { useLocalWalk } from './useLocalWalk';
import { WalkUnitSheet } from './WalkUnitSheet';

const TABS = [
  { value: 'issues', label: 'Issues' },
  { value: 'units', label: 'Units' },
  { value: 'audit', label: 'Audit trail' },
] as const;

export function CompletedWalkScreen({ route }: RootScreenProps<'CompletedWalk'>): ReactElement {
  const facility = useFacility();
  const { clock } = useServices();
  const { sync } = useUserData();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('issues');
  const [searchText, setSearchText] = useState('');
  const [selectedUnitId, setSelectedUnitId] = useState(route.params.unitId);
  const local = useLocalWalk(route.params.walkId);
  const isSynced = local.syncState === 'synced';
  const walkQuery = useCompletedWalk(local.walkId, isSynced);
  const auditPages = useAuditPages(local.walkId, isSynced);
  const completedWalk = walkQuery.data ?? local.completedWalk;
  const fallback = <QueryFallback query={walkQuery} subject="this walk" />;

  if (!completedWalk) {
    return (
      <Screen>
        <Header title="Completed walk" subtitle={facility.name} hasBackButton />
        <ScreenScroll>{fallback}</ScreenScroll>
      </Screen>
    );
  }

  function buildTabContent(shownWalk: Schemas['CompletedWalk']): TabContent {
    if (tab === 'issues') return buildIssuesTab(shownWalk, setSelectedUnitId);
    if (tab === 'audit') return buildAuditTab(shownWalk, auditPages, isSynced);
    if (!walkQuery.data && !local.hasAllChecks) return { rows: [], ListEmptyComponent: fallback };
    return buildUnitsTab(shownWalk, searchText, setSelectedUnitId);
  }

  const { walk } = completedWalk;
  const date = formatDate(walk.startedAt, facility.timezone, clock.now());
  const content = buildTabContent(completedWalk);
  const startsWithTitle = tab === 'units' && content.rows.length > 0;
  return (
    <Screen>
      <Header
        title={formatWalkTitle(walk)}
        subtitle={`${facility.name} · ${date} · ${walk.userName}`}
        hasBackButton
      />
      <RowList
        {...content}
        onRefresh={() =>
          isSynced ? Promise.all([walkQuery.refetch(), auditPages.refetch()]) : sync.refresh()
        }
        ListHeaderComponent={
          <View className={startsWithTitle ? 'gap-3' : 'gap-3 pb-3'}>
            <WalkSyncBanner syncState={local.syncState} />
            <WalkTimesCard walk={walk} />
            <View className="rounded-card bg-surface p-1.5" style={shadows.card}>
              <SegmentedControl
                label="Walk details"
                role="tab"
                options={TABS}
                value={tab}
                onChange={setTab}
              />
            </View>
            {tab === 'units' && (
              <SearchField label="Search units" value={searchText} onChangeText={setSearchText} />
            )}
          </View>
        }
      />
      <WalkUnitSheet
        completedWalk={completedWalk}
        unitId={selectedUnitId}
        onClose={() => setSelectedUnitId(undefined)}
      />
    </Screen>
  );
}
