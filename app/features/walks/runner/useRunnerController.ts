import { useLayoutEffect, useMemo, useRef, useState } from 'react';

import type { Schemas } from '@/api/types';
import { useServices } from '@/context/ServicesContext';
import type { ScrollAnchor } from '@/data';
import { type GetCheckResult, NO_FILTERS } from '@/features/units/unitFilters';
import type { RootStackParams } from '@/navigation/routes';

import { useCheckEditor } from '../check/useCheckEditor';
import { getUnitsInScope } from '../walkScope';
import { RunnerController } from './RunnerController';
import { applyFilters, createCursor, moveToUnit, type RunnerCursor } from './runnerCursor';
import { createRunnerStore } from './runnerStore';
import { useExternalEdits } from './useExternalEdits';

export interface RunnerOptions {
  walk: Schemas['Walk'];
  /** Every unit of the facility. */
  units: readonly Schemas['Unit'][];
  savedAnchor: ScrollAnchor | null;
  routeParams: RootStackParams['WalkRunner'];
}

function applyRouteParams(
  cursor: RunnerCursor,
  { unitId, hasIssue }: RunnerOptions['routeParams'] = {},
  getResult: GetCheckResult,
): RunnerCursor {
  if (unitId) return moveToUnit(cursor, unitId);
  return hasIssue ? applyFilters(cursor, { ...NO_FILTERS, hasIssue }, getResult) : cursor;
}

/** Creates the runner's state and keeps it in step with `units` and `routeParams`. */
export function useRunnerController(options: RunnerOptions): RunnerController {
  const { walk, units, savedAnchor, routeParams } = options;
  const { haptics } = useServices();
  const editor = useCheckEditor(walk);
  const walkUnits = useMemo(() => getUnitsInScope(walk, units), [walk, units]);

  const [store] = useState(() => {
    const getResult: GetCheckResult = (unit) => editor.getCheck(unit.id).result;
    const cursor = createCursor(walkUnits, savedAnchor, getResult);
    return createRunnerStore(applyRouteParams(cursor, routeParams, getResult));
  });
  const runner = useMemo(
    () => new RunnerController(store, editor, haptics),
    [store, editor, haptics],
  );

  const applied = useRef({ walkUnits, routeParams });
  useLayoutEffect(() => {
    if (walkUnits !== applied.current.walkUnits) runner.replaceUnits(walkUnits);
    if (routeParams !== applied.current.routeParams) {
      runner.setCursor(applyRouteParams(runner.cursor, routeParams, runner.getResult));
    }
    applied.current = { walkUnits, routeParams };
  }, [runner, walkUnits, routeParams]);

  useExternalEdits(runner);
  return runner;
}
