import type { ReactElement } from 'react';

import { announceMessage, Button, FooterBar, Header, Screen, ScreenScroll } from '@/components';
import { useUserData } from '@/context/UserDataContext';
import { useRefresh, useSyncStatus } from '@/data';
import type { RootScreenProps } from '@/navigation/routes';

import { FailureSection } from './components/FailureSection';
import { OfflineFacilitiesSection } from './components/OfflineFacilitiesSection';
import { PendingSection } from './components/PendingSection';
import { getSyncSummary, SyncSummaryCard } from './components/SyncSummaryCard';
import { useFacilityTimestamp } from './useFacilityTimestamp';
import { useOutboxOverview } from './useOutboxOverview';

export function SyncStatusScreen({ navigation }: RootScreenProps<'SyncStatus'>): ReactElement {
  const { store } = useUserData();
  const overview = useOutboxOverview().data;
  const isSessionExpired = useSyncStatus((status) => status.isSessionExpired);
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const formatFacilityTimestamp = useFacilityTimestamp();
  const lastSyncTime = lastSyncedAt && formatFacilityTimestamp(lastSyncedAt);
  const { isRefreshing, refresh } = useRefresh();

  async function syncNow(): Promise<void> {
    await refresh();
    announceMessage(getSyncSummary(store.getState()).title);
  }

  return (
    <Screen>
      <Header
        title="Sync status"
        subtitle={lastSyncTime ? `Last synced ${lastSyncTime}` : undefined}
        hasBackButton
      />
      <ScreenScroll onRefresh={syncNow}>
        <SyncSummaryCard />
        {overview && (
          <>
            <FailureSection {...overview} />
            <PendingSection {...overview} />
            <OfflineFacilitiesSection />
          </>
        )}
      </ScreenScroll>
      <FooterBar>
        {isSessionExpired ? (
          <Button
            label="Sign in again"
            icon="log-in-outline"
            onPress={() => navigation.navigate('SessionExpired')}
          />
        ) : (
          <Button
            label="Sync now"
            icon="sync-outline"
            variant="neutral"
            isLoading={isRefreshing}
            onPress={() => void syncNow()}
          />
        )}
      </FooterBar>
    </Screen>
  );
}
