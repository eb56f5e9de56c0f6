import type { ReactElement } from 'react';

import { ErrorState } from '@/components';
import { useRefresh, useSyncStatus } from '@/data';
import { SignInRequiredState } from '@/features/auth/SignInRequiredState';

interface DownloadFailureStateProps {
  /** What has no cached copy, as the object of a sentence. */
  subject: string;
  /** Shown while nothing prevents the download. */
  fallback: ReactElement;
}

export function DownloadFailureState({
  subject,
  fallback,
}: DownloadFailureStateProps): ReactElement {
  const { isRefreshing, refresh } = useRefresh();
  const { isSessionExpired, isOffline, pullError } = useSyncStatus((status) => status);

  if (isSessionExpired) return <SignInRequiredState subject={subject} />;
  if (!isOffline && !pullError) return fallback;
  return (
    <ErrorState
      isOffline={isOffline}
      message={
        isOffline
          ? `Connect once to download ${subject}. After that you can work without a signal.`
          : `Latchwalk couldn't download ${subject}.`
      }
      isRetrying={isRefreshing}
      onRetry={() => void refresh()}
    />
  );
}
