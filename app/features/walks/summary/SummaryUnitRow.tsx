import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon, Text, Touchable } from '@/components';
import { useGroups } from '@/data';
import { formatUnitLocation, UNIT_STATUS_LABELS } from '@/features/units/unitLabels';
import { UnitStatusBadge } from '@/features/units/UnitStatusBadge';

interface SummaryUnitRowProps {
  unit: Schemas['Unit'];
  onPress: () => void;
}

export function SummaryUnitRow({ unit, onPress }: SummaryUnitRowProps): ReactElement {
  const group = useGroups(unit.facilityId).data?.find(({ id }) => id === unit.groupId);
  const location = formatUnitLocation(group?.name, unit.size);
  return (
    <Touchable
      aria-label={`Unit ${unit.number}, ${location}, ${UNIT_STATUS_LABELS[unit.status]}`}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-2 px-4 py-2"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <Text variant="number">{unit.number}</Text>
        <Text variant="secondary">{location}</Text>
      </View>
      <UnitStatusBadge status={unit.status} />
      <Icon name="chevron-forward" color="muted" />
    </Touchable>
  );
}
