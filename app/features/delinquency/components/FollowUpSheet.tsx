import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Button, FieldError, FormField, SegmentedControl, Sheet } from '@/components';
import { useServices } from '@/context/ServicesContext';
import { useDraft } from '@/data';
import { NoteField } from '@/features/notes/NoteField';
import { getNoteLengthError } from '@/features/notes/noteRules';
import { UnavailableHint } from '@/features/syncStatus/UnavailableHint';
import { useUnavailableReason } from '@/features/syncStatus/useUnavailableReason';
import { formatDaysLate } from '@/features/units/unitLabels';
import { useDraftForm } from '@/hooks/useDraftForm';

import { useActionHistory } from '../actionHistory';
import { ACTION_TYPE_LABELS } from '../actionLabels';
import { useActionRequests } from '../actionRequests';
import {
  cleanValues,
  FOLLOW_UP_TYPES,
  type FollowUpValues,
  getInitialValues,
  getOutcomeError,
  OUTCOME_SUGGESTIONS,
} from '../followUpForm';
import { OutcomeField } from './OutcomeField';

const TYPE_OPTIONS = FOLLOW_UP_TYPES.map((value) => ({ value, label: ACTION_TYPE_LABELS[value] }));

interface FollowUpSheetProps {
  unit: Schemas['Unit'];
  onSent: (action: Schemas['DelinquencyAction']) => void;
  onClose: () => void;
}

export function FollowUpSheet(props: FollowUpSheetProps): ReactElement | null {
  const draftKey = `followUp:${props.unit.id}`;
  const isDraftLoaded = useDraft(draftKey).draft !== undefined;
  return isDraftLoaded ? <FollowUpForm {...props} draftKey={draftKey} /> : null;
}

function FollowUpForm({
  unit,
  onSent,
  onClose,
  draftKey,
}: FollowUpSheetProps & { draftKey: string }): ReactElement {
  const { crypto } = useServices();
  const { sendFollowUp } = useActionRequests();
  const unavailableReason = useUnavailableReason();
  const actions = useActionHistory();
  const { draft = null, deleteDraft } = useDraft<FollowUpValues>(draftKey);
  const form = useDraftForm(draftKey, () => getInitialValues(draft, actions, crypto.createUuid()));
  const [isValidated, setIsValidated] = useState(false);
  const request = cleanValues(form.values);
  const outcomeError = getOutcomeError(request.outcome);

  function editValues(changes: Partial<FollowUpValues>): void {
    form.updateValues({ ...changes, id: crypto.createUuid() });
  }

  function submitFollowUp(): void {
    setIsValidated(true);
    if (outcomeError || getNoteLengthError(request.note)) return;
    form.submitForm(async () => {
      const action = await sendFollowUp(unit.id, request);
      if (action.fmsState === 'applied') await deleteDraft();
      onSent(action);
      onClose();
    });
  }

  const footer = (
    <>
      {form.errorMessage !== null && <FieldError message={form.errorMessage} />}
      {unavailableReason !== null && <UnavailableHint reason={unavailableReason} />}
      <Button
        label="Log follow-up"
        isDisabled={unavailableReason !== null}
        isLoading={form.isSubmitting}
        onPress={submitFollowUp}
      />
    </>
  );
  const subtitleParts = [
    `Unit ${unit.number}`,
    unit.delinquent && formatDaysLate(unit.daysPastDue),
  ];

  return (
    <Sheet
      isOpen
      title="Log follow-up"
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      footer={footer}
      onClose={onClose}
    >
      <FormField label="Type">
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={form.values.type}
          onChange={(type) => editValues({ type })}
        />
      </FormField>
      <OutcomeField
        outcome={form.values.outcome}
        suggestions={OUTCOME_SUGGESTIONS[form.values.type]}
        error={isValidated ? outcomeError : undefined}
        onChange={(outcome) => editValues({ outcome })}
      />
      <NoteField
        label="Note (optional)"
        text={form.values.note}
        onChangeText={(note) => editValues({ note })}
      />
    </Sheet>
  );
}
