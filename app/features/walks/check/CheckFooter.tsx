import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { FooterBar, useIsLargeText } from '@/components';
import { CHECK_RESULT_LABELS } from '@/features/units/unitLabels';

import { OK_BUTTON_LABELS } from '../walkLabels';
import { ActionButton } from './ActionButton';

interface CheckFooterProps {
  walkType: Schemas['WalkType'];
  result: Schemas['CheckResult'];
  /** What `onNext` does, as user text; undefined disables it. */
  nextStep: string | undefined;
  onMarkOk: () => void;
  onMarkIssue: () => void;
  onNext: () => void;
}

export function CheckFooter(props: CheckFooterProps): ReactElement {
  const { walkType, result, nextStep, onMarkOk, onMarkIssue, onNext } = props;
  const isLargeText = useIsLargeText();
  const resultLabel = CHECK_RESULT_LABELS[result] + (isLargeText ? '' : ' saved');
  return (
    <FooterBar>
      <View className="flex-row gap-2.5">
        {result !== 'issue' && (
          <ActionButton label="Issue" variant="dangerTint" onPress={onMarkIssue} />
        )}
        {result === 'unchecked' ? (
          <ActionButton
            isMain
            label={OK_BUTTON_LABELS[walkType]}
            icon="checkmark"
            variant="success"
            onPress={onMarkOk}
          />
        ) : (
          <ActionButton
            isMain
            label={[resultLabel, nextStep].filter(Boolean).join(' · ')}
            isDisabled={nextStep === undefined}
            onPress={onNext}
          />
        )}
      </View>
    </FooterBar>
  );
}
