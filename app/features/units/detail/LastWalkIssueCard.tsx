import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, IconBadge, RowContent } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useUnitCheck, useWalk } from '@/data';
import { listFindings } from '@/features/walks/issues';
import { formatDate } from '@/utils/dates';

export function LastWalkIssueCard({ unitId }: { unitId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { id: facilityId, lastWalk, timezone } = useFacility();
  const check = useUnitCheck(lastWalk?.id, unitId);
  const checklistItems = useWalk(facilityId, lastWalk?.id).data?.checklistItems ?? [];
  if (!lastWalk || check?.result !== 'issue') return null;

  const date = formatDate(lastWalk.completedAt, timezone, clock.now());
  return (
    <Card onPress={() => navigation.navigate('CompletedWalk', { walkId: lastWalk.id, unitId })}>
      <RowContent
        leading={<IconBadge icon="time-outline" tone="amber" />}
        title="Issue on the last walk"
        subtitle={[date, ...listFindings(check, checklistItems)].join(' · ')}
        hasChevron
      />
    </Card>
  );
}
