import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { ErrorState, Skeleton } from '@/components';
import { type CachedQueryResult, useSyncStatus } from '@/data';
import { SignInRequiredState } from '@/features/auth/SignInRequiredState';

interface QueryFallbackProps {
  query: Pick<CachedQueryResult<unknown>, 'error' | 'isFetching' | 'refetch'>;
  /** Completes "Connect to load …". */
  subject: string;
}

/** The loading, offline and error states of a query that has no cached data. */
export function QueryFallback({ query, subject }: QueryFallbackProps): ReactElement {
  const isOffline = useSyncStatus((status) => status.isOffline);
  const isSessionExpired = useSyncStatus((status) => status.isSessionExpired);
  if (!query.error) return <Skeleton />;
  if (isSessionExpired) return <SignInRequiredState subject={subject} />;
  return (
    <ErrorState
      isOffline={isOffline}
      title={isOffline ? undefined : `Couldn't load ${subject}`}
      message={isOffline ? `Connect to load ${subject}.` : getErrorMessage(query.error)}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  );
}
