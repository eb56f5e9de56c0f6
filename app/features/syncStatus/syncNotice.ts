import type { IconName } from '@/components';
import type { SyncStatus } from '@/store/syncStore';
import { statusTones, type Tone } from '@/theme';
import { formatCount, formatNumber } from '@/utils/plural';

export interface SyncNotice {
  /** `sending` is the only kind that normally ends within a second. */
  kind: 'expired' | 'failed' | 'offline' | 'retrying' | 'sending';
  tone: Tone;
  icon: IconName;
  message: string;
  trailingLabel?: string;
  badgeLabel: string;
}

/** Returns the most urgent fact about syncing, or null if everything is sent. */
export function getSyncNotice(status: SyncStatus): SyncNotice | null {
  const { pendingCount, pendingUploadCount, failedCount } = status;
  const pendingLabel = pendingCount > 0 ? `${formatNumber(pendingCount)} pending` : undefined;
  if (status.isSessionExpired) {
    return {
      kind: 'expired',
      tone: statusTones.offline,
      icon: 'log-in-outline',
      message: 'Session expired. Sign in to sync.',
      trailingLabel: pendingLabel,
      badgeLabel: ['Sign in', pendingLabel].filter(Boolean).join(' · '),
    };
  }
  if (failedCount > 0) {
    const failure = `${formatCount(failedCount, 'change')} not sent.`;
    return {
      kind: 'failed',
      tone: statusTones.failed,
      icon: 'alert-circle-outline',
      message: status.isOffline ? `Offline. ${failure}` : failure,
      trailingLabel: pendingLabel ?? 'Review',
      badgeLabel: `${status.isOffline ? 'Offline · ' : ''}${formatNumber(failedCount)} not sent`,
    };
  }
  if (status.isOffline) {
    return {
      kind: 'offline',
      tone: statusTones.offline,
      icon: 'cloud-offline-outline',
      message: pendingLabel ? 'Offline. Saved on this phone.' : 'Offline. You can keep working.',
      trailingLabel: pendingLabel,
      badgeLabel: ['Offline', pendingLabel].filter(Boolean).join(' · '),
    };
  }
  if (!pendingLabel) return null;
  const labels = { trailingLabel: pendingLabel, badgeLabel: pendingLabel };
  if (status.sendError) {
    const message = 'Trying again. Saved on this phone.';
    return {
      kind: 'retrying',
      tone: statusTones.pending,
      icon: 'time-outline',
      message,
      ...labels,
    };
  }
  const message = pendingUploadCount === pendingCount ? 'Sending photos…' : 'Sending changes…';
  return { kind: 'sending', tone: 'blue', icon: 'cloud-upload-outline', message, ...labels };
}
