import type { ReactElement } from 'react';

import { IconBadge, ListCard, ListRow, SectionTitle, Text } from '@/components';
import { useSyncStatus } from '@/data';
import { formatNumber } from '@/utils/plural';
import { cleanSingleLine, truncateText } from '@/utils/text';

import { describeEntry, KIND_LABELS } from '../entryDescriptions';
import { useFacilityTimestamp } from '../useFacilityTimestamp';
import type { OutboxOverview } from '../useOutboxOverview';

const MAX_SUBTITLE_LENGTH = 60;

export function PendingSection({ pendingEntries, names }: OutboxOverview): ReactElement | null {
  const formatFacilityTimestamp = useFacilityTimestamp();
  const uploadingItemIds = useSyncStatus((status) => status.uploadingItemIds);
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const unlistedCount = pendingCount - pendingEntries.length;
  if (pendingCount === 0 || pendingEntries.length === 0) return null;
  return (
    <>
      <SectionTitle title="Pending" />
      <ListCard>
        {pendingEntries.map((entry) => {
          const { title, content } = describeEntry(entry, names);
          const isSending = uploadingItemIds.includes(entry.id);
          return (
            <ListRow
              key={entry.id}
              title={title}
              subtitle={truncateText(cleanSingleLine(content), MAX_SUBTITLE_LENGTH)}
              leading={<IconBadge icon={KIND_LABELS[entry.kind].icon} tone="gray" size={36} />}
              trailing={
                <Text variant="caption">
                  {isSending
                    ? 'Sending'
                    : formatFacilityTimestamp(entry.deviceAt, entry.facilityId)}
                </Text>
              }
            />
          );
        })}
      </ListCard>
      {unlistedCount > 0 && (
        <Text
          variant="secondary"
          className="text-center"
        >{`and ${formatNumber(unlistedCount)} more`}</Text>
      )}
    </>
  );
}
