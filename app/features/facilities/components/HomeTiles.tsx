import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Tile, TileGrid } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { OverlocksTile } from '@/features/delinquency/OverlocksTile';
import { TasksTile } from '@/features/tasks/TasksTile';

import { formatLastWalkDay } from '../facilityLabels';

export function HomeTiles({ now }: { now: Date }): ReactElement {
  const navigation = useNavigation();
  const facility = useFacility();
  const { canTasks, canOverlock, canDelinquency } = facility.permissions;
  return (
    <TileGrid>
      <Tile
        icon="grid-outline"
        tone="blue"
        title="Units"
        subtitle="Search and filter"
        onPress={() => navigation.navigate('FacilityTabs', { screen: 'Units' })}
      />
      {canTasks && <TasksTile />}
      {canOverlock && canDelinquency && <OverlocksTile />}
      <Tile
        icon="time-outline"
        tone="emerald"
        title="Walk history"
        subtitle={formatLastWalkDay(facility, now)}
        onPress={() => navigation.navigate('FacilityTabs', { screen: 'History' })}
      />
    </TileGrid>
  );
}
