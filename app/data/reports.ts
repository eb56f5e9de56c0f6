import type { UseQueryResult } from '@tanstack/react-query';

import { selectJsonRow } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';
import { filterByFacility } from '@/sync/cache/records';
import { selectEntriesOfKinds } from '@/sync/outbox/outboxTable';
import { type LocalReportSetting, overlayReportSetting } from '@/sync/overlay/reportSetting';

import { useLocalQuery } from './useLocalQuery';

export async function readReportSetting(
  sql: SqlConnection,
  facilityId: string,
): Promise<LocalReportSetting> {
  const query = 'SELECT data FROM report_settings WHERE facility_id = ?';
  return overlayReportSetting(
    await selectJsonRow(sql, query, [facilityId]),
    await selectEntriesOfKinds(sql, ['reportSetting.update'], filterByFacility(facilityId)),
  );
}

export function useReportSetting(
  facilityId: string | undefined,
): UseQueryResult<LocalReportSetting> {
  return useLocalQuery(['reports', 'setting'], facilityId, readReportSetting);
}
