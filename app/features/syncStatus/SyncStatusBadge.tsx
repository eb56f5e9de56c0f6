import type { ReactElement } from 'react';

import { Badge, Touchable, useIsLargeText } from '@/components';

import { useSyncNotice } from './useSyncNotice';

const HIT_SLOP = { top: 13, bottom: 13 };

/** The compact form of SyncBanner, for screens that need the room for rows. */
export function SyncStatusBadge(): ReactElement | null {
  const { notice, openDetails } = useSyncNotice();
  const isLargeText = useIsLargeText();
  if (!notice) return null;
  const label = isLargeText
    ? notice.badgeLabel.replace(/ (pending|not sent)$/, '')
    : notice.badgeLabel;
  return (
    <Touchable
      aria-label={notice.badgeLabel}
      hitSlop={HIT_SLOP}
      onPress={openDetails}
      className="shrink"
    >
      <Badge tone={notice.tone} icon={notice.icon} label={label} />
    </Touchable>
  );
}
