import type { ReactElement } from 'react';

import { Banner, SectionTitle, Skeleton } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useFacilityDownload, useReportSetting, useSyncStatus } from '@/data';

import { ReportSettingCard } from './components/ReportSettingCard';

export function ReportSettingsSection(): ReactElement {
  const facility = useFacility();
  const setting = useReportSetting(facility.id).data;
  // Before the first download an edit would replace recipients that the user has not seen.
  const isDownloaded = useFacilityDownload(facility.id).data?.isReadyOffline;
  const isOffline = useSyncStatus((status) => status.isOffline);
  const fallback = isOffline ? (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      message="Connect to load the report settings."
    />
  ) : (
    <Skeleton rowCount={1} />
  );
  return (
    <>
      <SectionTitle title={`Reports for ${facility.name}`} />
      {setting && isDownloaded ? <ReportSettingCard setting={setting} /> : fallback}
    </>
  );
}
