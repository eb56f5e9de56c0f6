import { randomUUID } from 'node:crypto';

import { createJpeg } from '@tests/support/fakeServices/jpeg';
import * as outbox from '@tests/support/operations';

import { type OperationId, OPERATIONS } from './openapi';
import {
  buildReplayInput,
  FOLLOW_UP_TEXT,
  PRIVATE_TEXT,
  RECIPIENT,
  type Records,
  TASK_TEXT,
} from './records';
import type { OperationInput } from './sendOperation';

interface OperationCase {
  /** What a caller needs: nothing, a session, or a session assigned to the records' facility. */
  access: 'public' | 'session' | 'facility';
  /** The permission that this input needs as well. */
  permission?: 'overlock' | 'delinquency' | 'tasks' | 'reports';
  /** Builds a well-formed input; unless `access` is public, it succeeds for the records' author. */
  buildInput: (records: Records) => OperationInput;
}

const WEBSOCKET_HEADERS = {
  Connection: 'Upgrade',
  Upgrade: 'websocket',
  'Sec-WebSocket-Version': '13',
  'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
};

/** Builds a whole walk, with one outbox operation of each kind. */
function buildWalkOperations({ groupId, unitId }: Records) {
  const [walkId, taskId] = [randomUUID(), randomUUID()];
  const owner = outbox.buildUnitOwner(walkId, unitId);
  const photo = outbox.buildPhotoAdd(owner);
  const check = outbox.buildUnitCheck(walkId, unitId, 'issue');
  Object.assign(check.payload, { issueReasons: ['leak'], itemResults: { lock: 'fail' } });
  return [
    outbox.buildWalkStart({
      walkId,
      groupIds: [groupId],
      type: 'checklist',
      templateId: 'lock-check',
      templateName: 'Lock check',
      checklistItems: [{ id: 'lock', label: 'Correct lock', required: true }],
      hasPendingCompletion: true,
    }),
    check,
    outbox.buildNoteAdd(owner, PRIVATE_TEXT),
    photo,
    outbox.buildPhotoDelete(owner, photo.payload.photoId),
    outbox.buildTaskCreate({ taskId, walkId, unitId, title: TASK_TEXT, dueDate: '2027-01-09' }),
    outbox.buildTaskComplete(taskId),
    outbox.buildReportSettingUpdate([RECIPIENT]),
    outbox.buildWalkComplete(walkId),
  ];
}

const buildEmptyInput = () => ({});
const buildPathInput = (records: Records) => ({ path: records });

/** A new route needs an entry here, which puts it under every test of this directory. */
export const OPERATION_CASES: Record<OperationId, OperationCase> = {
  getHealth: { access: 'public', buildInput: buildEmptyInput },
  getReadiness: { access: 'public', buildInput: buildEmptyInput },
  startSso: {
    access: 'public',
    buildInput: () => ({
      body: { redirectUri: 'latchwalk://sign-in', codeChallenge: '0'.repeat(64) },
    }),
  },
  getWorkEmailPage: { access: 'public', buildInput: () => ({ query: { attempt: randomUUID() } }) },
  submitWorkEmail: {
    access: 'public',
    buildInput: () => ({ body: { attempt: randomUUID(), email: 'staff@example.com' } }),
  },
  handleSsoCallback: {
    access: 'public',
    buildInput: () => ({ query: { state: randomUUID(), code: 'code' } }),
  },
  completeSso: {
    access: 'public',
    buildInput: () => ({ body: { code: 'code', codeVerifier: 'verifier' } }),
  },

  getMe: { access: 'session', buildInput: buildEmptyInput },
  signOut: { access: 'session', buildInput: buildEmptyInput },
  listFacilities: { access: 'session', buildInput: buildEmptyInput },
  openLiveUpdates: { access: 'session', buildInput: () => ({ headers: WEBSOCKET_HEADERS }) },

  listGroups: { access: 'facility', buildInput: buildPathInput },
  listUnits: { access: 'facility', buildInput: buildPathInput },
  listChanges: { access: 'facility', buildInput: buildPathInput },
  listWalks: { access: 'facility', buildInput: buildPathInput },
  getCompletedWalk: { access: 'facility', buildInput: buildPathInput },
  listAuditEvents: { access: 'facility', buildInput: buildPathInput },
  startWalk: {
    access: 'facility',
    buildInput: ({ facilityId, groupId }) => ({
      body: { facilityId, type: 'checklist', templateId: 'lock-check', groupIds: [groupId] },
    }),
  },
  replayOutbox: {
    access: 'facility',
    buildInput: (records) => buildReplayInput(records.facilityId, buildWalkOperations(records)),
  },

  uploadPhoto: {
    access: 'facility',
    permission: 'tasks',
    buildInput: ({ photoId }) => ({ body: { photoId, file: createJpeg() } }),
  },
  getPhoto: {
    access: 'facility',
    permission: 'tasks',
    buildInput: ({ photoId }) => ({ path: { storagePath: `${photoId}.jpg` } }),
  },
  setOverlock: {
    access: 'facility',
    permission: 'overlock',
    buildInput: ({ unitId, walkId }) => ({
      path: { unitId },
      body: { id: randomUUID(), walkId, overlocked: true },
    }),
  },
  logFollowUp: {
    access: 'facility',
    permission: 'delinquency',
    buildInput: ({ unitId, walkId }) => ({
      path: { unitId },
      body: {
        id: randomUUID(),
        walkId,
        type: 'call',
        outcome: FOLLOW_UP_TEXT,
        note: FOLLOW_UP_TEXT,
      },
    }),
  },
  getReport: { access: 'facility', permission: 'reports', buildInput: buildPathInput },
  getPrintableReport: { access: 'facility', permission: 'reports', buildInput: buildPathInput },
  emailReport: {
    access: 'facility',
    permission: 'reports',
    buildInput: ({ walkId }) => ({
      path: { walkId },
      body: { id: randomUUID(), recipients: [RECIPIENT] },
    }),
  },
};

/** Every operation of openapi.json, with its case. */
export const CASES = OPERATIONS.map((operation) => ({
  ...operation,
  ...OPERATION_CASES[operation.id],
}));

/** The cases that leave their caller signed in. */
export const REPEATABLE_CASES = CASES.filter(({ id }) => id !== 'signOut');
