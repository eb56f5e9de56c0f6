import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { Banner, ConfirmDialog, showToast } from '@/components';

export function RestoredDraftBanner({
  onDiscard,
}: {
  onDiscard: () => Promise<void>;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft(): void {
    setIsConfirming(false);
    onDiscard().catch((error: unknown) => showToast(getErrorMessage(error), 'error'));
  }

  return (
    <>
      <Banner
        tone="blue"
        icon="create-outline"
        message="Your draft is back."
        trailingLabel="Start over"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="trash"
        tone="red"
        title="Discard this draft?"
        message="Its text and photos will be deleted."
        confirmLabel="Discard"
        onConfirm={discardDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
