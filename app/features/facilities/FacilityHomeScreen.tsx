import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, Header, IconButton, Screen, ScreenScroll } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useCurrentTime } from '@/context/useCurrentTime';
import { useUserData } from '@/context/UserDataContext';
import { useFacilityDownload, useOpenWalk, useSyncStatus, useUnits } from '@/data';
import { SyncBanner } from '@/features/syncStatus/SyncBanner';
import { WalkCard } from '@/features/walks/WalkCard';
import { statusTones } from '@/theme';
import { formatTimestamp } from '@/utils/dates';

import { FirstDownloadState } from './FirstDownloadState';
import { HomeTiles } from './components/HomeTiles';
import { OccupancyCard } from './components/OccupancyCard';
import { formatStaleFmsWarning } from './facilityLabels';

export function FacilityHomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { sync } = useUserData();
  const facility = useFacility();
  const now = useCurrentTime();
  const units = useUnits(facility.id).data;
  const download = useFacilityDownload(facility.id).data;
  const pulledAt = download?.pulledAt ?? null;
  const isDownloading = useSyncStatus(
    (status) => pulledAt === null && status.isPulling && !status.isOffline,
  );
  const isDownloaded = pulledAt !== null && units !== undefined;
  const hasOpenWalk = Boolean(useOpenWalk(facility.id).data);
  const canResumeWalk = hasOpenWalk && Boolean(units?.length);
  const staleWarning = formatStaleFmsWarning(facility, now);

  function formatDownloadState(): string {
    if (pulledAt)
      return `Ready offline · updated ${formatTimestamp(pulledAt, facility.timezone, now)}`;
    return isDownloading ? 'Downloading for offline use…' : 'Not downloaded yet';
  }

  return (
    <Screen>
      <Header
        title={facility.name}
        subtitle={download && formatDownloadState()}
        titleAction={{
          label: 'switch facility',
          onPress: () => navigation.navigate('FacilityPicker'),
        }}
        actions={
          <IconButton
            icon="search-outline"
            label="Search units"
            onPress={() =>
              navigation.navigate('FacilityTabs', {
                screen: 'Units',
                params: { isSearchFocused: true },
              })
            }
          />
        }
      />
      <ScreenScroll onRefresh={() => sync.refresh()}>
        {isDownloaded && <SyncBanner />}
        {(isDownloaded || canResumeWalk) && <WalkCard />}
        {isDownloaded ? (
          <>
            {staleWarning !== null && (
              <Banner tone={statusTones.stale} icon="time-outline" message={staleWarning} />
            )}
            <OccupancyCard units={units} canDelinquency={facility.permissions.canDelinquency} />
            <HomeTiles now={now} />
          </>
        ) : (
          <FirstDownloadState facilityName={facility.name} isCacheLoading={!download || !units} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
