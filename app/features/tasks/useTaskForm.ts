import { useState } from 'react';

import { showToast } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useEnqueue, useOpenWalk } from '@/data';
import type { PhotoTarget } from '@/features/photos/types';
import { useIsImporting } from '@/features/photos/usePhotoImport';
import { buildPhotoAdd, usePhotoList } from '@/features/photos/usePhotoList';
import { type DraftForm, useDraftForm } from '@/hooks/useDraftForm';
import { getCalendarDate } from '@/utils/dates';

import { cleanTaskValues, type TaskErrors, type TaskValues, validateTask } from './taskForm';

export interface TaskFormOptions {
  taskId: string;
  draftKey: string;
  photoTarget: Required<PhotoTarget>;
  initialValues: TaskValues;
  onCreated: () => void;
}

export interface TaskFormState extends Omit<DraftForm<TaskValues>, 'submitForm'> {
  errors: TaskErrors;
  photoCount: number;
  /** Creates the task if the values are valid, and returns their errors. */
  submitTask(): TaskErrors;
}

export function useTaskForm({
  taskId,
  draftKey,
  photoTarget,
  initialValues,
  onCreated,
}: TaskFormOptions): TaskFormState {
  const { clock, haptics } = useServices();
  const facility = useFacility();
  const enqueue = useEnqueue();
  const walkId = useOpenWalk(facility.id).data?.id ?? null;
  const { photos = [] } = usePhotoList(photoTarget);
  const isImporting = useIsImporting(photoTarget);
  const { submitForm, ...form } = useDraftForm(draftKey, () => initialValues);
  const [submissionDate, setSubmissionDate] = useState<string | null>(null);

  async function createTask(): Promise<void> {
    const payload = { ...cleanTaskValues(form.values), taskId, walkId };
    // The photos of a restored draft carry the task id of the form that added them.
    const photoAdds = photos.map((photo) => buildPhotoAdd({ ...photo, owner: photoTarget.owner }));
    await enqueue(facility.id, [{ kind: 'task.create', payload }, ...photoAdds], {
      deleteDraftKeys: [draftKey, photoTarget.draftKey],
    });
    haptics.play('success');
    showToast('Task created');
    onCreated();
  }

  function submitTask(): TaskErrors {
    const today = getCalendarDate(clock.now(), facility.timezone);
    const errors = validateTask(form.values, today);
    setSubmissionDate(today);
    if (!Object.values(errors).some(Boolean)) submitForm(createTask);
    return errors;
  }

  return {
    ...form,
    // A photo that is still converting would miss the task.
    isSubmitting: form.isSubmitting || isImporting,
    errors: submissionDate === null ? {} : validateTask(form.values, submissionDate),
    photoCount: photos.length,
    submitTask,
  };
}
