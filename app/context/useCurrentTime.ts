import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

const UPDATE_INTERVAL_MS = 60_000;

/** Updates every minute and on foreground, for labels that show an age. */
export function useCurrentTime(): Date {
  const { clock, appState } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateTime = (): void => setNow(clock.now());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appState]);

  return now;
}
