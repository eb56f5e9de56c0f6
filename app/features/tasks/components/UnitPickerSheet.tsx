import { type ReactElement, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import type { Schemas } from '@/api/types';
import { ChoiceRow, SearchField, Sheet, Text } from '@/components';
import { findUnitByNumber } from '@/features/units/unitFilters';
import { matchesSearch } from '@/utils/search';

import { useUnitLookup } from '../taskHooks';

interface UnitPickerSheetProps {
  /** Listed until the user searches; defaults to every unit. */
  suggestedUnits?: Schemas['Unit'][];
  unitId: string | null;
  /** The label of the option that selects no unit. */
  nullLabel: string;
  onChange: (unitId: string | null) => void;
  onClose: () => void;
}

/** Lists an exact match first, so that "12" is not buried under 112 and 120. */
function searchUnits(units: Schemas['Unit'][], query: string): Schemas['Unit'][] {
  const exactMatch = findUnitByNumber(units, query);
  const otherMatches = units.filter(
    (unit) => unit !== exactMatch && matchesSearch(unit.number, query),
  );
  return exactMatch ? [exactMatch, ...otherMatches] : otherMatches;
}

export function UnitPickerSheet({
  suggestedUnits,
  unitId,
  nullLabel,
  onChange,
  onClose,
}: UnitPickerSheetProps): ReactElement {
  const { units, formatLocation } = useUnitLookup();
  const [query, setQuery] = useState('');
  const options = useMemo(
    () => (query.trim() === '' ? [null, ...(suggestedUnits ?? units)] : searchUnits(units, query)),
    [suggestedUnits, units, query],
  );

  function selectUnit(unit: Schemas['Unit'] | null): void {
    onChange(unit?.id ?? null);
    onClose();
  }

  return (
    <Sheet isOpen isScrollable={false} title="Choose a unit" onClose={onClose}>
      <SearchField
        isInset
        label="Search units"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => options[0] && selectUnit(options[0])}
      />
      <FlatList
        role="radiogroup"
        className="-mx-4"
        keyboardShouldPersistTaps="handled"
        data={options}
        keyExtractor={(unit) => unit?.id ?? 'none'}
        renderItem={({ item: unit }) => (
          <ChoiceRow
            role="radio"
            title={unit?.number ?? nullLabel}
            trailing={unit ? formatLocation(unit) : undefined}
            isChecked={(unit?.id ?? null) === unitId}
            onPress={() => selectUnit(unit)}
          />
        )}
        ListEmptyComponent={
          <Text color="muted" className="p-6 text-center">
            No unit matches. Check the number.
          </Text>
        }
      />
    </Sheet>
  );
}
