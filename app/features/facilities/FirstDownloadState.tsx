import type { ReactElement } from 'react';

import { ErrorState, Skeleton } from '@/components';
import { useRefresh, useSyncStatus } from '@/data';

interface FirstDownloadStateProps {
  facilityName: string;
  isCacheLoading: boolean;
}

/** Shown until a facility has been downloaded once. */
export function FirstDownloadState({
  facilityName,
  isCacheLoading,
}: FirstDownloadStateProps): ReactElement {
  const { isRefreshing, refresh } = useRefresh();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const hasFailed = useSyncStatus((status) => Boolean(status.pullError) || status.isSessionExpired);

  if (isCacheLoading || (!isOffline && !hasFailed)) return <Skeleton />;
  return (
    <ErrorState
      isOffline={isOffline}
      message={
        isOffline
          ? `Connect once to download ${facilityName}. After that it works without a signal.`
          : `${facilityName} couldn't be downloaded.`
      }
      isRetrying={isRefreshing}
      onRetry={() => void refresh()}
    />
  );
}
