import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/navigation/routes';

import { UnitDetail } from './detail/UnitDetail';
import { ALL_UNITS } from './unitSequence';

export function UnitDetailScreen({
  navigation,
  route,
}: RootScreenProps<'UnitDetail'>): ReactElement {
  const { unitId, sequence = ALL_UNITS } = route.params;
  return (
    <UnitDetail
      unitId={unitId}
      sequence={sequence}
      hasBackButton
      onSelectUnit={(selectedUnitId) => navigation.setParams({ unitId: selectedUnitId })}
    />
  );
}
