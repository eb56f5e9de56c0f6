import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Banner, Header, Screen, ScreenScroll } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { useReportSetting } from '@/data';
import { QueryFallback } from '@/features/history/QueryFallback';
import { RowList } from '@/features/history/RowList';
import { WalkSyncBanner } from '@/features/history/WalkSyncBanner';
import { WalkUnitSheet } from '@/features/history/WalkUnitSheet';
import type { RootScreenProps } from '@/navigation/routes';
import { statusTones } from '@/theme';
import { formatFullDate, getCalendarDate } from '@/utils/dates';

import { ReportActions } from './components/ReportActions';
import { ReportHeaderCard } from './components/ReportHeaderCard';
import { buildReportRows } from './components/reportRows';
import { SendStatusBanner } from './SendStatusBanner';
import { useReport } from './useReport';

export function ReportScreen({ route }: RootScreenProps<'Report'>): ReactElement {
  const { id: facilityId, name, timezone } = useFacility();
  const { clock } = useServices();
  const { sync } = useUserData();
  const [selectedUnitId, setSelectedUnitId] = useState<string>();
  const { report, syncState, query } = useReport(route.params.walkId);
  const recipients = useReportSetting(facilityId).data?.recipients ?? [];
  const isSynced = syncState === 'synced';

  if (!report) {
    return (
      <Screen>
        <Header title="Report" subtitle={name} hasBackButton />
        <ScreenScroll>
          <QueryFallback query={query} subject="this report" />
        </ScreenScroll>
      </Screen>
    );
  }

  return (
    <Screen>
      <Header
        title="Report"
        subtitle={`${name} · ${formatFullDate(report.walk.startedAt, timezone)}`}
        hasBackButton
      />
      <RowList
        rows={buildReportRows(report, getCalendarDate(clock.now(), timezone), setSelectedUnitId)}
        onRefresh={() => (isSynced ? query.refetch() : sync.refresh())}
        ListHeaderComponent={
          <View className="gap-3">
            <WalkSyncBanner syncState={syncState} />
            {report.latestSend && <SendStatusBanner send={report.latestSend} isAnnounced />}
            <ReportHeaderCard report={report} />
            {report.counts.issueCount === 0 && (
              <Banner
                tone={statusTones.ok}
                icon="checkmark-done"
                message="No issues were found on this walk."
              />
            )}
          </View>
        }
      />
      <ReportActions
        walkId={report.walk.id}
        syncState={syncState ?? 'pending'}
        recipients={recipients}
      />
      <WalkUnitSheet
        completedWalk={report}
        unitId={selectedUnitId}
        onClose={() => setSelectedUnitId(undefined)}
      />
    </Screen>
  );
}
