import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, Card, type Fact, FactRow, LinkButton } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { formatTimestamp, formatZoneAbbreviation } from '@/utils/dates';

import { getEndTimes } from '../walkTimes';

/** The last fact carries the zone abbreviation. */
function buildTimeFacts(walk: Schemas['Walk'], timeZone: string): Fact[] {
  const { finishedAt, syncedAt } = getEndTimes(walk);
  const times = [
    { label: 'Started', instant: walk.startedAt },
    { label: 'Finished', instant: finishedAt },
    ...(syncedAt ? [{ label: 'Synced', instant: syncedAt }] : []),
  ];
  return times.map(({ label, instant }, index) => {
    const time = formatTimestamp(instant, timeZone, walk.startedAt);
    const isLast = index === times.length - 1;
    return { label, value: isLast ? `${time} ${formatZoneAbbreviation(instant, timeZone)}` : time };
  });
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
