import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Schemas } from '@/api/types';

import type { RunnerController } from './RunnerController';
import { getCurrentUnit } from './runnerCursor';
import type { RunnerState } from './runnerStore';

export const RunnerContext = createContext<RunnerController | null>(null);

export function useRunner(): RunnerController {
  const runner = useContext(RunnerContext);
  if (runner === null) throw new Error('useRunner requires a RunnerContext ancestor');
  return runner;
}

/** `select` must return a primitive or a part of the state, not a new object. */
export function useRunnerState<Selected>(select: (state: RunnerState) => Selected): Selected {
  return useStore(useRunner().store, select);
}

export function useCurrentUnit(): Schemas['Unit'] | undefined {
  return useRunnerState((state) => getCurrentUnit(state.cursor));
}
