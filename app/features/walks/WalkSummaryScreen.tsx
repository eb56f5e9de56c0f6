import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Header, ListCardItem, Screen, ScreenList } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { useOpenWalk, useWalkChecks } from '@/data';
import { useNoteDraftOwnerKeys } from '@/features/notes/noteDrafts';
import { FallbackScreen } from '@/features/units/FallbackScreen';
import { IncompleteDownloadBanner } from '@/features/units/IncompleteDownloadBanner';
import { useFacilityUnits } from '@/features/units/useFacilityUnits';
import type { RootScreenProps } from '@/navigation/routes';
import { formatTimestamp } from '@/utils/dates';

import { NoOpenWalk } from './NoOpenWalk';
import { CompletionFooter } from './summary/CompletionFooter';
import { SummaryCounts } from './summary/SummaryCounts';
import { SummaryUnitRow } from './summary/SummaryUnitRow';
import { SummaryWarnings } from './summary/SummaryWarnings';
import { countUnitsInScope, getUnitResult, getUnitsInScope } from './walkScope';

const TITLE = 'Walk summary';

export function WalkSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'WalkSummary'>): ReactElement {
  const facility = useFacility();
  const { clock } = useServices();
  const { sync } = useUserData();
  const facilityUnits = useFacilityUnits();
  const openWalk = useOpenWalk(facility.id).data;
  // Stays on screen during the transition that follows its completion.
  const [completingWalk, setCompletingWalk] = useState<Schemas['Walk']>();
  const walk = openWalk === null && completingWalk ? completingWalk : openWalk;
  const checks = useWalkChecks(walk?.id).data;
  const draftOwnerKeys = useNoteDraftOwnerKeys();

  if (walk === null) return <NoOpenWalk title={TITLE} />;
  if (!walk || !facilityUnits || !checks) return <FallbackScreen title={TITLE} />;

  const units = getUnitsInScope(walk, facilityUnits.units);
  const uncheckedUnits = units.filter((unit) => getUnitResult(walk, checks, unit) === 'unchecked');
  const draftUnits = units.filter((unit) => draftOwnerKeys.has(unit.id));
  const { checkedCount, issueCount } = checks;
  const unitCount = countUnitsInScope(walk, facilityUnits.groups);
  const uncheckedCount = unitCount - checkedCount;
  const startedAt = formatTimestamp(walk.startedAt, facility.timezone, clock.now());

  function leaveCompletedWalk(walkId: string): void {
    if (route.params?.startsNewWalk) return navigation.replace('StartWalk');
    const { canReports } = facility.permissions;
    navigation.popTo('FacilityTabs', { screen: canReports ? 'Home' : 'History' });
    if (canReports) navigation.navigate('Report', { walkId });
  }

  return (
    <Screen>
      <Header title={TITLE} subtitle={`${facility.name} · started ${startedAt}`} hasBackButton />
      <IncompleteDownloadBanner />
      <ScreenList
        data={uncheckedUnits}
        ListHeaderComponent={
          <>
            <SummaryCounts walk={walk} progress={{ unitCount, checkedCount, issueCount }} />
            <SummaryWarnings
              walk={walk}
              units={units}
              draftUnits={draftUnits}
              uncheckedCount={uncheckedCount}
            />
          </>
        }
        ListHeaderComponentStyle={{ gap: 12, paddingBottom: 12 }}
        renderItem={({ item: unit, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === uncheckedUnits.length - 1}>
            <SummaryUnitRow
              unit={unit}
              onPress={() => navigation.popTo('WalkRunner', { unitId: unit.id })}
            />
          </ListCardItem>
        )}
        onRefresh={() => sync.refresh()}
      />
      <CompletionFooter
        walk={walk}
        uncheckedCount={uncheckedCount}
        draftCount={draftUnits.length}
        onKeepWalking={() => navigation.popTo('WalkRunner')}
        onCompleting={() => setCompletingWalk(walk)}
        onCompleted={() => leaveCompletedWalk(walk.id)}
      />
    </Screen>
  );
}
