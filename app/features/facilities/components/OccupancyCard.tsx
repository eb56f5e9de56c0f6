import { clsx } from 'clsx';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, Card, ProgressBar, Text, useIsLargeText } from '@/components';
import { UNIT_STATUS_LABELS, UNIT_STATUSES } from '@/features/units/unitLabels';
import { statusTones, useColors } from '@/theme';
import { formatCount, formatNumber } from '@/utils/plural';

interface OccupancyCardProps {
  units: readonly Schemas['Unit'][];
  canDelinquency: boolean;
}

export function OccupancyCard({ units, canDelinquency }: OccupancyCardProps): ReactElement {
  const colors = useColors();
  const hasTwoColumns = useIsLargeText();
  const delinquentCount = useMemo(() => units.filter((unit) => unit.delinquent).length, [units]);
  const segments = useMemo(
    () =>
      UNIT_STATUSES.map((status) => ({
        label: UNIT_STATUS_LABELS[status],
        value: units.filter((unit) => unit.status === status).length,
        color: `${statusTones[status]}-solid` as const,
      })),
    [units],
  );

  return (
    <Card
      title={formatCount(units.length, 'unit')}
      accessory={
        canDelinquency && (
          <Badge
            label={`${formatNumber(delinquentCount)} delinquent`}
            tone={statusTones.delinquent}
          />
        )
      }
    >
      <View aria-hidden>
        <ProgressBar label="Units by status" segments={segments} total={units.length} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-2">
        {segments.map(({ label, value, color }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            className={clsx(hasTwoColumns && 'grow basis-2/5')}
          >
            <Text variant="number">{formatNumber(value)}</Text>
            <View className="flex-row items-center gap-1">
              <View className="size-1.5 rounded-full" style={{ backgroundColor: colors[color] }} />
              <Text variant="caption">{label}</Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
