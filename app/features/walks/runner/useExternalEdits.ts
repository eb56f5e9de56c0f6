import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { areChecksEqual, type CheckValues } from '../checkRules';
import type { RunnerController } from './RunnerController';
import { getCurrentUnit } from './runnerCursor';

/**
 * Reacts to checks that Unit detail saved while it covered the runner: drops the undo entries that
 * would overwrite them, and moves past a current unit that is now checked.
 */
export function useExternalEdits(runner: RunnerController): void {
  const checksAtBlur = useRef(new Map<string, CheckValues>());

  useFocusEffect(
    useCallback(() => {
      const { store, editor } = runner;

      function wasEdited(unitId: string): boolean {
        const check = checksAtBlur.current.get(unitId);
        return check !== undefined && !areChecksEqual(check, editor.getCheck(unitId));
      }

      store.setState(({ undoEntries }) => ({
        undoEntries: undoEntries.filter(({ unit }) => !wasEdited(unit.id)),
      }));
      const unit = getCurrentUnit(runner.cursor);
      if (unit && wasEdited(unit.id) && runner.getResult(unit) !== 'unchecked') {
        runner.moveToNextUnit();
      }

      return () => {
        const { cursor, undoEntries } = store.getState();
        const units = [getCurrentUnit(cursor), ...undoEntries.map((entry) => entry.unit)];
        const unitIds = units.flatMap((each) => each?.id ?? []);
        checksAtBlur.current = new Map(unitIds.map((id) => [id, editor.getCheck(id)]));
      };
    }, [runner]),
  );
}
