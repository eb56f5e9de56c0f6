import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, Button, Text, Touchable, useIsLargeText } from '@/components';
import { useUnavailableReason } from '@/features/syncStatus/useUnavailableReason';
import { formatDaysLate, formatUnitSize, hasLongNumber } from '@/features/units/unitLabels';
import { statusTones } from '@/theme';

import { FMS_STATE_LABELS } from '../actionLabels';

interface OverlockRowProps {
  unit: Schemas['Unit'];
  groupName: string | undefined;
  /** The state of the unit's unconfirmed action, if it has one. */
  fmsState: Schemas['FmsState'] | undefined;
  onChangeOverlock: (unit: Schemas['Unit']) => void;
}

export function OverlockRow({
  unit,
  groupName,
  fmsState,
  onChangeOverlock,
}: OverlockRowProps): ReactElement {
  const navigation = useNavigation();
  const unavailableReason = useUnavailableReason();
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText || hasLongNumber(unit);
  const fact = unit.delinquent ? formatDaysLate(unit.daysPastDue) : formatUnitSize(unit.size);
  const description = [groupName, fact].filter(Boolean).join(' · ');
  const labelParts = [`Unit ${unit.number}`, description, fmsState && FMS_STATE_LABELS[fmsState]];

  return (
    <View className={clsx('px-4', isLargeText ? 'pb-3' : 'flex-row items-center gap-3')}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id })}
        className={clsx(
          'min-h-[68px] py-2.5',
          !isLargeText && 'flex-1',
          isStacked ? 'justify-center' : 'flex-row items-center gap-3',
        )}
      >
        <Text variant="number" className="min-w-12">
          {unit.number}
        </Text>
        <View className={clsx('items-start gap-1', !isStacked && 'flex-1')}>
          <Text variant="secondary">{description}</Text>
          {fmsState && <Badge label={FMS_STATE_LABELS[fmsState]} tone={statusTones[fmsState]} />}
        </View>
      </Touchable>
      <Button
        variant="neutral"
        size="small"
        label={unit.overlocked ? 'Remove' : 'Overlock'}
        accessibilityLabel={`${unit.overlocked ? 'Remove overlock from' : 'Overlock'} unit ${unit.number}`}
        accessibilityHint={unavailableReason ?? undefined}
        isDisabled={unavailableReason !== null || fmsState === 'pending'}
        onPress={() => onChangeOverlock(unit)}
      />
    </View>
  );
}
