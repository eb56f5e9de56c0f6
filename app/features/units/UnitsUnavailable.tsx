import type { ReactElement } from 'react';

import { useFacility } from '@/context/FacilityContext';
import { useFacilityDownload } from '@/data';
import { FirstDownloadState } from '@/features/facilities/FirstDownloadState';

export function UnitsUnavailable(): ReactElement {
  const facility = useFacility();
  const download = useFacilityDownload(facility.id).data;
  return (
    <FirstDownloadState
      facilityName={facility.name}
      isCacheLoading={download?.isReadyOffline !== false}
    />
  );
}
