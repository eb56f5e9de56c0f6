import type { Schemas } from '@/api/types';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { useOpenWalk } from '@/data';
import { resolveWalkId } from '@/sync/outbox/startedWalks';

type Action = Schemas['DelinquencyAction'];

interface ActionRequests {
  sendOverlock(unitId: string, request: Schemas['OverlockRequest']): Promise<Action>;
  sendFollowUp(unitId: string, request: Schemas['FollowUpRequest']): Promise<Action>;
}

const HAPTIC_PATTERNS = { applied: 'success', pending: 'warning', rejected: 'error' } as const;

/** Each request joins the open walk, and is followed by a pull that refreshes the unit. */
export function useActionRequests(): ActionRequests {
  const { api, database, sync } = useUserData();
  const { haptics } = useServices();
  const openWalk = useOpenWalk(useFacility().id).data;

  async function sendAction(post: (walkId?: string) => Promise<Action>): Promise<Action> {
    // The server links an action only to a walk that it has received.
    if (openWalk?.syncState === 'pending') await sync.refresh();
    // That refresh can join the walk to another one.
    const walkId = openWalk
      ? await database.read((sql) => resolveWalkId(sql, openWalk.id))
      : undefined;
    const action = await post(walkId).finally(() => void sync.refresh());
    haptics.play(HAPTIC_PATTERNS[action.fmsState]);
    return action;
  }

  return {
    sendOverlock: (unitId, request) =>
      sendAction((walkId) =>
        api.request('post', '/units/{unitId}/overlock', {
          path: { unitId },
          body: { ...request, walkId },
        }),
      ),
    sendFollowUp: (unitId, request) =>
      sendAction((walkId) =>
        api.request('post', '/units/{unitId}/delinquency', {
          path: { unitId },
          body: { ...request, walkId },
        }),
      ),
  };
}
