export type FmsType = 'fmsA' | 'fmsB';

export interface UnitSeed {
  number: string;
  groupName: string;
  groupOrder: number;
  /** Null leaves the order within the group to the unit number. */
  walkOrder: number | null;
  width: number;
  length: number;
  status: 'vacant' | 'occupied' | 'reserved' | 'unrentable';
  daysPastDue: number;
  overlocked: boolean;
  deleted: boolean;
}

export interface FacilitySettings {
  name: string;
  timezone: string;
  supportsOverlock: boolean;
  supportsDelinquency: boolean;
}

export interface FacilitySeed extends FacilitySettings {
  code: string;
  fmsType: FmsType;
  units: UnitSeed[];
}

export interface UnitRecord extends UnitSeed {
  id: string;
  updatedAt: string;
}

export interface TaskFields {
  /** The client's identifier, for a task created through the API. */
  reference: string | null;
  unitId: string | null;
  title: string;
  description: string;
  priority: 'low' | 'normal' | 'high';
  dueDate: string | null;
  completedAt: string | null;
}

export interface TaskRecord extends TaskFields {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export interface ActionRequest {
  reference: string;
  unitId: string;
  type: 'overlock' | 'remove_overlock' | 'call' | 'letter' | 'visit';
  text: string;
  performedBy: string;
}

export interface ActionRecord extends ActionRequest {
  /** Null when the action was applied. */
  rejectionMessage: string | null;
}

export interface FacilityRecord extends FacilitySettings {
  code: string;
  units: UnitRecord[];
  tasks: TaskRecord[];
  actions: ActionRecord[];
}
