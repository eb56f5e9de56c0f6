import { StorageError } from '@/database/StorageError';

import { ApiError } from './ApiError';
import type { Schemas } from './types';

/** `file_missing` arises on the device; the API sends the others. */
export type FailureCode = Schemas['ErrorCode'] | 'file_missing';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

export const ERROR_MESSAGES: Record<FailureCode, string> = {
  invalid_request: "The server couldn't read this. Update the app and try again.",
  unauthenticated: 'Your session has expired. Sign in again.',
  account_inactive: 'Your account is inactive or SSO is not enabled',
  sign_in_failed: "Sign-in didn't finish. Try again.",
  provider_unavailable: "Your organization's sign-in isn't answering. Try again in a few minutes.",
  permission_denied: 'You no longer have permission to do this. Ask your manager.',
  not_found: 'This is no longer available.',
  method_not_allowed: 'This version of the app is out of date. Update it and try again.',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  unavailable: "The server isn't available right now. Try again in a few minutes.",
  internal: 'Something went wrong on the server. Try again in a few minutes.',
  facility_not_assigned: "You're no longer assigned to this facility. Ask your manager.",
  id_conflict: 'The server already has a different copy of this.',
  walk_not_found: "The server doesn't have this walk.",
  walk_completed: 'This walk was already completed.',
  unit_not_found: 'This unit is no longer at this facility.',
  task_not_found: "The server doesn't have this task.",
  task_completed: 'This task was already completed.',
  photo_not_found: "The server doesn't have this photo.",
  photo_limit_reached: 'You can add up to 10 photos. Delete one to add another.',
  invalid_image: "This photo couldn't be read. Take it again.",
  image_too_large: 'This photo is too large. Take it again.',
  checklist_incomplete: 'Answer every required checklist item first.',
  invalid_text: 'The text is empty or too long.',
  due_date_in_past: "The due date can't be in the past.",
  invalid_recipient: "One of the email addresses isn't valid.",
  too_many_recipients: 'You can add up to 10 recipients.',
  recipients_required: 'Add at least one recipient.',
  walk_not_completed: "This walk isn't completed yet.",
  action_pending: 'Your FMS is still working on the last request for this unit.',
  file_missing: 'This photo is no longer on this phone. Discard it and take it again.',
};

export function getCodeMessage(code: FailureCode): string {
  // A newer server can send a code that this version does not know.
  return ERROR_MESSAGES[code] ?? UNKNOWN_ERROR_MESSAGE;
}

/** Returns the text that a user sees for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageError) {
    return "Couldn't save on this phone. Free up some storage and try again.";
  }
  if (!(error instanceof ApiError)) return UNKNOWN_ERROR_MESSAGE;
  if (error.code) return getCodeMessage(error.code);
  return error.failure === 'timeout'
    ? 'The server took too long to answer. Try again.'
    : "Can't reach the server. Check your connection and try again.";
}
