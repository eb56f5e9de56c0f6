import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { Card, IconBadge, type IconName, ProgressBar, RowContent } from '@/components';
import { useSyncStatus } from '@/data';
import type { SyncStatus } from '@/store/syncStore';
import { statusTones, type Tone } from '@/theme';
import { formatCount } from '@/utils/plural';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function getSyncSummary(status: SyncStatus): SyncSummary {
  const { pendingCount, pendingUploadCount, uploadedCount, failedCount } = status;
  const saved =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change is', 'changes are')} saved on this phone.`
      : 'Nothing is waiting to be sent.';
  if (status.isSessionExpired) {
    return {
      icon: 'log-in-outline',
      tone: statusTones.offline,
      title: 'Sign in to sync',
      subtitle: saved,
    };
  }
  if (status.isOffline) {
    const subtitle = `${saved} Syncing resumes when you're back online.`;
    return {
      icon: 'cloud-offline-outline',
      tone: statusTones.offline,
      title: "You're offline",
      subtitle,
    };
  }
  if (pendingCount > 0 && status.sendError) {
    const subtitle = `${saved} The app keeps trying.`;
    return {
      icon: 'time-outline',
      tone: statusTones.pending,
      title: 'Waiting for the server',
      subtitle,
    };
  }
  if (pendingCount > pendingUploadCount) {
    const subtitle = `${formatCount(pendingCount, 'change')} to go`;
    return { icon: 'cloud-upload-outline', tone: 'blue', title: 'Sending changes', subtitle };
  }
  if (pendingUploadCount > 0) {
    const progress = `${uploadedCount} of ${uploadedCount + pendingUploadCount} sent`;
    const subtitle = failedCount > 0 ? progress : `${progress} · checks and notes are in`;
    return { icon: 'cloud-upload-outline', tone: 'blue', title: 'Sending photos', subtitle };
  }
  if (failedCount > 0) {
    const title = formatCount(failedCount, 'change needs attention', 'changes need attention');
    return {
      icon: 'alert-circle-outline',
      tone: statusTones.failed,
      title,
      subtitle: 'Everything else has been sent.',
    };
  }
  if (status.pullError) {
    const subtitle = getErrorMessage(status.pullError);
    return {
      icon: 'cloud-download-outline',
      tone: statusTones.stale,
      title: "Couldn't get updates",
      subtitle,
    };
  }
  return {
    icon: 'cloud-done-outline',
    tone: statusTones.synced,
    title: 'Everything is synced',
    subtitle: saved,
  };
}

export function SyncSummaryCard(): ReactElement {
  const status = useSyncStatus((current) => current);
  const { icon, tone, title, subtitle } = getSyncSummary(status);
  const { uploadedCount, pendingUploadCount } = status;
  return (
    <Card>
      <RowContent
        title={title}
        subtitle={subtitle}
        leading={<IconBadge icon={icon} tone={tone} size={44} />}
      />
      {pendingUploadCount > 0 && !status.isOffline && !status.isSessionExpired && (
        <ProgressBar
          label="Photos sent"
          segments={[{ value: uploadedCount, color: 'accent' }]}
          total={uploadedCount + pendingUploadCount}
        />
      )}
    </Card>
  );
}
