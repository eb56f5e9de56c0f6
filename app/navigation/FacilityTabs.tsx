import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useFacility } from '@/context/FacilityContext';
import { FacilityHomeScreen } from '@/features/facilities/FacilityHomeScreen';
import { WalkHistoryScreen } from '@/features/history/WalkHistoryScreen';
import { PhotoRecovery } from '@/features/photos/PhotoRecovery';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { TasksScreen } from '@/features/tasks/TasksScreen';
import { UnitsScreen } from '@/features/units/UnitsScreen';

import type { FacilityTabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<FacilityTabParams>();

export function FacilityTabs(): ReactElement {
  const { permissions } = useFacility();
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Home" component={FacilityHomeScreen} />
        <Tabs.Screen name="Units" component={UnitsScreen} />
        {permissions.canTasks && <Tabs.Screen name="Tasks" component={TasksScreen} />}
        <Tabs.Screen name="History" component={WalkHistoryScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <PhotoRecovery />
    </>
  );
}
