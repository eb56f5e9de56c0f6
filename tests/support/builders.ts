import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const FACILITY_ID = '00000000-0000-4000-8000-000000000002';
export const GROUP_ID = '00000000-0000-4000-8000-000000000003';

const USER_NAME = 'Site Staff';
const TIMESTAMP = '2027-01-04T14:00:00Z';

export const ALL_PERMISSIONS: Schemas['Permissions'] = {
  canOverlock: true,
  canDelinquency: true,
  canTasks: true,
  canReports: true,
};
export const NO_PERMISSIONS: Schemas['Permissions'] = {
  canOverlock: false,
  canDelinquency: false,
  canTasks: false,
  canReports: false,
};

function createBuilder<Name extends keyof Schemas>(getDefaults: () => Schemas[Name]) {
  return (overrides: Partial<Schemas[Name]> = {}): Schemas[Name] =>
    Object.assign(getDefaults(), overrides);
}

export const buildUser = createBuilder<'User'>(() => ({
  id: USER_ID,
  email: 'staff@example.com',
  name: USER_NAME,
  orgId: 'summit',
  orgName: 'Summit Storage',
  accessProfile: ALL_PERMISSIONS,
  facilityIds: [FACILITY_ID],
}));

export const buildFacility = createBuilder<'Facility'>(() => ({
  id: FACILITY_ID,
  orgId: 'summit',
  name: 'Cedar Park',
  fmsType: 'fmsA',
  supportsOverlock: true,
  supportsDelinquency: true,
  timezone: 'America/Chicago',
  permissions: ALL_PERMISSIONS,
  openWalkCount: 0,
  lastWalk: null,
  fmsSyncedAt: TIMESTAMP,
}));

export const buildGroup = createBuilder<'UnitGroup'>(() => ({
  id: randomUUID(),
  facilityId: FACILITY_ID,
  name: 'A',
  sortOrder: 1,
  unitCount: 0,
  version: 1,
}));

export const buildUnit = createBuilder<'Unit'>(() => ({
  id: randomUUID(),
  facilityId: FACILITY_ID,
  groupId: GROUP_ID,
  number: '101',
  size: '10x10',
  status: 'occupied',
  delinquent: false,
  daysPastDue: 0,
  overlocked: false,
  walkOrder: 1,
  fmsUpdatedAt: TIMESTAMP,
}));

/** Groups "Group 1" to "Group N", with units numbered from 1 across all of them. */
export function buildGroupsWithUnits(groupCount: number, unitsPerGroup: number) {
  const groups = Array.from({ length: groupCount }, (_, index) =>
    buildGroup({ name: `Group ${index + 1}`, sortOrder: index + 1, unitCount: unitsPerGroup }),
  );
  const units = groups.flatMap(({ id: groupId }, groupIndex) =>
    Array.from({ length: unitsPerGroup }, (_, walkOrder) =>
      buildUnit({ groupId, walkOrder, number: String(groupIndex * unitsPerGroup + walkOrder + 1) }),
    ),
  );
  return { groups, units };
}

export const buildTemplate = createBuilder<'ChecklistTemplate'>(() => ({
  id: 'lock-check',
  name: 'Lock check',
  items: [
    { id: 'lock', label: 'Correct lock', required: true },
    { id: 'floor', label: 'Swept and dry', required: false },
  ],
}));

export const buildWalk = createBuilder<'Walk'>(() => ({
  id: randomUUID(),
  facilityId: FACILITY_ID,
  userId: USER_ID,
  userName: USER_NAME,
  type: 'full',
  templateId: null,
  templateName: null,
  checklistItems: [],
  groupIds: [],
  state: 'inProgress',
  isConflictCopy: false,
  startedAt: TIMESTAMP,
  completedAt: null,
  deviceCompletedAt: null,
}));

export const buildCheck = createBuilder<'UnitCheck'>(() => ({
  id: randomUUID(),
  walkId: randomUUID(),
  unitId: randomUUID(),
  result: 'ok',
  issueReasons: [],
  itemResults: {},
  checkedAt: TIMESTAMP,
}));

export const buildNote = createBuilder<'Note'>(() => ({
  id: randomUUID(),
  owner: { type: 'task', taskId: randomUUID() },
  text: 'Latch is bent',
  authorId: USER_ID,
  authorName: USER_NAME,
  createdAt: TIMESTAMP,
}));

export const buildPhoto = createBuilder<'Photo'>(() => ({
  id: randomUUID(),
  owner: { type: 'task', taskId: randomUUID() },
  storagePath: `${randomUUID()}.jpg`,
  width: 2048,
  height: 1536,
  authorId: USER_ID,
  authorName: USER_NAME,
  takenAt: TIMESTAMP,
}));

export const buildTask = createBuilder<'Task'>(() => ({
  id: randomUUID(),
  facilityId: FACILITY_ID,
  title: 'Replace bent latch',
  description: '',
  priority: 'normal',
  state: 'open',
  createdBy: USER_ID,
  createdByName: USER_NAME,
  createdAt: TIMESTAMP,
}));

export const buildDelinquencyAction = createBuilder<'DelinquencyAction'>(() => ({
  id: randomUUID(),
  unitId: randomUUID(),
  type: 'overlock',
  outcome: '',
  fmsState: 'applied',
  authorId: USER_ID,
  authorName: USER_NAME,
  createdAt: TIMESTAMP,
}));

export const buildReportSend = createBuilder<'ReportSend'>(() => ({
  id: randomUUID(),
  walkId: randomUUID(),
  recipients: ['manager@example.com'],
  state: 'queued',
  attempts: 0,
  failedRecipients: [],
  createdAt: TIMESTAMP,
}));
