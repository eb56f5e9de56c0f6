import type { ReactElement } from 'react';

import { Button, FieldError, Sheet, showToast } from '@/components';
import { useServices } from '@/context/ServicesContext';
import type { LocalTask } from '@/data';
import { type NoteDraft, useNoteDraft } from '@/features/notes/noteDrafts';
import { NoteField } from '@/features/notes/NoteField';
import { useNoteForm } from '@/features/notes/useNoteForm';

interface CompleteTaskSheetProps {
  task: LocalTask;
  onClose: () => void;
}

/** Edits the task's note draft, so the text stays reachable if a colleague completes it first. */
export function CompleteTaskSheet(props: CompleteTaskSheetProps): ReactElement | null {
  const draft = useNoteDraft({ type: 'task', taskId: props.task.id });
  return draft === undefined ? null : <CompletionForm {...props} draft={draft} />;
}

function CompletionForm({
  task,
  onClose,
  draft,
}: CompleteTaskSheetProps & { draft: NoteDraft | null }): ReactElement {
  const { haptics } = useServices();
  const form = useNoteForm({ type: 'task', taskId: task.id }, draft);

  function completeTask(): void {
    form.submitNote([{ kind: 'task.complete', payload: { taskId: task.id } }], () => {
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
      <NoteField label="Note (optional)" text={form.text} onChangeText={form.setText} />
    </Sheet>
  );
}
