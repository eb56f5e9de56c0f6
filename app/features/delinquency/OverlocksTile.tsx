import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Tile } from '@/components';
import { useFacilityUnits } from '@/features/units/useFacilityUnits';
import { statusTones } from '@/theme';

import { formatOverlockSummary } from './overlockList';

export function OverlocksTile(): ReactElement {
  const navigation = useNavigation();
  const units = useFacilityUnits()?.units;
  return (
    <Tile
      icon="lock-closed-outline"
      tone={statusTones.overlocked}
      title="Overlocks"
      subtitle={units ? formatOverlockSummary(units) : 'Locks to add or remove'}
      onPress={() => navigation.navigate('Overlocks')}
    />
  );
}
