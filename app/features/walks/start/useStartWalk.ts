import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import type { Schemas } from '@/api/types';
import { showToast } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { useEnqueue, useOpenWalk } from '@/data';

type StartWalk = (
  template: Schemas['ChecklistTemplate'] | null,
  groupIds: string[],
) => Promise<void>;

/** Replaces the screen with the runner once a walk is open, wherever that walk was started. */
export function useStartWalk(): StartWalk {
  const navigation = useNavigation();
  const facility = useFacility();
  const { crypto } = useServices();
  const { scrollAnchors } = useUserData();
  const enqueue = useEnqueue();
  const hasOpenWalk = Boolean(useOpenWalk(facility.id).data);
  const isStarting = useRef(false);

  useEffect(() => {
    if (hasOpenWalk) navigation.dispatch(StackActions.replace('WalkRunner'));
  }, [hasOpenWalk, navigation]);

  return async (template, groupIds) => {
    if (isStarting.current) return;
    isStarting.current = true;
    const payload: Schemas['WalkStart'] = {
      walkId: crypto.createUuid(),
      type: template ? 'checklist' : 'full',
      templateId: template?.id ?? null,
      templateName: template?.name ?? null,
      checklistItems: template?.items ?? [],
      groupIds,
    };
    try {
      await scrollAnchors.save(facility.id, null);
      await enqueue(facility.id, [{ kind: 'walk.start', payload }]);
    } catch (error) {
      isStarting.current = false;
      showToast(`The walk wasn't started. ${getErrorMessage(error)}`, 'error');
    }
  };
}
