import type { Schemas } from '@/api/types';
import type { SqlConnection } from '@/platform/types';

type Permission = keyof Schemas['Permissions'];

const IS_OVERLOCK_ACTION = "data ->> 'type' IN ('overlock', 'removeOverlock')";

/** Each statement takes the facility id as its only parameter. */
const STATEMENTS_BY_MISSING_PERMISSION: Record<Permission, string[]> = {
  canOverlock: [`DELETE FROM delinquency_actions WHERE facility_id = ? AND ${IS_OVERLOCK_ACTION}`],
  canDelinquency: [
    `DELETE FROM delinquency_actions WHERE facility_id = ? AND NOT ${IS_OVERLOCK_ACTION}`,
    "UPDATE delinquency_actions SET data = json_set(data, '$.fmsMessage', NULL) WHERE facility_id = ?",
    'DELETE FROM notes WHERE facility_id = ? AND action_id IS NOT NULL',
    "UPDATE units SET data = json_remove(data, '$.delinquent', '$.daysPastDue') WHERE facility_id = ?",
    `UPDATE unit_checks
     SET data = json_set(data, '$.issueReasons', json((
       SELECT json_group_array(value) FROM json_each(data, '$.issueReasons')
       WHERE value != 'paidStillOverlocked')))
     WHERE facility_id = ?`,
  ],
  canTasks: [
    'DELETE FROM tasks WHERE facility_id = ?',
    'DELETE FROM notes WHERE facility_id = ? AND task_id IS NOT NULL',
    'DELETE FROM photos WHERE facility_id = ? AND task_id IS NOT NULL',
  ],
  canReports: ['DELETE FROM report_settings WHERE facility_id = ?'],
};

/** Units and stored responses were rendered for the old permissions, and are fetched again. */
const INVALIDATION_STATEMENTS = [
  'UPDATE unit_groups SET loaded_version = NULL WHERE facility_id = ?',
  'UPDATE pull_states SET units_version = NULL WHERE facility_id = ?',
  'DELETE FROM cached_responses WHERE facility_id = ?',
];

const PERMISSIONS = Object.keys(STATEMENTS_BY_MISSING_PERMISSION) as Permission[];

export function hasSamePermissions(left: Schemas['Facility'], right: Schemas['Facility']): boolean {
  return PERMISSIONS.every((name) => left.permissions[name] === right.permissions[name]);
}

/** Removes the cached data that `facility.permissions` no longer allows. */
export async function applyPermissionChange(
  sql: SqlConnection,
  facility: Schemas['Facility'],
): Promise<void> {
  const removals = PERMISSIONS.filter((name) => !facility.permissions[name]).flatMap(
    (name) => STATEMENTS_BY_MISSING_PERMISSION[name],
  );
  for (const statement of [...removals, ...INVALIDATION_STATEMENTS]) {
    await sql.runAsync(statement, [facility.id]);
  }
}
