import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components';
import type { SyncState } from '@/data';
import { SyncBanner } from '@/features/syncStatus/SyncBanner';
import { statusTones } from '@/theme';

const BANNERS = {
  pending: {
    icon: 'time-outline',
    title: 'Not synced yet.',
    message: "This walk is saved on this phone and is sent when you're connected.",
  },
  failed: {
    icon: 'alert-circle-outline',
    title: "This walk wasn't sent.",
    message: 'It is still saved on this phone.',
    trailingLabel: 'Review',
  },
} as const;

/** Says that the walk has not synced; once it has, shows the app's general sync banner. */
export function WalkSyncBanner({ syncState }: { syncState: SyncState | undefined }): ReactElement {
  const navigation = useNavigation();
  if (syncState === undefined || syncState === 'synced') return <SyncBanner />;
  return (
    <Banner
      {...BANNERS[syncState]}
      tone={statusTones[syncState]}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
