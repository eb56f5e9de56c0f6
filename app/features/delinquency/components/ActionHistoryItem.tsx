import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, IconBadge, type IconName, Text } from '@/components';
import { useNotes } from '@/data';
import { useAttribution } from '@/hooks/useAttribution';
import { statusTones } from '@/theme';

import { ACTION_TYPE_LABELS, FMS_STATE_LABELS, getRejectionMessage } from '../actionLabels';

const TYPE_ICONS: Record<Schemas['DelinquencyActionType'], IconName> = {
  call: 'call-outline',
  letter: 'mail-outline',
  visit: 'person-outline',
  overlock: 'lock-closed-outline',
  removeOverlock: 'lock-open-outline',
};

export function ActionHistoryItem({
  action,
}: {
  action: Schemas['DelinquencyAction'];
}): ReactElement {
  const note = useNotes({ type: 'delinquency', actionId: action.id }).data?.[0];
  const formatAttribution = useAttribution();
  return (
    <View accessible className="flex-row gap-3">
      <IconBadge icon={TYPE_ICONS[action.type]} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="strong">{ACTION_TYPE_LABELS[action.type]}</Text>
          <Badge label={FMS_STATE_LABELS[action.fmsState]} tone={statusTones[action.fmsState]} />
        </View>
        {action.outcome !== '' && <Text>{action.outcome}</Text>}
        {note && <Text variant="secondary">{note.text}</Text>}
        {action.fmsState === 'rejected' && (
          <Text variant="secondary" color="red-text">
            {getRejectionMessage(action)}
          </Text>
        )}
        <Text variant="caption">{formatAttribution(action, action.createdAt)}</Text>
      </View>
    </View>
  );
}
