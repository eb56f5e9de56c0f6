import type { Schemas } from '@/api/types';

import { ALL_PERMISSIONS } from './builders';
import type { Stack } from './stack';

export type UserAccess = Partial<Schemas['Permissions']> & { isAssigned?: boolean };

/** Stores what a claim refresh would. Anything that `access` omits is granted. */
export async function setUserAccess(
  stack: Stack,
  userId: string,
  access: UserAccess = {},
): Promise<void> {
  const { canOverlock, canDelinquency, canTasks, canReports, isAssigned } = {
    ...ALL_PERMISSIONS,
    isAssigned: true,
    ...access,
  };
  await stack.query(
    `UPDATE users
     SET can_overlock = $2, can_delinquency = $3, can_tasks = $4, can_reports = $5,
       facility_codes = ARRAY(SELECT code FROM facilities WHERE $6)
     WHERE id = $1`,
    [userId, canOverlock, canDelinquency, canTasks, canReports, isAssigned],
  );
}
