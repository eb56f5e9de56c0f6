import { createStore, type StoreApi } from 'zustand';

import type { Schemas } from '@/api/types';

import type { CheckSheetType } from '../check/CheckSheet';
import type { CheckValues } from '../checkRules';
import type { RunnerCursor } from './runnerCursor';

export interface UndoEntry {
  unit: Schemas['Unit'];
  previousCheck: CheckValues;
}

export interface RunnerState {
  cursor: RunnerCursor;
  /** Oldest first. */
  undoEntries: readonly UndoEntry[];
  /** The unit changed since the cursor last moved. Its further changes share one undo entry. */
  editedUnitId: string | null;
  sheet: { type: CheckSheetType; unitId: string } | null;
}

export type RunnerStore = StoreApi<RunnerState>;

export function createRunnerStore(cursor: RunnerCursor): RunnerStore {
  return createStore<RunnerState>(() => ({
    cursor,
    undoEntries: [],
    editedUnitId: null,
    sheet: null,
  }));
}
