import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { NoUnitSelected } from '@/features/units/NoUnitSelected';

import { useCurrentCheck } from '../check/useCheckEditor';
import { WalkUnitDetail } from '../check/WalkUnitDetail';
import { useCurrentUnit, useRunner, useRunnerState } from './RunnerContext';

/** The second pane on a tablet, which follows the current unit. */
export function RunnerDetailPane(): ReactElement {
  const unit = useCurrentUnit();
  return unit ? <CurrentUnitDetail unit={unit} /> : <NoUnitSelected />;
}

function CurrentUnitDetail({ unit }: { unit: Schemas['Unit'] }): ReactElement {
  const runner = useRunner();
  const check = useCurrentCheck(runner.editor, unit.id);
  const { listedUnits, currentIndex } = useRunnerState((state) => state.cursor);
  return (
    <WalkUnitDetail
      walk={runner.editor.walk}
      unit={unit}
      check={check}
      previousUnit={listedUnits[currentIndex - 1]}
      nextUnit={listedUnits[currentIndex + 1]}
      hasBackButton={false}
      onChange={(changedCheck) => runner.changeCheck(unit, changedCheck)}
      onEditIssue={() => runner.openSheet('issue')}
      onSelectUnit={(unitId) => runner.moveToUnit(unitId)}
    />
  );
}
