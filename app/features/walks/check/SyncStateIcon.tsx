import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components';
import { SYNC_STATE_LABELS } from '@/features/syncStatus/syncStateLabels';
import { statusTones } from '@/theme';

import type { CurrentCheck } from './useCheckEditor';

export function SyncStateIcon({ syncState }: Pick<CurrentCheck, 'syncState'>): ReactElement | null {
  if (!syncState || syncState === 'synced') return null;
  return (
    <View accessible role="img" aria-label={SYNC_STATE_LABELS[syncState]}>
      <Icon
        name={syncState === 'pending' ? 'time-outline' : 'warning'}
        size={18}
        color={`${statusTones[syncState]}-text`}
      />
    </View>
  );
}
