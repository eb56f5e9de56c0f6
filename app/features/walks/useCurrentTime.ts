import { useEffect, useReducer } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Renders again when the app returns to the foreground, which may be on another day. */
export function useCurrentTime(): Date {
  const { appState, clock } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => appState.subscribe(() => forceRender()), [appState]);
  return clock.now();
}
