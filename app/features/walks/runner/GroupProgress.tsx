import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ProgressBar, Text } from '@/components';
import { useWalkChecks } from '@/data';

import { formatCheckedRatio } from '../walkProgress';

interface GroupProgressProps {
  walkId: string;
  group: Schemas['UnitGroup'];
}

export function GroupProgress({ walkId, group }: GroupProgressProps): ReactElement {
  const checkedCount =
    useWalkChecks(walkId, (checks) => checks.checkedCountByGroupId.get(group.id)).data ?? 0;
  return (
    <View className="min-w-28 gap-1">
      <Text variant="secondary">
        {formatCheckedRatio({ checkedCount, unitCount: group.unitCount })}
      </Text>
      <View aria-hidden>
        <ProgressBar
          label={`Progress in ${group.name}`}
          segments={[{ value: checkedCount, color: 'emerald-solid' }]}
          total={group.unitCount}
        />
      </View>
    </View>
  );
}
