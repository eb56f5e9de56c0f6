import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, Icon, Text, Touchable, useIsLargeText } from '@/components';
import { CHECK_RESULT_LABELS, formatUnitLocation } from '@/features/units/unitLabels';
import { statusTones } from '@/theme';
import { formatCount } from '@/utils/plural';

export interface WalkUnitRowProps {
  unit: Schemas['WalkUnit'];
  onSelect: (unitId: string) => void;
}

export const WalkUnitRow = memo(function WalkUnitRow({
  unit,
  onSelect,
}: WalkUnitRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const details = [
    formatUnitLocation(unit.groupName, unit.size),
    unit.notes.length > 0 && formatCount(unit.notes.length, 'note'),
    unit.photos.length > 0 && formatCount(unit.photos.length, 'photo'),
  ]
    .filter(Boolean)
    .join(' · ');
  const resultLabel = CHECK_RESULT_LABELS[unit.result];
  const badge = <Badge label={resultLabel} tone={statusTones[unit.result]} />;
  return (
    <Touchable
      aria-label={`Unit ${unit.number}, ${resultLabel}`}
      accessibilityHint={details}
      onPress={() => onSelect(unit.id)}
      className="min-h-14 flex-row items-center gap-2 px-4 py-2.5"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <Text variant="number" className="max-w-full">
          {unit.number}
        </Text>
        <Text variant="secondary" className="max-w-full">
          {details}
        </Text>
        {isLargeText && badge}
      </View>
      {!isLargeText && badge}
      <Icon name="chevron-forward" color="muted" />
    </Touchable>
  );
});
