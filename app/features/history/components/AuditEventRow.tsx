import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { IconBadge, ListRow, Text } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { formatTimestamp } from '@/utils/dates';

import { describeAuditEvent } from '../auditDescriptions';
import { hasSyncDelay } from '../walkTimes';

interface AuditEventRowProps {
  event: Schemas['AuditEvent'];
  previousEvent: Schemas['AuditEvent'] | undefined;
  walk: Schemas['Walk'];
  scope: string;
}

export const AuditEventRow = memo(function AuditEventRow({
  event,
  previousEvent,
  walk,
  scope,
}: AuditEventRowProps): ReactElement {
  const { timezone } = useFacility();
  const { title, detail, icon, tone } = describeAuditEvent(event, scope);
  const time = formatTimestamp(event.deviceAt, timezone, walk.startedAt);
  // Hundreds of checks sync in one batch; repeating its time would obscure their results.
  const showsSyncTime = !detail || event.at !== previousEvent?.at;
  const details = [
    detail,
    event.userId !== walk.userId && event.userName,
    showsSyncTime &&
      hasSyncDelay(event.deviceAt, event.at) &&
      `Synced ${formatTimestamp(event.at, timezone, event.deviceAt)}`,
  ].filter(Boolean);
  return (
    <View accessible role="listitem" aria-label={[time, title, ...details].join(', ')}>
      <ListRow
        title={title}
        subtitle={details.join(' · ')}
        leading={<IconBadge icon={icon} tone={tone} size={36} />}
        trailing={<Text variant="caption">{time}</Text>}
      />
    </View>
  );
});
