import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { announceMessage } from '@/components';
import { useServices } from '@/context/ServicesContext';
import type { UnitNavigationProps } from '@/features/units/UnitDetailLayout';

import { CheckFooter } from './check/CheckFooter';
import { CheckSheet } from './check/CheckSheet';
import { useCheckEditor, useCurrentCheck } from './check/useCheckEditor';
import { WalkUnitDetail } from './check/WalkUnitDetail';
import { type CheckValues, markIssue, markOk } from './checkRules';
import { formatUnitResult } from './walkLabels';

interface WalkUnitEditorProps extends UnitNavigationProps {
  walk: Schemas['Walk'];
  nextUncheckedUnit: Schemas['Unit'] | undefined;
}

/** Unit detail with its own OK and Issue buttons, for use outside the runner. */
export function WalkUnitEditor({
  walk,
  nextUncheckedUnit,
  ...navigationProps
}: WalkUnitEditorProps): ReactElement {
  const { unit, hasBackButton, onSelectUnit } = navigationProps;
  const navigation = useNavigation();
  const { haptics } = useServices();
  const editor = useCheckEditor(walk);
  const check = useCurrentCheck(editor, unit.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function changeCheck(changedCheck: CheckValues): Promise<void> {
    if (changedCheck.result !== check.result) {
      haptics.play(changedCheck.result === 'issue' ? 'warning' : 'light');
      announceMessage(formatUnitResult(unit, changedCheck.result));
    }
    const isSaved = await editor.saveCheck(unit, changedCheck);
    if (!isSaved) setIsSheetOpen(false);
  }

  function reportIssue(): void {
    setIsSheetOpen(true);
    void changeCheck(markIssue(check));
  }

  function continueWalk(): void {
    setIsSheetOpen(false);
    if (nextUncheckedUnit) onSelectUnit(nextUncheckedUnit.id);
    else if (hasBackButton) navigation.goBack();
  }

  const checkProps = { walk, unit, check, onChange: changeCheck };
  const footer = (
    <CheckFooter
      walkType={walk.type}
      result={check.result}
      nextStep={nextUncheckedUnit ? 'next unit' : hasBackButton ? 'done' : undefined}
      onMarkOk={() => changeCheck(markOk(check, walk.checklistItems))}
      onMarkIssue={reportIssue}
      onNext={continueWalk}
    />
  );
  return (
    <>
      <WalkUnitDetail
        {...navigationProps}
        {...checkProps}
        footer={footer}
        onEditIssue={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CheckSheet
          {...checkProps}
          type="issue"
          nextUnitNumber={nextUncheckedUnit?.number}
          onNext={continueWalk}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
