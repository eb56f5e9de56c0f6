import type { ReactElement } from 'react';

import { IconBadge, ListCard, ListRow, SectionTitle } from '@/components';
import { useLocalQuery } from '@/data/useLocalQuery';
import type { SqlConnection } from '@/platform/types';
import { formatCount } from '@/utils/plural';

import { useFacilityTimestamp } from '../useFacilityTimestamp';

interface DownloadedFacility {
  id: string;
  name: string;
  pulledAt: string;
  unitCount: number;
}

function readDownloadedFacilities(sql: SqlConnection): Promise<DownloadedFacility[]> {
  return sql.getAllAsync(
    `SELECT id, data ->> 'name' AS name, pulled_at AS pulledAt,
       (SELECT count(*) FROM units WHERE units.facility_id = facilities.id) AS unitCount
     FROM facilities
     JOIN pull_states ON pull_states.facility_id = facilities.id
     WHERE pulled_at IS NOT NULL
     ORDER BY name`,
    [],
  );
}

export function OfflineFacilitiesSection(): ReactElement | null {
  const formatFacilityTimestamp = useFacilityTimestamp();
  const facilities = useLocalQuery(['pullState', 'list'], null, readDownloadedFacilities).data;
  if (!facilities?.length) return null;
  return (
    <>
      <SectionTitle title="Available offline" />
      <ListCard>
        {facilities.map(({ id, name, pulledAt, unitCount }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${formatCount(unitCount, 'unit')} · updated ${formatFacilityTimestamp(pulledAt, id)}`}
            leading={<IconBadge icon="business-outline" tone="blue" size={36} />}
          />
        ))}
      </ListCard>
    </>
  );
}
