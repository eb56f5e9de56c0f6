import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ChoiceTile, type IconName } from '@/components';
import { ISSUE_REASON_LABELS } from '@/features/units/unitLabels';

import { toggleIssueReason } from '../checkRules';
import { getIssueReasonOptions } from '../issues';
import type { CheckProps } from './checkProps';

const REASON_ICONS: Record<Schemas['IssueReason'], IconName> = {
  paidStillOverlocked: 'cash-outline',
  overlockMissing: 'shield-outline',
  unexpectedOverlock: 'lock-closed-outline',
  noLock: 'lock-open-outline',
  unexpectedLock: 'key-outline',
  doorOrLatch: 'hammer-outline',
  leak: 'water-outline',
  pests: 'bug-outline',
  trash: 'trash-outline',
  other: 'ellipsis-horizontal',
};

export function IssueReasons({ unit, check, onChange }: CheckProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {getIssueReasonOptions(unit, check.issueReasons).map((reason) => (
        <ChoiceTile
          key={reason}
          title={ISSUE_REASON_LABELS[reason]}
          icon={REASON_ICONS[reason]}
          isChecked={check.issueReasons.includes(reason)}
          onPress={() => onChange(toggleIssueReason(check, reason))}
        />
      ))}
    </View>
  );
}
