import type { ReactElement, ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import {
  announceMessage,
  Header,
  IconButton,
  type IconName,
  Screen,
  ScreenScroll,
} from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useUserData } from '@/context/UserDataContext';
import { useGroups } from '@/data';
import { UnitActionHistoryCard } from '@/features/delinquency/UnitActionHistoryCard';
import type { TaskPrefill } from '@/features/tasks/taskForm';
import { UnitTasksCard } from '@/features/tasks/UnitTasksCard';

import { FmsFactsCard } from './detail/FmsFactsCard';
import { LastWalkIssueCard } from './detail/LastWalkIssueCard';
import { formatUnitLocation } from './unitLabels';

type Unit = Schemas['Unit'];

export interface UnitNavigationProps {
  unit: Unit;
  previousUnit: Unit | undefined;
  nextUnit: Unit | undefined;
  hasBackButton: boolean;
  onSelectUnit: (unitId: string) => void;
}

interface UnitDetailLayoutProps extends UnitNavigationProps {
  badge?: ReactNode;
  taskPrefill?: TaskPrefill;
  footer?: ReactNode;
  /** Shown between the FMS facts and the tasks. */
  children: ReactNode;
}

/** The parts of Unit detail that do not depend on a walk. */
export function UnitDetailLayout(props: UnitDetailLayoutProps): ReactElement {
  const { unit, previousUnit, nextUnit, onSelectUnit } = props;
  const facility = useFacility();
  const { sync } = useUserData();
  const group = useGroups(facility.id).data?.find(({ id }) => id === unit.groupId);

  function renderStepButton(icon: IconName, label: string, target: Unit | undefined): ReactElement {
    function selectTarget(): void {
      if (!target) return;
      onSelectUnit(target.id);
      announceMessage(`Unit ${target.number}`);
    }
    return <IconButton icon={icon} label={label} isDisabled={!target} onPress={selectTarget} />;
  }

  return (
    <Screen>
      <Header
        title={`Unit ${unit.number}`}
        subtitle={formatUnitLocation(group?.name, unit.size)}
        badge={props.badge}
        hasBackButton={props.hasBackButton}
        actions={
          <>
            {renderStepButton('chevron-up', 'Previous unit', previousUnit)}
            {renderStepButton('chevron-down', 'Next unit', nextUnit)}
          </>
        }
      />
      <ScreenScroll key={unit.id} onRefresh={() => sync.refresh()}>
        <FmsFactsCard unit={unit} />
        <LastWalkIssueCard unitId={unit.id} />
        {props.children}
        {facility.permissions.canTasks && (
          <UnitTasksCard unitId={unit.id} prefill={props.taskPrefill} />
        )}
        <UnitActionHistoryCard unitId={unit.id} />
      </ScreenScroll>
      {props.footer}
    </Screen>
  );
}
