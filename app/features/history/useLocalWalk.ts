import { useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { useFacility } from '@/context/FacilityContext';
import { useUserData } from '@/context/UserDataContext';
import {
  type SyncState,
  useGroups,
  useNotes,
  usePhotos,
  useUnits,
  useWalk,
  useWalkChecks,
} from '@/data';

import { buildCompletedWalk } from './localWalk';

interface LocalWalkState {
  /** Differs from the argument where the server joined the walk to another one. */
  walkId: string;
  /** Undefined until the database has been read. */
  syncState: SyncState | undefined;
  /** Set for an unsynced walk and for the facility's last walk, which the device holds. */
  completedWalk: Schemas['CompletedWalk'] | undefined;
  /** Of a colleague's walk the device holds only the issues. */
  hasAllChecks: boolean;
}

export function useLocalWalk(requestedWalkId: string): LocalWalkState {
  const { id: facilityId, lastWalk } = useFacility();
  const { user } = useUserData();
  const walkQuery = useWalk(facilityId, requestedWalkId);
  const syncState = walkQuery.isPending ? undefined : (walkQuery.data?.syncState ?? 'synced');
  const walkId = walkQuery.data?.id ?? requestedWalkId;
  const walk = syncState !== 'synced' || walkId === lastWalk?.id ? walkQuery.data : undefined;
  const groups = useGroups(facilityId).data;
  const units = useUnits(facilityId).data;
  const checks = useWalkChecks(walk?.id).data;
  const notes = useNotes(walk ? { walkId } : undefined).data;
  const photos = usePhotos(walk ? { walkId } : undefined).data;

  const completedWalk = useMemo(() => {
    if (!walk || !groups || !units || !checks || !notes || !photos) return undefined;
    const built = buildCompletedWalk({
      walk,
      groups,
      units,
      checksByUnitId: checks.byUnitId,
      notes,
      photos,
    });
    return walk.id === lastWalk?.id ? { ...built, counts: lastWalk } : built;
  }, [walk, groups, units, checks, notes, photos, lastWalk]);

  return { walkId, syncState, completedWalk, hasAllChecks: walk?.userId === user.id };
}
