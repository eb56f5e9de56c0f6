import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, Card, Divider, IconBadge, RowContent, Text } from '@/components';
import { statusTones } from '@/theme';
import { countDaysAgo, formatRelativeDay } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/plural';

import { formatFacilitySummary } from '../facilityLabels';

interface FacilityCardProps {
  facility: Schemas['Facility'];
  now: Date;
  onPress: () => void;
}

export function FacilityCard({ facility, now, onPress }: FacilityCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <RowContent
        title={facility.name}
        subtitle={formatFacilitySummary(facility)}
        leading={<IconBadge icon="business-outline" tone="blue" size={44} />}
        hasChevron
      />
      <Divider />
      {facility.lastWalk ? (
        <LastWalkRow lastWalk={facility.lastWalk} timezone={facility.timezone} now={now} />
      ) : (
        <View className="flex-row">
          <Badge label="No walks yet" icon="time-outline" tone={statusTones.stale} />
        </View>
      )}
    </Card>
  );
}

interface LastWalkRowProps {
  lastWalk: Schemas['LastWalk'];
  timezone: string;
  now: Date;
}

function LastWalkRow({ lastWalk, timezone, now }: LastWalkRowProps): ReactElement {
  const { completedAt, checkedCount, unitCount, issueCount } = lastWalk;
  const day = formatRelativeDay(completedAt, timezone, now);
  const dayCount = countDaysAgo(completedAt, timezone, now);
  const hasMissedDay = dayCount > 1;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="max-w-full">
        <Text variant="caption">Last walk</Text>
        <Text variant="label">{`${day} · ${formatNumber(checkedCount)} of ${formatNumber(unitCount)}`}</Text>
      </View>
      <View className="max-w-full flex-row flex-wrap gap-1.5">
        {hasMissedDay && (
          <Badge
            label={`${formatCount(dayCount, 'day')} ago`}
            icon="time-outline"
            tone={statusTones.stale}
          />
        )}
        {issueCount > 0 ? (
          <Badge label={formatCount(issueCount, 'issue')} tone={statusTones.issue} />
        ) : (
          <Badge label="No issues" icon="checkmark-circle" tone={statusTones.ok} />
        )}
      </View>
    </View>
  );
}
