import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Banner, HeroCard, ProgressBar, Skeleton } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useCurrentTime } from '@/context/useCurrentTime';
import { useOpenWalk } from '@/data';
import { useFacilityUnits } from '@/features/units/useFacilityUnits';
import { countDaysAgo, formatDate, formatTime } from '@/utils/dates';

import { createCursor, getCurrentUnit } from './runner/runnerCursor';
import { useSavedAnchor } from './runner/savedAnchor';
import { useFocusedWalkChecks } from './useFocusedWalkChecks';
import { formatCheckedRatio } from './walkProgress';
import { countUnitsInScope, getUnitResult, getUnitsInScope } from './walkScope';

export function WalkCard(): ReactElement {
  const navigation = useNavigation();
  const walk = useOpenWalk(useFacility().id).data;
  if (walk === undefined) return <Skeleton rowCount={1} />;
  if (walk) return <OpenWalkCard walk={walk} />;
  return (
    <HeroCard
      icon="walk"
      title="Start walk"
      lines={['Full walkthrough or a checklist']}
      onPress={() => navigation.navigate('StartWalk')}
    />
  );
}

function OpenWalkCard({ walk }: { walk: Schemas['Walk'] }): ReactElement {
  const navigation = useNavigation();
  const { timezone } = useFacility();
  const now = useCurrentTime();
  const { groups = [], units = [] } = useFacilityUnits() ?? {};
  const checks = useFocusedWalkChecks(walk.id);
  const anchor = useSavedAnchor(walk.facilityId);

  const checkedCount = checks?.checkedCount ?? 0;
  const unitCount = countUnitsInScope(walk, groups);
  const nextUnit =
    checks && anchor !== undefined
      ? getCurrentUnit(
          createCursor(getUnitsInScope(walk, units), anchor, (unit) =>
            getUnitResult(walk, checks, unit),
          ),
        )
      : undefined;
  const progressLabel = `${formatCheckedRatio({ checkedCount, unitCount })} checked`;
  const daysAgo = countDaysAgo(walk.startedAt, timezone, now);
  const day = ['today', 'yesterday'][daysAgo] ?? formatDate(walk.startedAt, timezone, now);

  return (
    <>
      <HeroCard
        icon="walk"
        title="Resume walk"
        lines={[
          nextUnit ? `${progressLabel} · next is ${nextUnit.number}` : progressLabel,
          `Started ${day}, ${formatTime(walk.startedAt, timezone)}`,
        ]}
        onPress={() => navigation.navigate('WalkRunner')}
      >
        <ProgressBar
          isOnSolid
          label="Walk progress"
          segments={[{ value: checkedCount, color: 'on-solid' }]}
          total={unitCount}
        />
      </HeroCard>
      {daysAgo > 0 && (
        <Banner
          tone="amber"
          icon="time-outline"
          title={`This walk is from ${day}.`}
          message="Finish it and start a new walk"
          trailingLabel="Finish"
          onPress={() => navigation.navigate('WalkSummary', { startsNewWalk: true })}
        />
      )}
    </>
  );
}
