import { type ReactElement, useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { EmptyState, ListCardItem, ScreenList, SectionTitle } from '@/components';
import { useUserData } from '@/context/UserDataContext';
import type { FacilityUnits } from '@/features/units/useFacilityUnits';

import { useUnconfirmedOverlocks } from '../actionHistory';
import { buildOverlockList, type OverlockListItem } from '../overlockList';
import { OverlockListNotice } from './OverlockListNotice';
import { OverlockRow } from './OverlockRow';

interface OverlockListProps extends FacilityUnits {
  onChangeOverlock: (unit: Schemas['Unit']) => void;
}

export function OverlockList({ groups, units, onChangeOverlock }: OverlockListProps): ReactElement {
  const { sync } = useUserData();
  const unconfirmedActions = useUnconfirmedOverlocks();
  const items = useMemo(() => buildOverlockList(units), [units]);

  function renderItem({ item }: { item: OverlockListItem }): ReactElement {
    const { unit, sectionTitle, isLastInSection } = item;
    return (
      <>
        {sectionTitle !== undefined && <SectionTitle hasOwnSpacing title={sectionTitle} />}
        <ListCardItem isFirst={sectionTitle !== undefined} isLast={isLastInSection}>
          <OverlockRow
            unit={unit}
            groupName={groups.find(({ id }) => id === unit.groupId)?.name}
            fmsState={unconfirmedActions.get(unit.id)?.fmsState}
            onChangeOverlock={onChangeOverlock}
          />
        </ListCardItem>
      </>
    );
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={({ unit }) => unit.id}
      renderItem={renderItem}
      onRefresh={() => sync.refresh()}
      ListHeaderComponent={OverlockListNotice}
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-done-outline"
          tone="emerald"
          title="No locks to change"
          message="Units show up here when they fall past due, or when an overlocked tenant pays."
        />
      }
    />
  );
}
