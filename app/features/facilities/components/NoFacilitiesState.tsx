import type { ReactElement } from 'react';

import { Button, EmptyState, Skeleton } from '@/components';

import { DownloadFailureState } from './DownloadFailureState';

interface NoFacilitiesStateProps {
  isLoading: boolean;
  onRetry: () => void;
}

/** Explains why no facility is cached. */
export function NoFacilitiesState({ isLoading, onRetry }: NoFacilitiesStateProps): ReactElement {
  if (isLoading) return <Skeleton />;
  return (
    <DownloadFailureState
      subject="your facilities"
      fallback={
        <EmptyState
          icon="business-outline"
          tone="amber"
          title="No facilities assigned"
          message="Ask your administrator to assign one."
        >
          <Button label="Check again" icon="refresh" onPress={onRetry} />
        </EmptyState>
      }
    />
  );
}
