import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { Button, ButtonRow, FooterBar, showToast } from '@/components';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import type { SyncState } from '@/data';
import { UnavailableHint } from '@/features/syncStatus/UnavailableHint';
import { useUnavailableReason } from '@/features/syncStatus/useUnavailableReason';

import { useEmailReport } from '../useEmailReport';
import { EmailReportSheet } from './EmailReportSheet';

const UNSYNCED_REASONS: Record<SyncState, string | null> = {
  synced: null,
  pending: 'Needs connection',
  failed: 'Walk not sent yet',
};

interface ReportActionsProps {
  walkId: string;
  syncState: SyncState;
  /** The saved recipients. Where there are none, "Email now" asks for some. */
  recipients: string[];
}

export function ReportActions({ walkId, syncState, recipients }: ReportActionsProps): ReactElement {
  const { api } = useUserData();
  const { pdf } = useServices();
  const unavailableReason = useUnavailableReason() ?? UNSYNCED_REASONS[syncState];
  const isDisabled = unavailableReason !== null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const email = useMutation({
    mutationFn: useEmailReport(walkId),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const download = useMutation({
    mutationFn: async () => {
      const { html, fileName } = await api.request('get', '/walks/{walkId}/report/print', {
        path: { walkId },
      });
      await pdf.sharePdf(html, fileName);
    },
    onError: (error) => showToast(`The PDF wasn't created. ${getErrorMessage(error)}`, 'error'),
  });

  return (
    <FooterBar>
      {isDisabled && <UnavailableHint reason={unavailableReason} />}
      <ButtonRow>
        <Button
          label="Email now"
          icon="mail-outline"
          variant="neutral"
          isDisabled={isDisabled}
          isLoading={email.isPending}
          onPress={() => (recipients.length > 0 ? email.mutate(recipients) : setIsSheetOpen(true))}
        />
        <Button
          label="Download PDF"
          icon="download-outline"
          isDisabled={isDisabled}
          isLoading={download.isPending}
          onPress={() => download.mutate()}
        />
      </ButtonRow>
      {isSheetOpen && <EmailReportSheet walkId={walkId} onClose={() => setIsSheetOpen(false)} />}
    </FooterBar>
  );
}
