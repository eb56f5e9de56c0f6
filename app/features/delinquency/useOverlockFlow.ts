import { useRef, useState } from 'react';

import { isConnectionError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import type { Schemas } from '@/api/types';
import { useServices } from '@/context/ServicesContext';

import { useTrackedAction } from './actionHistory';
import { useActionRequests } from './actionRequests';

export interface OverlockAttempt {
  /** Created when the dialog opens, so that confirming again repeats the same request. */
  actionId: string;
  /** As it was when the dialog opened, so that a pull cannot reverse the question. */
  unit: Schemas['Unit'];
  isSending: boolean;
  errorMessage?: string;
  response?: Schemas['DelinquencyAction'];
}

export interface OverlockFlow {
  /** Defined while the confirm dialog is open. */
  openAttempt: OverlockAttempt | undefined;
  /** The current state of the last action that reached the server. */
  result: { action: Schemas['DelinquencyAction']; unitNumber: string } | undefined;
  openDialog(unit: Schemas['Unit']): void;
  confirmDialog(): Promise<void>;
  /** Closes the dialog, or forgets the result. */
  clearAttempt(): void;
}

const UNKNOWN_OUTCOME_MESSAGE =
  "The server didn't answer, so this may not be recorded. It's safe to try again.";

/** Takes one overlock or removal at a time from its confirm dialog to its result. */
export function useOverlockFlow(): OverlockFlow {
  const { crypto } = useServices();
  const { sendOverlock } = useActionRequests();
  const [attempt, setAttempt] = useState<OverlockAttempt>();
  // State would be stale for a second press in the same tick.
  const isSending = useRef(false);
  const action = useTrackedAction(attempt?.actionId, attempt?.response);
  const result =
    attempt && action && !attempt.isSending
      ? { action, unitNumber: attempt.unit.number }
      : undefined;

  async function confirmDialog(): Promise<void> {
    if (!attempt || isSending.current) return;
    const { actionId, unit } = attempt;
    isSending.current = true;
    setAttempt({ actionId, unit, isSending: true });
    try {
      const response = await sendOverlock(unit.id, { id: actionId, overlocked: !unit.overlocked });
      setAttempt({ actionId, unit, isSending: false, response });
    } catch (error) {
      const errorMessage = isConnectionError(error)
        ? UNKNOWN_OUTCOME_MESSAGE
        : getErrorMessage(error);
      setAttempt({ actionId, unit, isSending: false, errorMessage });
    } finally {
      isSending.current = false;
    }
  }

  return {
    openAttempt: result ? undefined : attempt,
    result,
    openDialog: (unit) => setAttempt({ actionId: crypto.createUuid(), unit, isSending: false }),
    confirmDialog,
    clearAttempt() {
      // A request that has been sent cannot be canceled.
      if (!isSending.current) setAttempt(undefined);
    },
  };
}
