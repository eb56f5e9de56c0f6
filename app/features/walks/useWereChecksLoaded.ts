import { useState } from 'react';

import { useWalkChecks } from '@/data';

/**
 * Stays true after the first load. The checks load again if the server replaces the walk's id,
 * which must not reset the caller's screen.
 */
export function useWereChecksLoaded(walkId: string | undefined): boolean {
  const areChecksLoaded = useWalkChecks(walkId, () => true).data;
  const [wereChecksLoaded, setWereChecksLoaded] = useState(false);
  if (areChecksLoaded && !wereChecksLoaded) setWereChecksLoaded(true);
  return wereChecksLoaded;
}
