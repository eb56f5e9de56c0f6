import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { announceMessage, ConfirmDialog, FieldError, IconButton } from '@/components';

export function DeletePhotoButton({ onDelete }: { onDelete: () => Promise<void> }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: onDelete,
    onSuccess() {
      setIsConfirming(false);
      announceMessage('Photo deleted');
    },
  });

  return (
    <>
      <IconButton icon="trash-outline" label="Delete photo" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="trash"
        tone="red"
        title="Delete this photo?"
        message="You can't get it back afterwards."
        confirmLabel="Delete"
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
      >
        {deletion.error && <FieldError message={getErrorMessage(deletion.error)} />}
      </ConfirmDialog>
    </>
  );
}
