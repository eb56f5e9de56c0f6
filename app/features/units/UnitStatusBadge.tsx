import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components';
import { statusTones } from '@/theme';

import { UNIT_STATUS_LABELS } from './unitLabels';

export function UnitStatusBadge({ status }: { status: Schemas['UnitStatus'] }): ReactElement {
  return <Badge label={UNIT_STATUS_LABELS[status]} tone={statusTones[status]} />;
}
