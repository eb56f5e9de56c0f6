import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, Logo, Text, useIsLargeText } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { formatWalkTimes, getCompletionTime } from '@/features/history/walkTimes';
import { formatZoneAbbreviation } from '@/utils/dates';
import { formatNumber, selectPlural } from '@/utils/plural';

interface Count {
  value: number;
  label: string;
  accessibilityLabel?: string;
}

function listCounts({ counts, tasks, overlocks }: Schemas['Report']): Count[] {
  const labelCount = (value: number, noun: string): Count => ({
    value,
    label: selectPlural(value, noun),
  });
  const appliedOverlocks = overlocks?.filter(
    ({ action }) => action.type === 'overlock' && action.fmsState === 'applied',
  );
  const total = `of ${formatNumber(counts.unitCount)}`;
  return [
    { value: counts.checkedCount, label: total, accessibilityLabel: `${total} checked` },
    labelCount(counts.issueCount, 'Issue'),
    ...(tasks ? [labelCount(tasks.length, 'Task')] : []),
    ...(appliedOverlocks ? [labelCount(appliedOverlocks.length, 'Overlock')] : []),
  ];
}

export function ReportHeaderCard({ report }: { report: Schemas['Report'] }): ReactElement {
  const { timezone } = useFacility();
  const isLargeText = useIsLargeText();
  const { walk } = report;
  const zone = formatZoneAbbreviation(getCompletionTime(walk), timezone);
  return (
    <Card>
      <View className="flex-row items-center gap-3 border-b-2 border-accent pb-3">
        <Logo size={42} />
        <View className="flex-1">
          <Text
            variant="heading"
            role="heading"
          >{`${walk.templateName ?? 'Walkthrough'} report`}</Text>
          <Text variant="secondary">{`${formatWalkTimes(walk, timezone)} ${zone} · ${walk.userName}`}</Text>
        </View>
      </View>
      <View className={clsx('flex-row gap-2', isLargeText && 'flex-wrap')}>
        {listCounts(report).map(({ value, label, accessibilityLabel = label }) => (
          <View
            key={label}
            accessible
            aria-label={`${formatNumber(value)} ${accessibilityLabel}`}
            className={clsx('grow rounded-badge bg-inset p-2', isLargeText && 'basis-2/5')}
          >
            <Text variant="number">{formatNumber(value)}</Text>
            <Text variant="caption" color="muted-inset">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
