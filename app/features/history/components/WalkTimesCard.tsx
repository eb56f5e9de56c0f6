import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, Card, type Fact, FactRow, LinkButton } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { formatDuration, formatTimestamp, formatZoneAbbreviation } from '@/utils/dates';

import { getEndTimes } from '../walkTimes';

function buildTimeFacts(walk: Schemas['Walk'], timeZone: string): Fact[] {
  const { finishedAt, syncedAt } = getEndTimes(walk);
  const formatInstant = (instant: string): string =>
    formatTimestamp(instant, timeZone, walk.startedAt);
  const formatWithZone = (instant: string): string =>
    `${formatInstant(instant)} ${formatZoneAbbreviation(instant, timeZone)}`;
  return [
    { label: 'Started', value: formatInstant(walk.startedAt) },
    { label: 'Finished', value: syncedAt ? formatInstant(finishedAt) : formatWithZone(finishedAt) },
    syncedAt
      ? { label: 'Synced', value: formatWithZone(syncedAt) }
      : { label: 'Took', value: formatDuration(walk.startedAt, finishedAt) },
  ];
}

export function WalkTimesCard({ walk }: { walk: Schemas['Walk'] }): ReactElement {
  const navigation = useNavigation();
  const { timezone, permissions } = useFacility();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Badge label="Completed · read-only" tone="gray" icon="lock-closed" />
        {permissions.canReports && (
          <LinkButton
            label="Report"
            icon="document-text-outline"
            onPress={() => navigation.navigate('Report', { walkId: walk.id })}
          />
        )}
      </View>
      <FactRow facts={buildTimeFacts(walk, timezone)} />
    </Card>
  );
}
