import { type ReactElement, useRef, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import type { Schemas } from '@/api/types';
import {
  announceMessage,
  Button,
  ButtonRow,
  ConfirmDialog,
  FooterBar,
  showToast,
} from '@/components';
import { useServices } from '@/context/ServicesContext';
import { useEnqueue, useFailedItemCount } from '@/data';
import { useIsImporting } from '@/features/photos/usePhotoImport';

import { getCompletionPrompt } from './completionPrompt';

interface CompletionFooterProps {
  walk: Schemas['Walk'];
  uncheckedCount: number;
  draftCount: number;
  onKeepWalking: () => void;
  onCompleting: () => void;
  onCompleted: () => void;
}

export function CompletionFooter(props: CompletionFooterProps): ReactElement {
  const { walk, uncheckedCount, draftCount, onKeepWalking, onCompleting, onCompleted } = props;
  const { haptics } = useServices();
  const enqueue = useEnqueue();
  const failedCount = useFailedItemCount(walk.id).data ?? 0;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isCompleting = useRef(false);
  // A photo that is still converting would be queued after `walk.complete`, and rejected.
  const isImporting = useIsImporting();
  const prompt = getCompletionPrompt({ uncheckedCount, failedCount, draftCount });
  const hasWarning = uncheckedCount + failedCount + draftCount > 0;

  async function completeWalk(): Promise<void> {
    if (isCompleting.current) return;
    isCompleting.current = true;
    setIsDialogOpen(false);
    onCompleting();
    try {
      await enqueue(walk.facilityId, [{ kind: 'walk.complete', payload: { walkId: walk.id } }]);
    } catch (error) {
      isCompleting.current = false;
      return showToast(`The walk is still open. ${getErrorMessage(error)}`, 'error');
    }
    haptics.play('success');
    announceMessage('Walk completed');
    onCompleted();
  }

  return (
    <>
      <FooterBar>
        <ButtonRow>
          <Button label="Keep walking" variant="neutral" onPress={onKeepWalking} />
          <Button
            label="Complete walk"
            isLoading={isImporting}
            onPress={() => setIsDialogOpen(true)}
          />
        </ButtonRow>
      </FooterBar>
      <ConfirmDialog
        {...prompt}
        isOpen={isDialogOpen}
        icon={hasWarning ? 'warning-outline' : 'checkmark-done'}
        tone={hasWarning ? 'amber' : 'emerald'}
        confirmLabel="Complete"
        onConfirm={completeWalk}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
