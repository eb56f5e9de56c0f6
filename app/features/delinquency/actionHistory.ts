import { useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useDelinquencyActions } from '@/data';
import { getCalendarDate } from '@/utils/dates';

import { isOverlockAction } from './overlockRules';

type Action = Schemas['DelinquencyAction'];

/** The selected facility's actions, newest first. */
export function useActionHistory(): Action[] {
  const actions = useDelinquencyActions(useFacility().id).data;
  return useMemo(
    () =>
      [...(actions ?? [])].sort(
        (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
      ),
    [actions],
  );
}

/** Each unit's latest overlock action, where that is pending or was rejected today. */
export function useUnconfirmedOverlocks(): ReadonlyMap<string, Action> {
  const actions = useActionHistory();
  const { timezone } = useFacility();
  const today = getCalendarDate(useServices().clock.now(), timezone);
  return useMemo(() => {
    const actionsByUnitId = new Map<string, Action>();
    for (const action of actions.filter(isOverlockAction).reverse()) {
      const isRejectedToday =
        action.fmsState === 'rejected' && getCalendarDate(action.createdAt, timezone) === today;
      if (action.fmsState === 'pending' || isRejectedToday)
        actionsByUnitId.set(action.unitId, action);
      else actionsByUnitId.delete(action.unitId);
    }
    return actionsByUnitId;
  }, [actions, timezone, today]);
}

/**
 * Follows an action through the changes feed, which resolves a pending `response` and delivers an
 * action whose response was lost.
 */
export function useTrackedAction(
  actionId: string | undefined,
  response: Action | undefined,
): Action | undefined {
  const pulledAction = useActionHistory().find(({ id }) => id === actionId);
  return response && response.fmsState !== 'pending' ? response : (pulledAction ?? response);
}
