import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { ConfirmDialog, FieldError } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useGroups } from '@/data';
import { UnavailableHint } from '@/features/syncStatus/UnavailableHint';
import { useUnavailableReason } from '@/features/syncStatus/useUnavailableReason';
import { formatDaysLate, formatUnitLocation } from '@/features/units/unitLabels';

import type { OverlockFlow } from '../useOverlockFlow';

function formatPaymentState({ status, delinquent, daysPastDue }: Schemas['Unit']): string | null {
  if (delinquent) return formatDaysLate(daysPastDue);
  return delinquent === false && status === 'occupied' ? 'Paid up' : null;
}

export function OverlockDialog({ flow }: { flow: OverlockFlow }): ReactElement | null {
  const groups = useGroups(useFacility().id).data;
  const unavailableReason = useUnavailableReason();
  if (!flow.openAttempt) return null;

  const { unit, isSending, errorMessage } = flow.openAttempt;
  const groupName = groups?.find(({ id }) => id === unit.groupId)?.name;
  const facts = [formatUnitLocation(groupName, unit.size), formatPaymentState(unit)];
  const question = unit.overlocked
    ? ({
        icon: 'lock-open',
        tone: 'blue',
        title: `Remove overlock from ${unit.number}?`,
        confirmLabel: 'Remove',
      } as const)
    : ({
        icon: 'lock-closed',
        tone: 'red',
        title: `Overlock unit ${unit.number}?`,
        confirmLabel: 'Overlock',
      } as const);

  return (
    <ConfirmDialog
      isOpen
      {...question}
      message={`${facts.filter(Boolean).join(' · ')}.\nCheck the number on the door first.`}
      isLoading={isSending}
      isConfirmDisabled={unavailableReason !== null}
      onConfirm={flow.confirmDialog}
      onCancel={flow.clearAttempt}
    >
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {unavailableReason !== null && <UnavailableHint reason={unavailableReason} />}
    </ConfirmDialog>
  );
}
