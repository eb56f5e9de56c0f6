import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useFacilitySelection } from '@/context/FacilityContext';
import { useSession } from '@/context/SessionContext';
import { SessionExpiredScreen } from '@/features/auth/SessionExpiredScreen';
import { OverlocksScreen } from '@/features/delinquency/OverlocksScreen';
import { FacilityPickerScreen } from '@/features/facilities/FacilityPickerScreen';
import { CompletedWalkScreen } from '@/features/history/CompletedWalkScreen';
import { NoteEditorScreen } from '@/features/notes/NoteEditorScreen';
import { CameraScreen } from '@/features/photos/CameraScreen';
import { ReportScreen } from '@/features/reports/ReportScreen';
import { AccountSettingsScreen } from '@/features/settings/SettingsScreen';
import { SyncStatusScreen } from '@/features/syncStatus/SyncStatusScreen';
import { TaskDetailScreen } from '@/features/tasks/TaskDetailScreen';
import { TaskFormScreen } from '@/features/tasks/TaskFormScreen';
import { UnitDetailScreen } from '@/features/units/UnitDetailScreen';
import { StartWalkScreen } from '@/features/walks/StartWalkScreen';
import { WalkRunnerScreen } from '@/features/walks/WalkRunnerScreen';
import { WalkSummaryScreen } from '@/features/walks/WalkSummaryScreen';

import { FacilityTabs } from './FacilityTabs';
import type { RootStackParams } from './routes';

const Stack = createStackNavigator<RootStackParams>();

/** A screen is registered only while it is permitted, so it closes when its permission is revoked. */
export function RootStack(): ReactElement {
  const permissions = useFacilitySelection().facility?.permissions;
  const hasToken = useSession().session?.status === 'active';
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <Stack.Navigator
      initialRouteName={permissions ? 'FacilityTabs' : 'FacilityPicker'}
      screenOptions={{ headerShown: false, animation, cardStyle: { flex: 1 } }}
    >
      <Stack.Screen name="FacilityPicker" component={FacilityPickerScreen} />
      <Stack.Screen name="AccountSettings" component={AccountSettingsScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      {!hasToken && <Stack.Screen name="SessionExpired" component={SessionExpiredScreen} />}
      {permissions && (
        <>
          <Stack.Screen name="FacilityTabs" component={FacilityTabs} />
          <Stack.Screen name="StartWalk" component={StartWalkScreen} />
          <Stack.Screen name="WalkRunner" component={WalkRunnerScreen} />
          <Stack.Screen name="WalkSummary" component={WalkSummaryScreen} />
          <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
          <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="CompletedWalk" component={CompletedWalkScreen} />
        </>
      )}
      {permissions?.canTasks && (
        <>
          <Stack.Screen name="TaskForm" component={TaskFormScreen} />
          <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        </>
      )}
      {permissions?.canOverlock && permissions.canDelinquency && (
        <Stack.Screen name="Overlocks" component={OverlocksScreen} />
      )}
      {permissions?.canReports && <Stack.Screen name="Report" component={ReportScreen} />}
    </Stack.Navigator>
  );
}
