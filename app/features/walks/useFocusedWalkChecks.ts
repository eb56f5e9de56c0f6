import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useWalkChecks, type WalkChecks } from '@/data';

/** Like `useWalkChecks`, but causes no render while another screen covers the caller's. */
export function useFocusedWalkChecks(walkId: string | undefined): WalkChecks | undefined {
  const isFocused = useIsFocused();
  const [lastChecks, setLastChecks] = useState<WalkChecks>();
  const checks = useWalkChecks(walkId, (current) =>
    isFocused ? current : (lastChecks ?? current),
  ).data;
  if (checks !== lastChecks) setLastChecks(checks);
  return checks;
}
