import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { SelectField } from '@/components';

import { useUnitLookup } from '../taskHooks';
import { formatTaskUnit } from '../taskLabels';
import { UnitPickerSheet } from './UnitPickerSheet';

interface UnitFieldProps {
  unitId: string | null;
  onChange: (unitId: string | null) => void;
}

export function UnitField({ unitId, onChange }: UnitFieldProps): ReactElement {
  const { isLoading, findUnit, formatLocation } = useUnitLookup();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const unit = findUnit(unitId);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <SelectField
        label="Unit"
        icon="search-outline"
        placeholder={isLoading ? '' : formatTaskUnit(unitId, unit)}
        value={unit && `${unit.number} · ${formatLocation(unit)}`}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <UnitPickerSheet
          unitId={unitId}
          nullLabel="No unit"
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
