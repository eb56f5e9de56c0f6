import type { Schemas } from '@/api/types';
import { formatTimeRange, formatTimestamp } from '@/utils/dates';

const MAX_CLOCK_DIFFERENCE_MS = 60_000;

type WalkTimes = Pick<Schemas['Walk'], 'startedAt' | 'completedAt' | 'deviceCompletedAt'>;

/** Whether the two times differ enough that both are shown. */
export function hasSyncDelay(deviceTime: string, serverTime: string): boolean {
  return Math.abs(Date.parse(serverTime) - Date.parse(deviceTime)) > MAX_CLOCK_DIFFERENCE_MS;
}

/** The server's completion time, or the device's until the walk has synced. */
export function getCompletionTime(walk: WalkTimes): string {
  return walk.completedAt ?? walk.deviceCompletedAt ?? walk.startedAt;
}

/** `syncedAt` is set only where it differs from the device's finishing time. */
export function getEndTimes(walk: WalkTimes): { finishedAt: string; syncedAt?: string } {
  const { completedAt, deviceCompletedAt } = walk;
  if (completedAt && deviceCompletedAt && hasSyncDelay(deviceCompletedAt, completedAt)) {
    return { finishedAt: deviceCompletedAt, syncedAt: completedAt };
  }
  return { finishedAt: getCompletionTime(walk) };
}

/** "8:05 – 8:47 AM", or "8:05 – 8:47 AM · synced 11:20 AM". */
export function formatWalkTimes(walk: WalkTimes, timeZone: string): string {
  const { finishedAt, syncedAt } = getEndTimes(walk);
  const range = formatTimeRange(walk.startedAt, finishedAt, timeZone);
  return syncedAt ? `${range} · synced ${formatTimestamp(syncedAt, timeZone, finishedAt)}` : range;
}
