import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { Button, ConfirmDialog, Sheet, TextField } from '@/components';

import { MAX_RECIPIENT_COUNT, mergeRecipients } from '../recipients';

interface RecipientsSheetProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  initialText?: string;
  existingRecipients?: readonly string[];
  /** Receives `existingRecipients` and the new addresses. A rejection is shown in the sheet. */
  onSubmit: (recipients: string[]) => Promise<void>;
  onClose: () => void;
}

/** Open while mounted. */
export function RecipientsSheet({
  submitLabel,
  isSubmitDisabled,
  initialText = '',
  existingRecipients = [],
  onSubmit,
  onClose,
  ...heading
}: RecipientsSheetProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasEdits = text.trim() !== '' && text !== initialText;

  async function submitRecipients(): Promise<void> {
    const result = mergeRecipients(existingRecipients, text);
    if ('error' in result) return setError(result.error);
    setIsSubmitting(true);
    try {
      await onSubmit(result.recipients);
      onClose();
    } catch (failure) {
      setError(getErrorMessage(failure));
      setIsSubmitting(false);
    }
  }

  return (
    <Sheet
      {...heading}
      isOpen
      isDismissible={!hasEdits}
      onClose={hasEdits ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <Button
          label={submitLabel}
          isDisabled={isSubmitDisabled}
          isLoading={isSubmitting}
          onPress={() => void submitRecipients()}
        />
      }
    >
      <TextField
        label="Email addresses"
        hint={`Type or paste up to ${MAX_RECIPIENT_COUNT - existingRecipients.length}, separated by commas or new lines.`}
        placeholder="name@example.com"
        error={error}
        defaultValue={initialText}
        onChangeText={(value) => {
          setText(value);
          setError(undefined);
        }}
        multiline
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
      />
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        icon="trash-outline"
        tone="red"
        title="Discard these addresses?"
        message="What you typed here won't be kept."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
