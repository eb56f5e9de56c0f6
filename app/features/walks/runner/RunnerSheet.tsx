import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';

import { CheckSheet, type CheckSheetType } from '../check/CheckSheet';
import { useCurrentCheck } from '../check/useCheckEditor';
import { useCurrentUnit, useRunner, useRunnerState } from './RunnerContext';
import { getCurrentUnit, moveToNextUnchecked } from './runnerCursor';

export function RunnerSheet(): ReactElement | null {
  const unit = useCurrentUnit();
  const sheet = useRunnerState((state) => state.sheet);
  return unit && sheet?.unitId === unit.id ? <OpenSheet unit={unit} type={sheet.type} /> : null;
}

function OpenSheet({ unit, type }: { unit: Schemas['Unit']; type: CheckSheetType }): ReactElement {
  const runner = useRunner();
  const check = useCurrentCheck(runner.editor, unit.id);
  const nextUnit = useRunnerState(({ cursor }) =>
    getCurrentUnit(moveToNextUnchecked(cursor, runner.getResult)),
  );
  return (
    <CheckSheet
      type={type}
      walk={runner.editor.walk}
      unit={unit}
      check={check}
      nextUnitNumber={nextUnit?.number}
      onChange={(changedCheck) => runner.changeCheck(unit, changedCheck)}
      onNext={() => runner.moveToNextUnit()}
      onClose={() => runner.closeSheet()}
    />
  );
}
