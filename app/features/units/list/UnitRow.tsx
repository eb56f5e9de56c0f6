import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, Text, Touchable } from '@/components';
import { statusTones } from '@/theme';

import { formatDaysLate, formatUnitSize, hasLongNumber, UNIT_STATUS_LABELS } from '../unitLabels';
import { UnitStatusBadge } from '../UnitStatusBadge';
import type { RowMetrics } from './listLayout';

interface UnitRowProps {
  unit: Schemas['Unit'];
  metrics: RowMetrics;
  isSelected: boolean;
  /** Findings and attachment counts. */
  details: string[];
  /** Spoken after the unit's facts; `indicator` and `action` show the same state. */
  stateLabel?: string;
  /** An icon inside the row's touch target. */
  indicator?: ReactNode;
  /** A separate control at the trailing edge. */
  action?: ReactNode;
  onPress: () => void;
}

export function UnitRow(props: UnitRowProps): ReactElement {
  const { unit, metrics, isSelected, details, stateLabel, indicator, action, onPress } = props;
  const label = [
    `Unit ${unit.number}`,
    formatUnitSize(unit.size),
    UNIT_STATUS_LABELS[unit.status],
    unit.delinquent && formatDaysLate(unit.daysPastDue),
    unit.overlocked && 'Overlocked',
    stateLabel,
    ...details,
  ];
  return (
    <View
      className={clsx('flex-row', isSelected && 'bg-selected')}
      style={{ height: metrics.rowHeight }}
    >
      {isSelected && <View className="absolute inset-y-0 left-0 w-1 bg-accent" />}
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={onPress}
        className={clsx('flex-1 flex-row items-center gap-1 pl-4', !action && 'pr-3')}
      >
        <UnitFacts unit={unit} details={details} isStacked={metrics.isStacked} />
        {indicator}
      </Touchable>
      {action}
    </View>
  );
}

type UnitFactsProps = Pick<UnitRowProps, 'unit' | 'details'> & { isStacked: boolean };

function UnitFacts({ unit, details, isStacked }: UnitFactsProps): ReactElement {
  const isLongNumber = hasLongNumber(unit);
  const hasNumberLine = isStacked || isLongNumber;
  const maxFontScale = isLongNumber ? 1.25 : 2;
  // At the default font size a long number takes the first of the row's two lines.
  const hasOneBadgeLine = isLongNumber && !isStacked;
  return (
    <View className={clsx('flex-1', hasNumberLine ? 'gap-0.5' : 'flex-row items-center gap-2')}>
      <View className={hasNumberLine ? 'flex-row items-baseline gap-2' : 'min-w-14 max-w-28'}>
        <Text
          variant={isLongNumber ? 'heading' : 'number'}
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScale}
          className="shrink"
        >
          {unit.number}
        </Text>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
          {formatUnitSize(unit.size)}
        </Text>
      </View>
      <View className={clsx('shrink gap-1', hasOneBadgeLine && 'flex-row')}>
        <View className="flex-row gap-1">
          <UnitStatusBadge status={unit.status} />
          {unit.delinquent && (
            <View className="shrink">
              <Badge label={formatDaysLate(unit.daysPastDue)} tone={statusTones.delinquent} />
            </View>
          )}
        </View>
        {(unit.overlocked || details.length > 0) && (
          <View className="shrink flex-row items-center gap-1.5">
            {unit.overlocked && (
              <Badge label="Overlocked" icon="lock-closed" tone={statusTones.overlocked} />
            )}
            {details.length > 0 && (
              <Text variant="caption" numberOfLines={1} className="shrink">
                {details.join(' · ')}
              </Text>
            )}
          </View>
        )}
      </View>
    </View>
  );
}
