import { useRef, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { useDraft } from '@/data';

export interface DraftForm<Values> {
  values: Values;
  isSubmitting: boolean;
  /** Why the last draft write or submission failed. */
  errorMessage: string | null;
  updateValues(changes: Partial<Values>): void;
  /** Calls `save` unless a submission is in progress or has succeeded. */
  submitForm(save: () => Promise<void>): void;
}

/** Holds a form's values and writes each change to the draft at `draftKey`. */
export function useDraftForm<Values>(
  draftKey: string,
  getInitialValues: () => Values,
): DraftForm<Values> {
  const { saveDraft } = useDraft<Values>(draftKey);
  const [values, setValues] = useState(getInitialValues);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State would be stale for a second event in the same tick.
  const latest = useRef({ values, isSubmitting });

  function reportError(error: unknown): void {
    setErrorMessage(getErrorMessage(error));
  }

  function setSubmitting(value: boolean): void {
    latest.current.isSubmitting = value;
    setIsSubmitting(value);
  }

  function storeValues(): Promise<void> {
    return saveDraft(latest.current.values);
  }

  function updateValues(changes: Partial<Values>): void {
    latest.current.values = { ...latest.current.values, ...changes };
    setValues(latest.current.values);
    // A keyboard can commit text as the form closes, which would recreate the deleted draft.
    if (!latest.current.isSubmitting) storeValues().then(() => setErrorMessage(null), reportError);
  }

  function submitForm(save: () => Promise<void>): void {
    if (latest.current.isSubmitting) return;
    const submittedValues = latest.current.values;
    setSubmitting(true);
    setErrorMessage(null);
    save().catch((error: unknown) => {
      setSubmitting(false);
      reportError(error);
      if (latest.current.values !== submittedValues) storeValues().catch(reportError);
    });
  }

  return { values, isSubmitting, errorMessage, updateValues, submitForm };
}
