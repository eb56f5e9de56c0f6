import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IconBadge, LinkButton, RowContent } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { SyncStateBadge } from '@/features/syncStatus/SyncStateBadge';
import { statusTones } from '@/theme';
import { formatTimestamp } from '@/utils/dates';

import { EMPTY_CHECK } from '../checkRules';
import { listFindings } from '../issues';
import type { CheckProps } from './checkProps';

export function CheckResultCard({
  walk,
  check,
  onChange,
  onEditIssue,
}: CheckProps & { onEditIssue: () => void }): ReactElement {
  const { timezone } = useFacility();
  const now = useServices().clock.now();
  const isIssue = check.result === 'issue';
  const checkedAt = formatTimestamp(check.checkedAt ?? now, timezone, now);
  return (
    <Card>
      <RowContent
        leading={
          <IconBadge icon={isIssue ? 'alert' : 'checkmark'} tone={statusTones[check.result]} />
        }
        title={isIssue ? 'Issue on this walk' : 'OK on this walk'}
        subtitle={[checkedAt, ...listFindings(check, walk.checklistItems)].join(' · ')}
        trailing={
          isIssue ? (
            <LinkButton
              label="Edit"
              accessibilityLabel="Edit issue reasons"
              onPress={onEditIssue}
            />
          ) : (
            <LinkButton
              label="Clear"
              accessibilityLabel="Clear result"
              onPress={() => onChange(EMPTY_CHECK)}
            />
          )
        }
      />
      {check.syncState === 'failed' && (
        <View className="flex-row">
          <SyncStateBadge syncState="failed" />
        </View>
      )}
    </Card>
  );
}
