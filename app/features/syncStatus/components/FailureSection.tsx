import type { ReactElement } from 'react';

import { Button, SectionTitle, Text } from '@/components';
import { useUserData } from '@/context/UserDataContext';
import { formatNumber } from '@/utils/plural';

import { describeFailure } from '../entryDescriptions';
import type { OutboxOverview } from '../useOutboxOverview';
import { FailureCard, reportOutcome } from './FailureCard';

const LISTED_GROUP_COUNT = 30;

export function FailureSection({ failureGroups, names }: OutboxOverview): ReactElement | null {
  const { sync } = useUserData();
  if (failureGroups.length === 0) return null;
  const retryableGroups = failureGroups.filter((group) => group.canRetry);
  const unlistedCount = failureGroups.length - LISTED_GROUP_COUNT;

  function retryAllGroups(): void {
    reportOutcome(
      Promise.all(retryableGroups.map((group) => sync.retryFailures(group))),
      'Trying again.',
    );
  }

  return (
    <>
      <SectionTitle title="Needs attention" />
      {retryableGroups.length > 1 && (
        <Button
          label="Try all again"
          icon="refresh-outline"
          variant="surface"
          onPress={retryAllGroups}
        />
      )}
      {failureGroups.slice(0, LISTED_GROUP_COUNT).map((group) => (
        <FailureCard key={group.key} group={group} {...describeFailure(group, names)} />
      ))}
      {unlistedCount > 0 && (
        <Text
          variant="secondary"
          className="text-center"
        >{`${formatNumber(unlistedCount)} more will show as you clear these.`}</Text>
      )}
    </>
  );
}
