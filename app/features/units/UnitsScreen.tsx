import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Header, Screen, ScreenScroll, SearchField, TwoPane, useIsTwoPane } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useOpenWalk } from '@/data';
import type { FacilityTabParams } from '@/navigation/routes';
import { formatCount } from '@/utils/plural';

import { UnitDetail } from './detail/UnitDetail';
import { UnitDirectory } from './list/UnitDirectory';
import { NoUnitSelected } from './NoUnitSelected';
import { NO_FILTERS } from './unitFilters';
import { ALL_UNITS } from './unitSequence';
import { UnitsUnavailable } from './UnitsUnavailable';
import { useFacilityUnits } from './useFacilityUnits';

export function UnitsScreen(): ReactElement {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<FacilityTabParams, 'Units'>>();
  const facility = useFacility();
  const facilityUnits = useFacilityUnits();
  const hasOpenWalk = Boolean(useOpenWalk(facility.id).data);
  const isTwoPane = useIsTwoPane();
  const searchField = useRef<TextInput>(null);
  const [chosenFilters, setFilters] = useState(NO_FILTERS);
  const [selectedUnitId, setSelectedUnitId] = useState<string>();

  // A filter whose chip has disappeared no longer applies.
  const { canDelinquency } = facility.permissions;
  const filters = useMemo(
    () => ({
      ...chosenFilters,
      isUnchecked: chosenFilters.isUnchecked && hasOpenWalk,
      isDelinquent: chosenFilters.isDelinquent && canDelinquency,
    }),
    [chosenFilters, hasOpenWalk, canDelinquency],
  );
  const sequence = useMemo(() => ({ ...ALL_UNITS, filters }), [filters]);

  useEffect(() => {
    if (params?.isSearchFocused) searchField.current?.focus();
  }, [params]);

  const openUnit = useCallback(
    (unitId: string) => navigation.navigate('UnitDetail', { unitId, sequence }),
    [navigation, sequence],
  );

  const unitCountLabel = facilityUnits && formatCount(facilityUnits.units.length, 'unit');
  const list = (
    <Screen>
      <Header title="Units" subtitle={[facility.name, unitCountLabel].filter(Boolean).join(' · ')}>
        <SearchField
          ref={searchField}
          label="Search units"
          value={filters.query}
          onChangeText={(query) => setFilters({ ...filters, query })}
        />
      </Header>
      {facilityUnits ? (
        <UnitDirectory
          {...facilityUnits}
          filters={filters}
          selectedUnitId={isTwoPane ? selectedUnitId : undefined}
          onChangeFilters={setFilters}
          onSelectUnit={isTwoPane ? setSelectedUnitId : openUnit}
        />
      ) : (
        <ScreenScroll>
          <UnitsUnavailable />
        </ScreenScroll>
      )}
    </Screen>
  );
  const detail = selectedUnitId ? (
    <UnitDetail unitId={selectedUnitId} sequence={sequence} onSelectUnit={setSelectedUnitId} />
  ) : (
    <NoUnitSelected />
  );
  return <TwoPane primary={list} secondary={detail} />;
}
