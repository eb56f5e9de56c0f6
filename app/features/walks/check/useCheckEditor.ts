import { useMemo, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { getErrorMessage } from '@/api/errorMessages';
import type { Schemas } from '@/api/types';
import { showToast } from '@/components';
import { useServices } from '@/context/ServicesContext';
import { type LocalCheck, useEnqueue, useGetWalkChecks, useUnitCheck } from '@/data';

import { type CheckValues, EMPTY_CHECK } from '../checkRules';

export type CurrentCheck = CheckValues & Partial<Pick<LocalCheck, 'syncState' | 'checkedAt'>>;

export interface CheckEditor {
  walk: Schemas['Walk'];
  /** Checks whose commit is in flight, by unit id, so that each tap builds on the previous one. */
  unsavedChecks: StoreApi<Record<string, CurrentCheck>>;
  getCheck(unitId: string): CheckValues;
  /** Resolves with false, after showing the error, if the check could not be stored. */
  saveCheck(unit: Schemas['Unit'], check: CheckValues): Promise<boolean>;
}

/** Requires the checks of `walk` to be loaded. */
export function useCheckEditor(walk: Schemas['Walk']): CheckEditor {
  const enqueue = useEnqueue();
  const getWalkChecks = useGetWalkChecks(walk.id);
  const { haptics } = useServices();
  const [unsavedChecks] = useState(() => createStore<Record<string, CurrentCheck>>(() => ({})));

  return useMemo(
    () => ({
      walk,
      unsavedChecks,
      getCheck: (unitId) =>
        unsavedChecks.getState()[unitId] ?? getWalkChecks()?.byUnitId.get(unitId) ?? EMPTY_CHECK,
      async saveCheck(unit, { result, issueReasons, itemResults }) {
        const payload = { walkId: walk.id, unitId: unit.id, result, issueReasons, itemResults };
        const unsavedCheck: CurrentCheck = { ...payload, syncState: 'pending' };
        unsavedChecks.setState({ [unit.id]: unsavedCheck });
        try {
          await enqueue(walk.facilityId, [{ kind: 'unit.check', payload }]);
          return true;
        } catch (error) {
          haptics.play('error');
          showToast(`Unit ${unit.number} wasn't saved. ${getErrorMessage(error)}`, 'error');
          return false;
        } finally {
          const { [unit.id]: latestCheck, ...otherChecks } = unsavedChecks.getState();
          if (latestCheck === unsavedCheck) unsavedChecks.setState(otherChecks, true);
        }
      },
    }),
    [walk, unsavedChecks, getWalkChecks, enqueue, haptics],
  );
}

/** Re-renders only when the check of `unitId` changes. */
export function useCurrentCheck(editor: CheckEditor, unitId: string): CurrentCheck {
  const storedCheck = useUnitCheck(editor.walk.id, unitId);
  const unsavedCheck = useStore(editor.unsavedChecks, (checks) => checks[unitId]);
  return unsavedCheck ?? storedCheck ?? EMPTY_CHECK;
}
