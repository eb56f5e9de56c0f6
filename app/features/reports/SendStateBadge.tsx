import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components';
import { statusTones } from '@/theme';

const SEND_STATE_LABELS: Record<Schemas['ReportSendState'], string> = {
  queued: 'Email queued',
  sent: 'Report sent',
  failed: 'Email failed',
};

export function SendStateBadge({ state }: { state: Schemas['ReportSendState'] }): ReactElement {
  return <Badge label={SEND_STATE_LABELS[state]} tone={statusTones[state]} icon="mail-outline" />;
}
