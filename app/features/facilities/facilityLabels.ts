import type { Schemas } from '@/api/types';
import { countDaysAgo, formatDuration, formatRelativeDay } from '@/utils/dates';
import { formatCount } from '@/utils/plural';

type Facility = Schemas['Facility'];

const FMS_TYPE_LABELS: Record<Schemas['FmsType'], string> = { fmsA: 'FMS A', fmsB: 'FMS B' };
const STALE_FMS_DATA_AGE_MS = 15 * 60_000;

/** "FMS A · 1 open walk". */
export function formatFacilitySummary({ fmsType, openWalkCount }: Facility): string {
  const openWalks = openWalkCount === 0 ? 'No open walks' : formatCount(openWalkCount, 'open walk');
  return `${FMS_TYPE_LABELS[fmsType]} · ${openWalks}`;
}

/** "Last walk yesterday" or "Last walk Jan 4". */
export function formatLastWalkDay({ lastWalk, timezone }: Facility, now: Date): string {
  if (!lastWalk) return 'No walks yet';
  const day = formatRelativeDay(lastWalk.completedAt, timezone, now);
  const isRelative = Math.abs(countDaysAgo(lastWalk.completedAt, timezone, now)) <= 1;
  return `Last walk ${isRelative ? day.toLowerCase() : day}`;
}

/** Returns null while the FMS data is recent. */
export function formatStaleFmsWarning({ fmsSyncedAt }: Facility, now: Date): string | null {
  if (now.getTime() - Date.parse(fmsSyncedAt) < STALE_FMS_DATA_AGE_MS) return null;
  return `FMS data is ${formatDuration(fmsSyncedAt, now)} old. You can keep walking.`;
}
