import type { Schemas } from '@/api/types';

import { isOverlockAction } from './overlockRules';

export const ACTION_TYPE_LABELS: Record<Schemas['DelinquencyActionType'], string> = {
  call: 'Call',
  letter: 'Letter',
  visit: 'Visit',
  overlock: 'Overlock',
  removeOverlock: 'Overlock removal',
};

export const FMS_STATE_LABELS: Record<Schemas['FmsState'], string> = {
  pending: 'Waiting for FMS',
  applied: 'Confirmed',
  rejected: 'Rejected',
};

const APPLIED_MESSAGES: Partial<Record<Schemas['DelinquencyActionType'], string>> = {
  overlock: 'Make sure the lock is on the door.',
  removeOverlock: 'Make sure the lock is off the door.',
};

/** `fmsMessage` is absent without the delinquency permission. */
export function getRejectionMessage({ fmsMessage }: Schemas['DelinquencyAction']): string {
  return fmsMessage || "Your FMS didn't accept it. Try again or ask your manager.";
}

export function describeActionState(
  action: Schemas['DelinquencyAction'],
  unitNumber: string,
): { title: string; message: string } {
  const subject = isOverlockAction(action) ? ACTION_TYPE_LABELS[action.type] : 'Follow-up';
  switch (action.fmsState) {
    case 'applied':
      return {
        title: `${subject} confirmed for ${unitNumber}.`,
        message: APPLIED_MESSAGES[action.type] ?? "It's on the tenant's record in your FMS.",
      };
    case 'rejected':
      return {
        title: `${subject} rejected for ${unitNumber}.`,
        message: getRejectionMessage(action),
      };
    case 'pending':
      return {
        title: `${subject} sent for ${unitNumber}.`,
        message: 'Waiting for your FMS to confirm it.',
      };
  }
}
