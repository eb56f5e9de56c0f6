import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { IconButton, useIsTwoPane } from '@/components';
import type { ScrollAnchor } from '@/data';
import { SyncStatusBadge } from '@/features/syncStatus/SyncStatusBadge';
import type { ListScroller } from '@/features/units/list/useListScroll';
import { UnitFilterChips } from '@/features/units/UnitFilterChips';
import { NO_FILTERS } from '@/features/units/unitFilters';
import { UnitList } from '@/features/units/UnitList';

import { GroupProgress } from './GroupProgress';
import { useRunner, useRunnerState } from './RunnerContext';
import { RunnerRow } from './RunnerRow';
import { getCursorAnchor, isListReplaced, useAnchorWriter } from './savedAnchor';

interface RunnerListProps {
  groups: readonly Schemas['UnitGroup'][];
  /** Null opens the list at the current unit. */
  savedAnchor: ScrollAnchor | null;
}

/** Does not render when the current unit or a check changes; each row subscribes for itself. */
export function RunnerList({ groups, savedAnchor }: RunnerListProps): ReactElement {
  const navigation = useNavigation();
  const isTwoPane = useIsTwoPane();
  const runner = useRunner();
  const { walk } = runner.editor;
  const listedUnits = useRunnerState((state) => state.cursor.listedUnits);
  const filters = useRunnerState((state) => state.cursor.filters);
  const isReversed = useRunnerState((state) => state.cursor.isReversed);
  const scroller = useRef<ListScroller>(null);
  const [initialAnchor, setInitialAnchor] = useState(savedAnchor ?? getCursorAnchor(runner.cursor));
  const saveAnchor = useAnchorWriter(walk.facilityId, runner.store, initialAnchor);

  useEffect(
    () =>
      runner.store.subscribe(({ cursor }, { cursor: previous }) => {
        const isMove = cursor !== previous && cursor.listedUnits === previous.listedUnits;
        if (isListReplaced(cursor, previous)) setInitialAnchor(getCursorAnchor(cursor));
        else if (isMove && cursor.currentIndex >= 0)
          scroller.current?.revealRow(cursor.currentIndex);
      }),
    [runner],
  );

  const openUnit = useCallback(
    (unitId: string) => {
      if (isTwoPane) runner.moveToUnit(unitId);
      else navigation.navigate('UnitDetail', { unitId, sequence: runner.getSequence() });
    },
    [isTwoPane, navigation, runner],
  );

  function jumpToGroup(groupId: string): void {
    runner.moveToGroup(groupId);
    scroller.current?.scrollToRow(runner.cursor.currentIndex);
  }

  return (
    <>
      <UnitFilterChips
        filters={filters}
        checkSource="openWalk"
        onChange={(changedFilters) => runner.setFilters(changedFilters)}
      />
      <UnitList
        units={listedUnits}
        groups={groups}
        filters={filters}
        isReversed={isReversed}
        initialAnchor={initialAnchor}
        scrollerRef={scroller}
        accessory={
          <>
            <View className="shrink">
              <SyncStatusBadge />
            </View>
            <IconButton
              icon="swap-vertical"
              label="Reverse walking direction"
              variant="plain"
              color="accent"
              isSelected={isReversed}
              onPress={() => runner.reverseDirection()}
            />
          </>
        }
        renderRow={(unit, metrics) => <RunnerRow unit={unit} metrics={metrics} onOpen={openUnit} />}
        renderGroupSummary={(group) => <GroupProgress walkId={walk.id} group={group} />}
        onAnchorChange={saveAnchor}
        onSelectGroup={jumpToGroup}
        onClearFilters={() => runner.setFilters(NO_FILTERS)}
      />
    </>
  );
}
