import type { ReactElement } from 'react';

import { useSyncStatus } from '@/data';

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
  const isOffline = useSyncStatus((status) => status.isOffline);
  return (
    <RecipientsSheet
      title="Email report"
      subtitle="Who should get it?"
      submitLabel={isOffline ? 'Needs connection' : 'Send report'}
      isSubmitDisabled={isOffline}
      initialText={initialRecipients.join(', ')}
      onSubmit={emailReport}
      onClose={onClose}
    />
  );
}
