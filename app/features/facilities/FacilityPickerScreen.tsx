import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import {
  Banner,
  EmptyState,
  Header,
  IconButton,
  Screen,
  ScreenList,
  SearchField,
} from '@/components';
import { useFacilitySelection } from '@/context/FacilityContext';
import { useCurrentTime } from '@/context/useCurrentTime';
import { useUserData } from '@/context/UserDataContext';
import { useFacilities } from '@/data';
import { SyncBanner } from '@/features/syncStatus/SyncBanner';
import type { RootScreenProps } from '@/navigation/routes';
import { matchesSearch } from '@/utils/search';

import { FacilityCard } from './components/FacilityCard';
import { NoFacilitiesState } from './components/NoFacilitiesState';

export function FacilityPickerScreen({
  navigation,
}: RootScreenProps<'FacilityPicker'>): ReactElement {
  const { user, sync } = useUserData();
  const {
    facility: currentFacility,
    unassignedFacilityName,
    selectFacility,
  } = useFacilitySelection();
  const facilities = useFacilities().data ?? [];
  const now = useCurrentTime();
  const [query, setQuery] = useState('');
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    if (isLoading) void sync.refreshFacilities().then(() => setIsLoading(false));
  }, [sync, isLoading]);

  function openFacility(facility: Schemas['Facility']): void {
    if (facility.id === currentFacility?.id) navigation.goBack();
    else selectFacility(facility);
  }

  return (
    <Screen>
      <Header
        title="Your facilities"
        subtitle={user.orgName}
        hasBackButton={currentFacility !== null}
        actions={
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('AccountSettings')}
          />
        }
      />
      <ScreenList
        hasGap
        data={facilities.filter((facility) => matchesSearch(facility.name, query))}
        keyExtractor={(facility) => facility.id}
        renderItem={({ item }) => (
          <FacilityCard facility={item} now={now} onPress={() => openFacility(item)} />
        )}
        onRefresh={() => sync.refreshFacilities()}
        ListHeaderComponent={
          <View className="gap-3">
            {unassignedFacilityName !== null && (
              <Banner
                tone="amber"
                icon="lock-closed-outline"
                title={`You no longer have access to ${unassignedFacilityName}`}
                message="Ask your administrator. Unsent changes stay on this phone."
                isAnnounced
              />
            )}
            {(facilities.length > 0 || unassignedFacilityName !== null) && <SyncBanner />}
            {facilities.length > 0 && (
              <SearchField label="Search facilities" value={query} onChangeText={setQuery} />
            )}
          </View>
        }
        ListEmptyComponent={
          facilities.length === 0 ? (
            <NoFacilitiesState isLoading={isLoading} onRetry={() => setIsLoading(true)} />
          ) : (
            <EmptyState
              icon="search-outline"
              title="No matching facilities"
              message="Check the spelling, or try part of the name."
            />
          )
        }
      />
    </Screen>
  );
}
