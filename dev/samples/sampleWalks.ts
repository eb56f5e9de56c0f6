import type { Schemas } from '../../app/api/types';

export interface SampleIssue {
  /** The index of the unit within the walk's scope. */
  unitIndex: number;
  reason: Schemas['IssueReason'];
  note: string;
  photoCount?: number;
  task?: { title: string; priority: Schemas['TaskPriority']; dueInDays?: number };
}

export interface SampleWalk {
  login: string;
  facilityName: string;
  daysAgo: number;
  templateId?: string;
  /** Limits the scope to the first groups. */
  groupCount?: number;
  uncheckedCount?: number;
  issues: SampleIssue[];
  fmsActions?: { unitNumber: string; route: 'overlock' | 'delinquency'; body: object }[];
  reportRecipient?: string;
}

/** In the order of completion. */
export const SAMPLE_WALKS: SampleWalk[] = [
  {
    login: 'manager',
    facilityName: 'Mesa Gateway',
    daysAgo: 4,
    uncheckedCount: 34,
    issues: [{ unitIndex: 40, reason: 'pests', note: 'Wasp nest above the door track.' }],
  },
  {
    login: 'staff',
    facilityName: 'Cedar Park',
    daysAgo: 3,
    uncheckedCount: 72,
    reportRecipient: 'owner@example.com',
    issues: [
      {
        unitIndex: 24,
        reason: 'doorOrLatch',
        note: 'Latch is bent and will not slide.',
        photoCount: 2,
        task: { title: 'Replace bent latch', priority: 'high', dueInDays: 1 },
      },
      {
        unitIndex: 130,
        reason: 'other',
        note: 'The hallway light above this door is out.',
        task: { title: 'Change hallway light', priority: 'low', dueInDays: 10 },
      },
    ],
  },
  {
    login: 'manager',
    facilityName: 'Cedar Park',
    daysAgo: 2,
    templateId: 'vacant-unit',
    groupCount: 3,
    reportRecipient: 'bounce@example.com',
    issues: [
      {
        unitIndex: 2,
        reason: 'doorOrLatch',
        note: 'Door sticks halfway up. The track needs oil.',
        photoCount: 1,
      },
    ],
  },
  {
    login: 'staff',
    facilityName: 'Cedar Park',
    daysAgo: 1,
    uncheckedCount: 3,
    fmsActions: [
      { unitNumber: '433', route: 'overlock', body: { overlocked: true } },
      {
        unitNumber: '305',
        route: 'delinquency',
        body: { type: 'call', outcome: 'Promised to pay on Friday' },
      },
    ],
    reportRecipient: 'owner@example.com',
    issues: [
      {
        unitIndex: 61,
        reason: 'unexpectedLock',
        note: 'Brass padlock on the hasp. Not one of ours.',
        photoCount: 2,
        task: { title: 'Find out whose lock it is', priority: 'high', dueInDays: 1 },
      },
      { unitIndex: 63, reason: 'overlockMissing', note: 'Tenant lock only.', photoCount: 1 },
      {
        unitIndex: 127,
        reason: 'leak',
        note: 'Water under the door.',
        photoCount: 1,
        task: { title: 'Check the roof seam', priority: 'normal', dueInDays: 4 },
      },
      {
        unitIndex: 210,
        reason: 'trash',
        note: 'Boxes left in the hallway.',
        task: { title: 'Clear boxes from the hallway', priority: 'normal' },
      },
    ],
  },
  {
    login: 'staff',
    facilityName: 'Harbor Road',
    daysAgo: 0,
    issues: [
      {
        unitIndex: 11,
        reason: 'noLock',
        note: 'Door closed, but there is no lock on it.',
        photoCount: 1,
      },
    ],
  },
  { login: 'manager', facilityName: 'Northfield', daysAgo: 0, issues: [] },
];
