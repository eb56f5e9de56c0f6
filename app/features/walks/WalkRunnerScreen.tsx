import { type ReactElement, useEffect, useMemo } from 'react';

import { Screen, TwoPane } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { useOpenWalk } from '@/data';
import { FallbackScreen } from '@/features/units/FallbackScreen';
import { IncompleteDownloadBanner } from '@/features/units/IncompleteDownloadBanner';
import { type FacilityUnits, useFacilityUnits } from '@/features/units/useFacilityUnits';
import type { RootScreenProps } from '@/navigation/routes';

import { NoOpenWalk } from './NoOpenWalk';
import { ActionBar } from './runner/ActionBar';
import { RunnerContext } from './runner/RunnerContext';
import { RunnerDetailPane } from './runner/RunnerDetailPane';
import { RunnerHeader } from './runner/RunnerHeader';
import { RunnerList } from './runner/RunnerList';
import { RunnerSheet } from './runner/RunnerSheet';
import { useSavedAnchor } from './runner/savedAnchor';
import { type RunnerOptions, useRunnerController } from './runner/useRunnerController';
import { useWereChecksLoaded } from './useWereChecksLoaded';
import { countUnitsInScope } from './walkScope';

export function WalkRunnerScreen({ route }: RootScreenProps<'WalkRunner'>): ReactElement {
  const facility = useFacility();
  const { sync } = useUserData();
  const walk = useOpenWalk(facility.id).data;
  const facilityUnits = useFacilityUnits();
  const savedAnchor = useSavedAnchor(facility.id);
  const wereChecksLoaded = useWereChecksLoaded(walk?.id);

  useEffect(() => void sync.refresh(), [sync]);

  if (walk === null) return <NoOpenWalk title={facility.name} />;
  if (!walk || !facilityUnits || !wereChecksLoaded || savedAnchor === undefined) {
    return <FallbackScreen title={facility.name} />;
  }
  return (
    <WalkRunner
      {...facilityUnits}
      walk={walk}
      savedAnchor={savedAnchor}
      routeParams={route.params}
    />
  );
}

function WalkRunner({ groups, ...options }: RunnerOptions & FacilityUnits): ReactElement {
  const { walk, savedAnchor, routeParams } = options;
  const { keepAwake } = useServices();
  const runner = useRunnerController(options);
  const unitCount = useMemo(() => countUnitsInScope(walk, groups), [walk, groups]);

  useEffect(() => keepAwake.activate(), [keepAwake]);

  return (
    <RunnerContext.Provider value={runner}>
      <TwoPane
        primary={
          <Screen>
            <RunnerHeader unitCount={unitCount} />
            <IncompleteDownloadBanner />
            <RunnerList groups={groups} savedAnchor={routeParams ? null : savedAnchor} />
            <ActionBar />
          </Screen>
        }
        secondary={<RunnerDetailPane />}
      />
      <RunnerSheet />
    </RunnerContext.Provider>
  );
}
