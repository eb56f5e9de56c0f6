import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Schemas } from '@/api/types';
import { useFacilities } from '@/data';

import { useUserData } from './UserDataContext';
import { useStoredValue } from './useStoredValue';

type FacilityReference = Pick<Schemas['Facility'], 'id' | 'name'>;

interface FacilitySelection {
  /** Null when none is selected or the selected one is no longer assigned. */
  facility: Schemas['Facility'] | null;
  /** The name of the selected facility, if it is no longer assigned. */
  unassignedFacilityName: string | null;
  selectFacility: (facility: FacilityReference | null) => void;
}

const FacilityContext = createContext<FacilitySelection | null>(null);

export function FacilityProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { user, sync } = useUserData();
  const facilities = useFacilities();
  const [selected, setSelected] = useStoredValue<FacilityReference>(`selectedFacility.${user.id}`);
  const facility = facilities.data?.find(({ id }) => id === selected?.id) ?? null;
  const facilityId = facility?.id ?? null;

  useEffect(() => {
    sync.setActiveFacility(facilityId);
  }, [sync, facilityId]);

  const value = useMemo<FacilitySelection>(
    () => ({
      facility,
      unassignedFacilityName: selected && !facility ? selected.name : null,
      selectFacility: (next) => setSelected(next && { id: next.id, name: next.name }),
    }),
    [facility, selected, setSelected],
  );

  if (selected === undefined || facilities.isPending) return null;
  return <FacilityContext.Provider value={value}>{children}</FacilityContext.Provider>;
}

export function useFacilitySelection(): FacilitySelection {
  const value = useContext(FacilityContext);
  if (value === null) throw new Error('useFacilitySelection requires a FacilityProvider ancestor');
  return value;
}

/** For screens that the navigator mounts only while a facility is selected. */
export function useFacility(): Schemas['Facility'] {
  const { facility } = useFacilitySelection();
  if (facility === null) throw new Error('useFacility requires a selected facility');
  return facility;
}
