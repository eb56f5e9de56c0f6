import type { ReactElement } from 'react';

import { useUnavailableReason } from '@/features/syncStatus/useUnavailableReason';

import { useEmailReport } from '../useEmailReport';
import { RecipientsSheet } from './RecipientsSheet';

interface EmailReportSheetProps {
  walkId: string;
  initialRecipients?: string[];
  onClose: () => void;
}

export function EmailReportSheet({
  walkId,
  initialRecipients = [],
  onClose,
}: EmailReportSheetProps): ReactElement {
  const emailReport = useEmailReport(walkId);
  const unavailableReason = useUnavailableReason();
  return (
    <RecipientsSheet
      title="Email report"
      subtitle="Who should get it?"
      submitLabel={unavailableReason ?? 'Send report'}
      isSubmitDisabled={unavailableReason !== null}
      initialText={initialRecipients.join(', ')}
      onSubmit={emailReport}
      onClose={onClose}
    />
  );
}
