import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState, ErrorState } from '@/components';
import { useRefresh, useSyncStatus } from '@/data';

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
  const navigation = useNavigation();
  const { isRefreshing, refresh } = useRefresh();
  const { isSessionExpired, isOffline, pullError } = useSyncStatus((status) => status);

  if (isSessionExpired) {
    return (
      <EmptyState
        icon="log-in-outline"
        tone="amber"
        title="Sign in to continue"
        message={`Sign in again to download ${subject}.`}
      >
        <Button label="Sign in" onPress={() => navigation.navigate('SessionExpired')} />
      </EmptyState>
    );
  }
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
