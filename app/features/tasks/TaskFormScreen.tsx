import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Header, Screen } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useDraft } from '@/data';
import { usePhotoList } from '@/features/photos/usePhotoList';
import type { RootScreenProps } from '@/navigation/routes';

import { RestoredDraftBanner } from './components/RestoredDraftBanner';
import { TaskForm } from './components/TaskForm';
import { createTaskValues, type TaskValues } from './taskForm';

export function TaskFormScreen({ route, navigation }: RootScreenProps<'TaskForm'>): ReactElement {
  const prefill = route.params ?? {};
  const facility = useFacility();
  const { crypto } = useServices();
  const [taskId] = useState(() => crypto.createUuid());
  // Each unit has its own draft, so that a prefilled form never opens with another unit's text.
  const draftKey = `task:${prefill.unitId ?? facility.id}`;
  const owner: Schemas['Owner'] = { type: 'task', taskId };
  const photoTarget = { owner, ownerLabel: 'New task', draftKey: `${draftKey}:photos` };
  const { draft, deleteDraft } = useDraft<TaskValues>(draftKey);
  const { photos, deletePhotos } = usePhotoList(photoTarget);

  const [initial, setInitial] = useState<{ values: TaskValues; isRestored: boolean }>();
  if (initial === undefined && draft !== undefined && photos !== undefined) {
    setInitial({
      values: draft ?? createTaskValues(prefill),
      isRestored: draft !== null || photos.length > 0,
    });
  }

  async function discardDraft(): Promise<void> {
    await deletePhotos(photos ?? []);
    await deleteDraft();
    setInitial({ values: createTaskValues(prefill), isRestored: false });
  }

  return (
    <Screen>
      <Header hasBackButton title="Create task" subtitle={facility.name} />
      {initial && (
        <TaskForm
          key={String(initial.isRestored)}
          taskId={taskId}
          draftKey={draftKey}
          photoTarget={photoTarget}
          initialValues={initial.values}
          banner={initial.isRestored && <RestoredDraftBanner onDiscard={discardDraft} />}
          onCreated={navigation.goBack}
        />
      )}
    </Screen>
  );
}
