import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, Chip, ChipRow, ChoiceRow, Sheet } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { toggleElement } from '@/utils/arrays';

import type { UnitFilters } from './unitFilters';
import { UNIT_STATUS_LABELS, UNIT_STATUSES } from './unitLabels';

type FilterFlag = Exclude<keyof UnitFilters, 'query' | 'statuses'>;

interface FilterProps {
  filters: UnitFilters;
  onChange: (filters: UnitFilters) => void;
}

interface UnitFilterChipsProps extends FilterProps {
  /** The walk whose checks the Unchecked and Has issue chips test. */
  checkSource: 'openWalk' | 'lastWalk' | 'none';
}

export function UnitFilterChips({
  filters,
  onChange,
  checkSource,
}: UnitFilterChipsProps): ReactElement {
  const { canDelinquency } = useFacility().permissions;

  function renderChip(flag: FilterFlag, label: string): ReactElement {
    return (
      <Chip
        label={label}
        isSelected={filters[flag]}
        onPress={() => onChange({ ...filters, [flag]: !filters[flag] })}
      />
    );
  }

  return (
    <ChipRow>
      {checkSource === 'openWalk' && renderChip('isUnchecked', 'Unchecked')}
      {checkSource === 'openWalk' && renderChip('hasIssue', 'Has issue')}
      {canDelinquency && renderChip('isDelinquent', 'Delinquent')}
      {renderChip('isOverlocked', 'Overlocked')}
      <StatusChip filters={filters} onChange={onChange} />
      {checkSource === 'lastWalk' && renderChip('hasIssue', 'Issue on last walk')}
    </ChipRow>
  );
}

function StatusChip({ filters, onChange }: FilterProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selection = filters.statuses.map((status) => UNIT_STATUS_LABELS[status]).join(', ');
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Chip
        label={selection || 'Status'}
        accessibilityLabel={selection ? `Status: ${selection}` : 'Status'}
        hasMenu
        isSelected={selection !== ''}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title="Status"
        subtitle="Choose any, or none to see them all."
        footer={<Button label="Done" onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <View className="-mx-4">
          {UNIT_STATUSES.map((status) => (
            <ChoiceRow
              key={status}
              role="checkbox"
              title={UNIT_STATUS_LABELS[status]}
              isChecked={filters.statuses.includes(status)}
              onPress={() =>
                onChange({ ...filters, statuses: toggleElement(filters.statuses, status) })
              }
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
