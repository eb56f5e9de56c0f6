import type { ReactElement } from 'react';

import { Badge } from '@/components';
import type { SyncState } from '@/data';
import { statusTones } from '@/theme';

import { SYNC_STATE_LABELS } from './syncStateLabels';

const BADGES = {
  pending: { label: SYNC_STATE_LABELS.pending, icon: 'time-outline' },
  failed: { label: SYNC_STATE_LABELS.failed, icon: 'alert-circle-outline' },
} as const;

/** The sync state of one record; a synced record shows nothing. */
export function SyncStateBadge({ syncState }: { syncState: SyncState }): ReactElement | null {
  if (syncState === 'synced') return null;
  return <Badge {...BADGES[syncState]} tone={statusTones[syncState]} />;
}
