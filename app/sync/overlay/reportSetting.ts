import type { Schemas } from '@/api/types';

import type { OutboxEntry } from '../outbox/types';
import { getSyncState, type Local } from './syncState';

export type LocalReportSetting = Local<Schemas['ReportSetting']>;

export function overlayReportSetting(
  cached: Schemas['ReportSetting'] | null,
  entries: readonly OutboxEntry<'reportSetting.update'>[],
): LocalReportSetting {
  const latest = entries.at(-1);
  return latest
    ? { ...latest.payload, syncState: getSyncState(latest) }
    : { autoEmail: false, recipients: [], ...cached, syncState: 'synced' };
}
