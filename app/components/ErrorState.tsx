import type { ReactElement } from 'react';

import { useAnnouncement } from './announcements';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  title?: string;
  /** Set when the cause is a missing connection and nothing is cached. */
  isOffline?: boolean;
  isRetrying?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  isOffline = false,
  title = isOffline ? "You're offline" : 'Something went wrong',
  isRetrying = false,
}: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'amber' : 'red'}
      title={title}
      message={message}
    >
      <Button label="Try again" icon="refresh" isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
