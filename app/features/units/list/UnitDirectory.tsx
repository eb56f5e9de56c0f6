import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef } from 'react';

import { Text, useAnnouncement } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useOpenWalk } from '@/data';
import { SyncStatusBadge } from '@/features/syncStatus/SyncStatusBadge';
import { useFocusedWalkChecks } from '@/features/walks/useFocusedWalkChecks';
import { getUnitResult } from '@/features/walks/walkScope';
import { formatCount } from '@/utils/plural';

import { IncompleteDownloadBanner } from '../IncompleteDownloadBanner';
import { UnitFilterChips } from '../UnitFilterChips';
import {
  createUnitPredicate,
  hasActiveFilters,
  NO_FILTERS,
  type UnitFilters,
} from '../unitFilters';
import { UnitList } from '../UnitList';
import { ALL_UNITS } from '../unitSequence';
import type { FacilityUnits } from '../useFacilityUnits';
import { DirectoryRow } from './DirectoryRow';
import type { ListScroller } from './useListScroll';

interface UnitDirectoryProps extends FacilityUnits {
  filters: UnitFilters;
  selectedUnitId: string | undefined;
  onChangeFilters: (filters: UnitFilters) => void;
  onSelectUnit: (unitId: string) => void;
}

/** The chips and the list of the Units tab. */
export function UnitDirectory(props: UnitDirectoryProps): ReactElement {
  const { units, groups, filters, selectedUnitId, onChangeFilters, onSelectUnit } = props;
  const facility = useFacility();
  const openWalk = useOpenWalk(facility.id).data;
  const walkId = openWalk?.id ?? facility.lastWalk?.id;
  const checks = useFocusedWalkChecks(walkId);
  const scroller = useRef<ListScroller>(null);

  const listedUnits = useMemo(() => {
    const scope = openWalk ?? ALL_UNITS;
    return units.filter(createUnitPredicate(filters, (unit) => getUnitResult(scope, checks, unit)));
  }, [units, filters, openWalk, checks]);

  const matchLabel = hasActiveFilters(filters)
    ? formatCount(listedUnits.length, 'match', 'matches')
    : null;
  useAnnouncement(useIsFocused() ? matchLabel : null);

  return (
    <>
      <IncompleteDownloadBanner />
      <UnitFilterChips
        filters={filters}
        checkSource={openWalk ? 'openWalk' : facility.lastWalk ? 'lastWalk' : 'none'}
        onChange={onChangeFilters}
      />
      <UnitList
        units={listedUnits}
        groups={groups}
        filters={filters}
        initialAnchor={null}
        scrollerRef={scroller}
        accessory={matchLabel ? <Text variant="secondary">{matchLabel}</Text> : <SyncStatusBadge />}
        renderRow={(unit, metrics) => (
          <DirectoryRow
            unit={unit}
            metrics={metrics}
            walkId={walkId}
            isWalkOpen={Boolean(openWalk)}
            isSelected={unit.id === selectedUnitId}
            onSelect={onSelectUnit}
          />
        )}
        renderGroupSummary={(group) => formatCount(group.unitCount, 'unit')}
        onSelectGroup={(groupId) =>
          scroller.current?.scrollToRow(listedUnits.findIndex((unit) => unit.groupId === groupId))
        }
        onClearFilters={() => onChangeFilters(NO_FILTERS)}
      />
    </>
  );
}
