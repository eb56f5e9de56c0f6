import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Banner, type IconName } from '@/components';
import { statusTones } from '@/theme';

import { describeActionState } from '../actionLabels';

const STATE_ICONS: Record<Schemas['FmsState'], IconName> = {
  pending: 'time-outline',
  applied: 'checkmark-circle-outline',
  rejected: 'close-circle-outline',
};

interface ActionStateBannerProps {
  action: Schemas['DelinquencyAction'];
  unitNumber: string;
  onHide?: () => void;
}

export function ActionStateBanner({
  action,
  unitNumber,
  onHide,
}: ActionStateBannerProps): ReactElement {
  return (
    <Banner
      isAnnounced
      trailingLabel={onHide && 'Hide'}
      onPress={onHide}
      tone={statusTones[action.fmsState]}
      icon={STATE_ICONS[action.fmsState]}
      {...describeActionState(action, unitNumber)}
    />
  );
}
