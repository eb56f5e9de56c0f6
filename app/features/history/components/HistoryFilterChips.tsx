import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Chip, ChipRow, OptionSheet, type SheetOption } from '@/components';
import { WALK_TYPE_LABELS } from '@/features/walks/walkLabels';

import { hasActiveFilter, type HistoryFilters } from '../historyFilters';
import { DateFilterChip } from './DateFilterChip';

const TYPE_OPTIONS = (['full', 'checklist'] as const).map((type) => ({
  value: type,
  label: WALK_TYPE_LABELS[type],
}));

interface HistoryFilterChipsProps {
  filters: HistoryFilters;
  users: Schemas['WalkUser'][];
  onChange: (filters: HistoryFilters) => void;
}

export function HistoryFilterChips({
  filters,
  users,
  onChange,
}: HistoryFilterChipsProps): ReactElement {
  return (
    <ChipRow>
      <Chip label="All" isSelected={!hasActiveFilter(filters)} onPress={() => onChange({})} />
      <DateFilterChip range={filters} onChange={(range) => onChange({ ...filters, ...range })} />
      <OptionChip
        name="Person"
        unsetLabel="Anyone"
        options={users.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.userId}
        onChange={(userId) => onChange({ ...filters, userId })}
      />
      <OptionChip
        name="Type"
        unsetLabel="Any type"
        options={TYPE_OPTIONS}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
      <Chip
        label="Has issues"
        isSelected={filters.hasIssues}
        onPress={() => onChange({ ...filters, hasIssues: filters.hasIssues ? undefined : true })}
      />
    </ChipRow>
  );
}

interface OptionChipProps<Value> {
  name: string;
  unsetLabel: string;
  options: SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function OptionChip<Value extends string>({
  name,
  unsetLabel,
  options,
  value,
  onChange,
}: OptionChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? name}
        accessibilityLabel={selectedLabel && `${name}: ${selectedLabel}`}
        isSelected={value !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        title={name}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: null, label: unsetLabel }, ...options]}
        value={value ?? null}
        onChange={(selected) => onChange(selected ?? undefined)}
      />
    </>
  );
}
