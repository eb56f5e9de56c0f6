import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Banner, Card, type Fact, FactRow, Text } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { isPaidButOverlocked } from '@/features/delinquency/overlockRules';
import { UnitFmsActions } from '@/features/delinquency/UnitFmsActions';
import { statusTones } from '@/theme';
import { formatTimestamp } from '@/utils/dates';
import { formatCount } from '@/utils/plural';

import { EXPECTED_LOCK_LABELS } from '../expectedLock';
import { formatUnitSize, UNIT_STATUS_LABELS } from '../unitLabels';

function getPaymentFacts({ status, delinquent, daysPastDue }: Schemas['Unit']): Fact[] {
  if (delinquent) {
    return [{ label: 'Past due', value: daysPastDue ? formatCount(daysPastDue, 'day') : 'Yes' }];
  }
  return delinquent === false && status === 'occupied' ? [{ label: 'Rent', value: 'Paid' }] : [];
}

export function FmsFactsCard({ unit }: { unit: Schemas['Unit'] }): ReactElement {
  const { fmsSyncedAt, timezone } = useFacility();
  const { clock } = useServices();
  const updatedAt = formatTimestamp(fmsSyncedAt, timezone, clock.now());
  return (
    <Card title="From your FMS" accessory={<Text variant="caption">Updated {updatedAt}</Text>}>
      <FactRow
        facts={[
          { label: 'Status', value: UNIT_STATUS_LABELS[unit.status] },
          { label: 'Size', value: formatUnitSize(unit.size) },
          ...getPaymentFacts(unit),
          unit.overlocked
            ? { label: 'Lock', value: 'Overlocked' }
            : { label: 'Overlock', value: 'None' },
        ]}
      />
      {isPaidButOverlocked(unit) && (
        <Banner
          tone={statusTones.overlocked}
          icon="lock-closed"
          message={EXPECTED_LOCK_LABELS.paidStillOverlocked}
        />
      )}
      <UnitFmsActions unit={unit} />
    </Card>
  );
}
