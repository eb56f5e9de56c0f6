import type { ReactElement } from 'react';

import { Button, EmptyState, ErrorState, Skeleton } from '@/components';
import { useSyncStatus } from '@/data';

interface NoFacilitiesStateProps {
  isLoading: boolean;
  onRetry: () => void;
}

/** Explains why no facility is cached. */
export function NoFacilitiesState({ isLoading, onRetry }: NoFacilitiesStateProps): ReactElement {
  const isOffline = useSyncStatus((status) => status.isOffline);
  const hasFailed = useSyncStatus((status) => Boolean(status.pullError) || status.isSessionExpired);

  if (isLoading) return <Skeleton />;
  if (isOffline)
    return (
      <ErrorState isOffline message="Connect to download your facilities." onRetry={onRetry} />
    );
  if (hasFailed)
    return <ErrorState message="Your facilities couldn't be loaded." onRetry={onRetry} />;
  return (
    <EmptyState
      icon="business-outline"
      tone="amber"
      title="No facilities assigned"
      message="Ask your administrator to assign one."
    >
      <Button label="Check again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
