import type { ActionRecord, FacilityRecord, TaskRecord, UnitRecord } from './types';

export function formatFacility(facility: FacilityRecord): object {
  return {
    code: facility.code,
    name: facility.name,
    timezone: facility.timezone,
    supports_overlock: facility.supportsOverlock,
    supports_delinquency: facility.supportsDelinquency,
  };
}

export function formatUnit(unit: UnitRecord): object {
  return {
    id: unit.id,
    number: unit.number,
    size: `${unit.width}x${unit.length}`,
    group: { id: `G${unit.groupOrder}`, name: unit.groupName, sort_order: unit.groupOrder },
    walk_order: unit.walkOrder,
    status: unit.status,
    days_past_due: unit.daysPastDue,
    overlocked: unit.overlocked,
    deleted: unit.deleted,
    updated_at: unit.updatedAt,
  };
}

export function formatAction(action: ActionRecord, unit: UnitRecord): object {
  return {
    status: action.rejectionMessage === null ? 'applied' : 'rejected',
    message: action.rejectionMessage,
    unit: formatUnit(unit),
  };
}

export function formatTask(task: TaskRecord): object {
  return {
    id: task.id,
    reference: task.reference,
    unit_id: task.unitId,
    title: task.title,
    description: task.description,
    priority: task.priority,
    due_date: task.dueDate,
    created_at: task.createdAt,
    completed_at: task.completedAt,
  };
}
