import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Schemas } from '@/api/types';
import type { TaskPrefill } from '@/features/tasks/taskForm';
import type { UnitSequence } from '@/features/units/unitSequence';

export type FacilityTabParams = {
  Home: undefined;
  Units: { isSearchFocused?: boolean } | undefined;
  Tasks: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  SessionExpired: undefined;
  FacilityPicker: undefined;
  AccountSettings: undefined;
  SyncStatus: undefined;
  FacilityTabs: NavigatorScreenParams<FacilityTabParams> | undefined;
  StartWalk: undefined;
  WalkRunner: { unitId?: string; hasIssue?: boolean } | undefined;
  WalkSummary: { startsNewWalk?: boolean } | undefined;
  UnitDetail: { unitId: string; sequence?: UnitSequence };
  NoteEditor: { owner: Schemas['Owner']; ownerLabel: string };
  Camera: { owner: Schemas['Owner']; ownerLabel: string; draftKey?: string };
  TaskForm: TaskPrefill | undefined;
  TaskDetail: { taskId: string };
  Overlocks: undefined;
  CompletedWalk: { walkId: string; unitId?: string };
  Report: { walkId: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
