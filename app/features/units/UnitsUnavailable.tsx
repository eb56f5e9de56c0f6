import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { ErrorState, Skeleton } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useFacilityDownload, useRefresh, useSyncStatus } from '@/data';

/** Takes the place of a screen's content until the facility's data is available. */
export function UnitsUnavailable(): ReactElement {
  const isIncomplete = useFacilityDownload(useFacility().id).data?.isReadyOffline === false;
  const isOffline = useSyncStatus((status) => status.isOffline);
  const pullError = useSyncStatus((status) => status.pullError);
  const { isRefreshing, refresh } = useRefresh();

  if (!isIncomplete || !(isOffline || pullError)) return <Skeleton rowCount={6} />;
  return (
    <ErrorState
      isOffline={isOffline}
      message={
        isOffline
          ? "This facility isn't on this phone yet. Connect once to download it."
          : getErrorMessage(pullError)
      }
      isRetrying={isRefreshing}
      onRetry={refresh}
    />
  );
}
