import type { Schemas } from '@/api/types';
import { isOverlockAction } from '@/features/delinquency/overlockRules';

interface LocalReportRecords {
  facility: Schemas['Facility'];
  completedWalk: Schemas['CompletedWalk'];
  units: readonly Schemas['Unit'][];
  tasks: readonly Schemas['Task'][];
  actions: readonly Schemas['DelinquencyAction'][];
}

function listWalkRecords<Item extends { walkId?: string | null; createdAt: string }>(
  records: readonly Item[],
  walkId: string,
): Item[] {
  return records
    .filter((record) => record.walkId === walkId)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

/** Builds the report model from the device's records. */
export function buildLocalReport({
  facility,
  completedWalk,
  units,
  tasks,
  actions,
}: LocalReportRecords): Schemas['Report'] {
  const { canTasks, canOverlock, canDelinquency } = facility.permissions;
  const unitNumbers = new Map(units.map(({ id, number }) => [id, number]));
  const reportTasks = listWalkRecords(tasks, completedWalk.walk.id).map((task) => ({
    ...task,
    unitNumber: task.unitId && unitNumbers.get(task.unitId),
  }));
  const reportActions = listWalkRecords(actions, completedWalk.walk.id).flatMap((action) => {
    const unitNumber = unitNumbers.get(action.unitId);
    return unitNumber === undefined ? [] : [{ action, unitNumber, notes: [] }];
  });
  return {
    ...completedWalk,
    facilityName: facility.name,
    tasks: canTasks ? reportTasks : undefined,
    overlocks: canOverlock
      ? reportActions.filter(({ action }) => isOverlockAction(action))
      : undefined,
    followUps: canDelinquency
      ? reportActions.filter(({ action }) => !isOverlockAction(action))
      : undefined,
  };
}
