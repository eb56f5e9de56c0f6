import type { ReactElement } from 'react';

import { Banner } from '@/components';

import { useSyncNotice } from './useSyncNotice';

export function SyncBanner(): ReactElement | null {
  const { notice, openDetails } = useSyncNotice();
  if (!notice) return null;
  const { tone, icon, message, trailingLabel } = notice;
  return (
    <Banner
      tone={tone}
      icon={icon}
      message={message}
      trailingLabel={trailingLabel}
      onPress={openDetails}
    />
  );
}
