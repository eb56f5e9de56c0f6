import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { formatStaleFmsWarning } from '@/features/facilities/facilityLabels';
import { useUnavailableReason } from '@/features/syncStatus/useUnavailableReason';
import { statusTones } from '@/theme';

/** Says why the list's buttons are disabled, or else that its data is old. */
export function OverlockListNotice(): ReactElement | null {
  const unavailableReason = useUnavailableReason();
  const staleWarning = formatStaleFmsWarning(useFacility(), useServices().clock.now());
  if (unavailableReason !== null) {
    return (
      <Banner
        tone={statusTones.offline}
        icon="cloud-offline-outline"
        title={unavailableReason}
        message="This list is saved on your phone, but your FMS has to confirm each change."
      />
    );
  }
  if (staleWarning === null) return null;
  return <Banner tone={statusTones.stale} icon="time-outline" message={staleWarning} />;
}
