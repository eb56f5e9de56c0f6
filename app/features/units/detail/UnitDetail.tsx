import type { ReactElement } from 'react';

import { EmptyState } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useOpenWalk } from '@/data';
import { useFocusedWalkChecks } from '@/features/walks/useFocusedWalkChecks';
import { useWereChecksLoaded } from '@/features/walks/useWereChecksLoaded';
import { getUnitResult, isGroupInScope } from '@/features/walks/walkScope';
import { WalkUnitEditor } from '@/features/walks/WalkUnitEditor';

import { FallbackScreen } from '../FallbackScreen';
import { UnitDetailLayout } from '../UnitDetailLayout';
import { ALL_UNITS, findNeighbors, type UnitSequence } from '../unitSequence';
import { useFacilityUnits } from '../useFacilityUnits';
import { OutsideWalkBanner } from './OutsideWalkBanner';

interface UnitDetailProps {
  unitId: string;
  sequence: UnitSequence;
  hasBackButton?: boolean;
  onSelectUnit: (unitId: string) => void;
}

/** Editable if the open walk includes the unit. */
export function UnitDetail({
  unitId,
  sequence,
  hasBackButton = false,
  onSelectUnit,
}: UnitDetailProps): ReactElement {
  const facility = useFacility();
  const units = useFacilityUnits()?.units;
  const walk = useOpenWalk(facility.id).data;
  const checks = useFocusedWalkChecks(walk?.id ?? facility.lastWalk?.id);
  const wereChecksLoaded = useWereChecksLoaded(walk?.id);

  if (!units || walk === undefined || (walk && !wereChecksLoaded)) {
    return <FallbackScreen title="Unit" hasBackButton={hasBackButton} />;
  }
  const unit = units.find(({ id }) => id === unitId);
  if (!unit) {
    return (
      <FallbackScreen title="Unit" hasBackButton={hasBackButton}>
        <EmptyState
          icon="trash-outline"
          tone="gray"
          title="This unit was removed"
          message="It is no longer in your FMS. Choose another unit from the list."
        />
      </FallbackScreen>
    );
  }

  const neighbors = findNeighbors(units, unitId, sequence, (neighbor) =>
    getUnitResult(walk ?? ALL_UNITS, checks, neighbor),
  );
  const layoutProps = { unit, hasBackButton, onSelectUnit, ...neighbors };
  if (walk && isGroupInScope(walk, unit.groupId)) {
    return <WalkUnitEditor walk={walk} {...layoutProps} />;
  }
  return (
    <UnitDetailLayout {...layoutProps}>
      <OutsideWalkBanner hasOpenWalk={walk !== null} />
    </UnitDetailLayout>
  );
}
