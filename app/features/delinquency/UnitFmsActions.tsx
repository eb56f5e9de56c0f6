import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Button, ButtonRow } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { UnavailableHint } from '@/features/syncStatus/UnavailableHint';
import { useUnavailableReason } from '@/features/syncStatus/useUnavailableReason';

import { useTrackedAction, useUnconfirmedOverlocks } from './actionHistory';
import { ActionStateBanner } from './components/ActionStateBanner';
import { FollowUpSheet } from './components/FollowUpSheet';
import { OverlockDialog } from './components/OverlockDialog';
import { useOverlockFlow } from './useOverlockFlow';

/** The overlock and follow-up buttons of Unit detail, which remounts them for each unit. */
export function UnitFmsActions({ unit }: { unit: Schemas['Unit'] }): ReactElement | null {
  const { canOverlock, canDelinquency } = useFacility().permissions;
  const unavailableReason = useUnavailableReason();
  const overlockFlow = useOverlockFlow();
  const unconfirmedOverlock = useUnconfirmedOverlocks().get(unit.id);
  const [isFollowUpOpen, setIsFollowUpOpen] = useState(false);
  const [followUpResponse, setFollowUpResponse] = useState<Schemas['DelinquencyAction']>();
  const followUp = useTrackedAction(followUpResponse?.id, followUpResponse);

  const canFollowUp = canDelinquency && (unit.status === 'occupied' || unit.delinquent === true);
  if (!canOverlock && !canFollowUp && !followUp) return null;

  function openOverlockDialog(): void {
    setFollowUpResponse(undefined);
    overlockFlow.openDialog(unit);
  }

  function openFollowUpSheet(): void {
    overlockFlow.clearAttempt();
    setFollowUpResponse(undefined);
    setIsFollowUpOpen(true);
  }

  const overlock = overlockFlow.result?.action ?? unconfirmedOverlock;
  const isUnavailable = unavailableReason !== null;
  return (
    <>
      {overlock && !overlockFlow.openAttempt && (
        <ActionStateBanner action={overlock} unitNumber={unit.number} />
      )}
      {followUp && <ActionStateBanner action={followUp} unitNumber={unit.number} />}
      <ButtonRow>
        {canOverlock && (
          <Button
            variant="neutral"
            icon={unit.overlocked ? 'lock-open-outline' : 'lock-closed-outline'}
            label={unit.overlocked ? 'Remove' : 'Overlock'}
            accessibilityLabel={unit.overlocked ? 'Remove overlock' : 'Overlock'}
            accessibilityHint={unavailableReason ?? undefined}
            isDisabled={isUnavailable || overlock?.fmsState === 'pending'}
            onPress={openOverlockDialog}
          />
        )}
        {canFollowUp && (
          <Button
            variant="neutral"
            icon="call-outline"
            label="Follow up"
            accessibilityHint={unavailableReason ?? undefined}
            isDisabled={isUnavailable}
            onPress={openFollowUpSheet}
          />
        )}
      </ButtonRow>
      {isUnavailable && <UnavailableHint reason={unavailableReason} />}
      <OverlockDialog flow={overlockFlow} />
      {isFollowUpOpen && (
        <FollowUpSheet
          unit={unit}
          onSent={setFollowUpResponse}
          onClose={() => setIsFollowUpOpen(false)}
        />
      )}
    </>
  );
}
