import { type ReactElement, type ReactNode, useRef } from 'react';
import { type ScrollView, type TextInput, View } from 'react-native';

import {
  Button,
  Card,
  FieldError,
  FooterBar,
  FormField,
  ScreenScroll,
  SegmentedControl,
  TextField,
} from '@/components';
import { PhotoEditor } from '@/features/photos/PhotoEditor';
import { formatPhotoCount } from '@/features/photos/photoRules';

import { PRIORITY_LABELS } from '../taskLabels';
import { type TaskFormOptions, useTaskForm } from '../useTaskForm';
import { DueDateField } from './DueDateField';
import { ExistingTasksCard } from './ExistingTasksCard';
import { UnitField } from './UnitField';

const PRIORITY_OPTIONS = (['low', 'normal', 'high'] as const).map((value) => ({
  value,
  label: PRIORITY_LABELS[value],
}));

/** `initialValues` must be constant: a new `defaultValue` would interrupt dictation. */
export function TaskForm({
  banner,
  ...options
}: TaskFormOptions & { banner: ReactNode }): ReactElement {
  const { values, errors, updateValues, ...form } = useTaskForm(options);
  const scrollRef = useRef<ScrollView>(null);
  const titleRef = useRef<TextInput>(null);
  const descriptionRef = useRef<TextInput>(null);
  const contentRef = useRef<View>(null);
  const dueDateRef = useRef<View>(null);

  function scrollToDueDate(): void {
    if (contentRef.current === null) return;
    dueDateRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y }),
    );
  }

  function submitOrRevealError(): void {
    const { title, description, dueDate } = form.submitTask();
    if (title) titleRef.current?.focus();
    else if (description) descriptionRef.current?.focus();
    else if (dueDate) scrollToDueDate();
  }

  return (
    <>
      <ScreenScroll ref={scrollRef}>
        <View ref={contentRef} collapsable={false} className="gap-3">
          {banner}
          {values.unitId !== null && (
            <ExistingTasksCard unitId={values.unitId} newTaskId={options.taskId} />
          )}
          <Card>
            <TextField
              ref={titleRef}
              label="Title"
              placeholder="What needs doing?"
              defaultValue={options.initialValues.title}
              error={errors.title}
              returnKeyType="next"
              submitBehavior="submit"
              onChangeText={(title) => updateValues({ title })}
              onSubmitEditing={() => descriptionRef.current?.focus()}
            />
            <TextField
              ref={descriptionRef}
              multiline
              label="Description"
              placeholder="Optional details"
              defaultValue={options.initialValues.description}
              error={errors.description}
              onChangeText={(description) => updateValues({ description })}
            />
            <UnitField unitId={values.unitId} onChange={(unitId) => updateValues({ unitId })} />
            <View ref={dueDateRef} collapsable={false}>
              <DueDateField
                dueDate={values.dueDate}
                error={errors.dueDate}
                onChange={(dueDate) => updateValues({ dueDate })}
              />
            </View>
            <FormField label="Priority">
              <SegmentedControl
                label="Priority"
                options={PRIORITY_OPTIONS}
                value={values.priority}
                onChange={(priority) => updateValues({ priority })}
              />
            </FormField>
            <FormField label={`Photos · ${formatPhotoCount(form.photoCount)}`}>
              <PhotoEditor target={options.photoTarget} />
            </FormField>
          </Card>
        </View>
      </ScreenScroll>
      <FooterBar>
        {form.errorMessage && <FieldError message={form.errorMessage} />}
        <Button label="Create task" isLoading={form.isSubmitting} onPress={submitOrRevealError} />
      </FooterBar>
    </>
  );
}
