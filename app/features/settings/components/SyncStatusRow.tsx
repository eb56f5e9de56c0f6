import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge, IconBadge, ListRow, type BadgeProps } from '@/components';
import { useSyncStatus } from '@/data';
import { statusTones } from '@/theme';
import { formatNumber } from '@/utils/plural';

function useSyncBadge(): BadgeProps {
  const { failedCount, pendingCount, isOffline, isSessionExpired } = useSyncStatus(
    (status) => status,
  );
  if (failedCount > 0)
    return { label: `${formatNumber(failedCount)} not sent`, tone: statusTones.failed };
  if (pendingCount > 0)
    return { label: `${formatNumber(pendingCount)} pending`, tone: statusTones.pending };
  if (isSessionExpired) return { label: 'Paused', tone: statusTones.offline };
  if (isOffline) return { label: 'Offline', tone: statusTones.offline };
  return { label: 'Up to date', tone: statusTones.synced };
}

export function SyncStatusRow(): ReactElement {
  const navigation = useNavigation();
  const badge = useSyncBadge();
  return (
    <ListRow
      title="Sync status"
      leading={
        <IconBadge
          icon={badge.tone === statusTones.synced ? 'cloud-done-outline' : 'cloud-upload-outline'}
        />
      }
      trailing={<Badge {...badge} />}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
