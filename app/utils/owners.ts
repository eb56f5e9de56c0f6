import type { Schemas } from '@/api/types';

/** Identifies an owner without its walk id, which the server can replace. */
export function getOwnerKey(owner: Schemas['Owner']): string {
  if (owner.type === 'unitCheck') return owner.unitId;
  return owner.type === 'task' ? owner.taskId : owner.actionId;
}
