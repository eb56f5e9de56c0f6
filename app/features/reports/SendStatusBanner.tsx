import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';

import { EmailReportSheet } from './components/EmailReportSheet';
import { describeSend } from './sendStatus';

interface SendStatusBannerProps {
  send: Schemas['ReportSend'];
  isAnnounced?: boolean;
}

/** Shows the state of a report email. A failed one offers its failed addresses for correction. */
export function SendStatusBanner({ send, isAnnounced }: SendStatusBannerProps): ReactElement {
  const { timezone } = useFacility();
  const { clock } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const action = send.state === 'failed' && {
    trailingLabel: 'Send again',
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      <Banner
        {...describeSend(send, timezone, clock.now())}
        {...action}
        isAnnounced={isAnnounced}
      />
      {isSheetOpen && (
        <EmailReportSheet
          walkId={send.walkId}
          initialRecipients={send.failedRecipients}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
