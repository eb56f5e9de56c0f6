import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, Card, IconBadge, LinkButton, RowContent } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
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
  const navigation = useNavigation();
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
        <Banner
          tone={statusTones.failed}
          icon="alert-circle-outline"
          message="This check couldn't be sent."
          trailingLabel="Review"
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
    </Card>
  );
}
