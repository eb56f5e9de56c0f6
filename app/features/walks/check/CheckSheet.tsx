import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ButtonRow, Sheet } from '@/components';

import { hasUnansweredItems, markOk, passRemainingItems } from '../checkRules';
import { AttachmentShortcuts } from './AttachmentShortcuts';
import { ChecklistRows } from './Checklist';
import type { CheckProps } from './checkProps';
import { IssueReasons } from './IssueReasons';

export type CheckSheetType = 'issue' | 'checklist';

const CHECKLIST_SUBTITLES = {
  unchecked: 'Answer each item marked *.',
  ok: 'Saved as OK.',
  issue: 'Saved as an issue.',
};

interface CheckSheetProps extends CheckProps {
  type: CheckSheetType;
  /** Undefined when no unchecked unit follows. */
  nextUnitNumber: string | undefined;
  onNext: () => void;
  onClose: () => void;
}

/** Every tap in the sheet is saved at once. It reappears after the camera, a note or a task. */
export function CheckSheet({
  type,
  nextUnitNumber,
  onNext,
  onClose,
  ...checkProps
}: CheckSheetProps): ReactElement {
  const { walk, unit, check, onChange } = checkProps;
  const isFocused = useIsFocused();
  const isIssueSheet = type === 'issue';

  function resolveAndContinue(): void {
    const resolveCheck = isIssueSheet ? markOk : passRemainingItems;
    onChange(resolveCheck(check, walk.checklistItems));
    onNext();
  }

  const footer = (
    <ButtonRow>
      <Button
        label={isIssueSheet ? 'No issue, mark OK' : 'Pass the rest'}
        variant="neutral"
        className="min-h-16"
        isSingleLine
        isDisabled={!isIssueSheet && !hasUnansweredItems(check, walk.checklistItems)}
        onPress={resolveAndContinue}
      />
      <Button
        label={nextUnitNumber === undefined ? 'Done' : `Next: ${nextUnitNumber}`}
        size="large"
        isSingleLine
        isDisabled={check.result === 'unchecked'}
        onPress={onNext}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      isOpen={isFocused}
      title={`${isIssueSheet ? 'Issue saved' : 'Checklist'} for ${unit.number}`}
      subtitle={isIssueSheet ? "What's wrong? Choose any." : CHECKLIST_SUBTITLES[check.result]}
      closeIcon="chevron-down"
      footer={footer}
      onClose={onClose}
    >
      {isIssueSheet ? <IssueReasons {...checkProps} /> : <ChecklistRows {...checkProps} />}
      <AttachmentShortcuts {...checkProps} />
    </Sheet>
  );
}
