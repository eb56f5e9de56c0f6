import { useFacilitySelection } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useFacilities } from '@/data';
import { formatTimestamp } from '@/utils/dates';

/**
 * Returns a formatter for the timezone of `facilityId`, else of the selected or the first
 * facility. Without any facility there is no timezone, and the formatter returns undefined.
 */
export function useFacilityTimestamp(): (
  instant: string,
  facilityId?: string,
) => string | undefined {
  const { clock } = useServices();
  const selectedFacility = useFacilitySelection().facility;
  const facilities = useFacilities().data ?? [];
  return (instant, facilityId) => {
    const facility =
      facilities.find(({ id }) => id === facilityId) ?? selectedFacility ?? facilities[0];
    return facility && formatTimestamp(instant, facility.timezone, clock.now());
  };
}
