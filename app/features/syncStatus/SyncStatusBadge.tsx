import type { ReactElement } from 'react';

import { Badge, Touchable } from '@/components';

import { useSyncNotice } from './useSyncNotice';

const HIT_SLOP = { top: 13, bottom: 13 };

/** The compact form of SyncBanner, for screens that need the room for rows. */
export function SyncStatusBadge(): ReactElement | null {
  const { notice, openDetails } = useSyncNotice();
  if (!notice) return null;
  return (
    <Touchable
      aria-label={notice.badgeLabel}
      hitSlop={HIT_SLOP}
      onPress={openDetails}
      className="shrink"
    >
      <Badge tone={notice.tone} icon={notice.icon} label={notice.badgeLabel} />
    </Touchable>
  );
}
