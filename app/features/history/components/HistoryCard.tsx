import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, ListCard, ProgressBar, RowContent, Text, Touchable } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { SendStateBadge } from '@/features/reports/SendStateBadge';
import { SendStatusBanner } from '@/features/reports/SendStatusBanner';
import { SyncStateBadge } from '@/features/syncStatus/SyncStateBadge';
import { formatWalkTitle } from '@/features/walks/walkLabels';
import { formatCheckedRatio } from '@/features/walks/walkProgress';
import { statusTones } from '@/theme';
import { countDaysAgo, formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/plural';

import type { HistoryEntry } from '../useLocalEntries';
import { formatWalkTimes } from '../walkTimes';

/** The list is grouped by the day of completion, so a walk begun on another day names that day. */
function formatCardTimes(walk: Schemas['Walk'], timeZone: string, now: Date): string {
  const times = formatWalkTimes(walk, timeZone);
  if (countDaysAgo(walk.startedAt, timeZone, walk.completedAt ?? now) === 0) return times;
  return `${formatDate(walk.startedAt, timeZone, now)}, ${times}`;
}

export function HistoryCard({ entry }: { entry: HistoryEntry }): ReactElement {
  const { walk, counts, latestSend, syncState } = entry;
  const { clock } = useServices();
  const navigation = useNavigation();
  const { timezone } = useFacility();
  const { user } = useUserData();
  const userName = walk.userId === user.id ? 'You' : walk.userName;
  return (
    <ListCard>
      <Touchable
        onPress={() => navigation.navigate('CompletedWalk', { walkId: walk.id })}
        className="gap-2.5 p-4"
      >
        <RowContent
          title={formatWalkTitle(walk)}
          subtitle={`${formatCardTimes(walk, timezone, clock.now())} · ${userName}`}
          hasChevron
        />
        <View aria-hidden>
          <ProgressBar
            label="Units checked"
            total={counts.unitCount}
            segments={[{ value: counts.checkedCount, color: 'emerald-solid' }]}
          />
        </View>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="label" className="grow">
            {formatCheckedRatio(counts)}
          </Text>
          {counts.issueCount > 0 && (
            <Badge label={formatCount(counts.issueCount, 'issue')} tone={statusTones.issue} />
          )}
          {latestSend && <SendStateBadge state={latestSend.state} />}
          <SyncStateBadge syncState={syncState} />
        </View>
      </Touchable>
      {latestSend?.failureReason ? (
        <View className="p-2">
          <SendStatusBanner send={latestSend} />
        </View>
      ) : null}
    </ListCard>
  );
}
