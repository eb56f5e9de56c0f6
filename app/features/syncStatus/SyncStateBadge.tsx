import type { ReactElement } from 'react';

import { Badge } from '@/components';
import type { SyncState } from '@/data';
import { statusTones } from '@/theme';

const BADGES = {
  pending: { label: 'Pending', icon: 'time-outline' },
  failed: { label: 'Not sent', icon: 'alert-circle-outline' },
} as const;

/** The sync state of one record; a synced record shows nothing. */
export function SyncStateBadge({ syncState }: { syncState: SyncState }): ReactElement | null {
  if (syncState === 'synced') return null;
  return <Badge {...BADGES[syncState]} tone={statusTones[syncState]} />;
}
