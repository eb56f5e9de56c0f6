import type { ReactElement } from 'react';

import { Button, FieldError, Sheet, showToast } from '@/components';
import { useServices } from '@/context/ServicesContext';
import { type LocalTask, type OutboxOperation, useDraft, useEnqueue } from '@/data';
import { NoteField } from '@/features/notes/NoteField';
import { getNoteLengthError, type NoteDraft } from '@/features/notes/noteRules';
import { useDraftForm } from '@/hooks/useDraftForm';
import { cleanText } from '@/utils/text';

interface CompleteTaskSheetProps {
  task: LocalTask;
  onClose: () => void;
}

interface CompletionFormProps extends CompleteTaskSheetProps {
  draftKey: string;
  draft: NoteDraft | null;
}

function buildCompletion(taskId: string, note: NoteDraft): OutboxOperation[] {
  const completion: OutboxOperation = { kind: 'task.complete', payload: { taskId } };
  if (note.text === '') return [completion];
  return [{ kind: 'note.add', payload: { ...note, owner: { type: 'task', taskId } } }, completion];
}

export function CompleteTaskSheet(props: CompleteTaskSheetProps): ReactElement | null {
  const draftKey = `completionNote:${props.task.id}`;
  const { draft } = useDraft<NoteDraft>(draftKey);
  return draft === undefined ? null : (
    <CompletionForm {...props} draftKey={draftKey} draft={draft} />
  );
}

function CompletionForm({ task, onClose, draftKey, draft }: CompletionFormProps): ReactElement {
  const { crypto, haptics } = useServices();
  const enqueue = useEnqueue();
  const form = useDraftForm(draftKey, () => draft ?? { noteId: crypto.createUuid(), text: '' });

  function completeTask(): void {
    const note = { ...form.values, text: cleanText(form.values.text) };
    if (getNoteLengthError(note.text)) return;
    form.submitForm(async () => {
      await enqueue(task.facilityId, buildCompletion(task.id, note), {
        deleteDraftKeys: [draftKey],
      });
      haptics.play('success');
      showToast('Task completed');
      onClose();
    });
  }

  const footer = (
    <>
      {form.errorMessage && <FieldError message={form.errorMessage} />}
      <Button
        label="Complete task"
        icon="checkmark"
        variant="success"
        isLoading={form.isSubmitting}
        onPress={completeTask}
      />
    </>
  );

  return (
    <Sheet isOpen title="Mark complete" subtitle={task.title} footer={footer} onClose={onClose}>
      <NoteField
        label="Note (optional)"
        text={form.values.text}
        onChangeText={(text) => form.updateValues({ text })}
      />
    </Sheet>
  );
}
