import type { ReactElement } from 'react';

import { ContentColumn, Header, Screen } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { FallbackScreen } from '@/features/units/FallbackScreen';
import { IncompleteDownloadBanner } from '@/features/units/IncompleteDownloadBanner';
import { useFacilityUnits } from '@/features/units/useFacilityUnits';
import { formatTimestamp } from '@/utils/dates';

import { ActionStateBanner } from './components/ActionStateBanner';
import { OverlockDialog } from './components/OverlockDialog';
import { OverlockList } from './components/OverlockList';
import { useOverlockFlow } from './useOverlockFlow';

export function OverlocksScreen(): ReactElement {
  const { fmsSyncedAt, timezone } = useFacility();
  const { clock } = useServices();
  const facilityUnits = useFacilityUnits();
  const flow = useOverlockFlow();
  if (!facilityUnits) return <FallbackScreen title="Overlocks" />;

  const subtitle = `From your FMS at ${formatTimestamp(fmsSyncedAt, timezone, clock.now())}`;
  return (
    <Screen>
      <Header title="Overlocks" subtitle={subtitle} hasBackButton />
      <IncompleteDownloadBanner />
      {flow.result && (
        <ContentColumn className="pb-1">
          <ActionStateBanner {...flow.result} onHide={flow.clearAttempt} />
        </ContentColumn>
      )}
      <OverlockList {...facilityUnits} onChangeOverlock={flow.openDialog} />
      <OverlockDialog flow={flow} />
    </Screen>
  );
}
