import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { Button, ButtonRow, FooterBar, Icon, showToast, Text } from '@/components';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { useSyncStatus } from '@/data';

import { useEmailReport } from '../useEmailReport';
import { EmailReportSheet } from './EmailReportSheet';

interface ReportActionsProps {
  walkId: string;
  isSynced: boolean;
  /** The saved recipients. Where there are none, "Email now" asks for some. */
  recipients: string[];
}

export function ReportActions({ walkId, isSynced, recipients }: ReportActionsProps): ReactElement {
  const { api } = useUserData();
  const { pdf } = useServices();
  const isDisabled = useSyncStatus((status) => status.isOffline) || !isSynced;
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
      {isDisabled && (
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name="cloud-offline-outline" size={16} color="muted" />
          <Text variant="secondary">Needs connection</Text>
        </View>
      )}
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
