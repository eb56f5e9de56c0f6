import { randomUUID } from 'node:crypto';

import { createJpeg } from '@tests/support/fakeServices/jpeg';
import * as outbox from '@tests/support/operations';
import { sampleFacilities, type Stack, type StackOptions, startStack } from '@tests/support/stack';

import type { Schemas } from '@/api/types';

import { type Caller, callOperation } from './sendOperation';

/** Part of every text that a user types in these tests. */
export const PRIVATE_TEXT = 'gate code 4821';
export const FOLLOW_UP_TEXT = `Promised to pay, ${PRIVATE_TEXT}`;
export const TASK_TEXT = `Replace the hasp, ${PRIVATE_TEXT}`;
export const RECIPIENT = 'owner@example.com';

/** Starts with the first twelve units of Cedar Park and of Harbor Road. */
export function startTwoFacilityStack(options: StackOptions = {}) {
  const facilities = sampleFacilities
    .filter(({ code }) => ['cedar-park', 'harbor-road'].includes(code))
    .map((facility) => ({ ...facility, units: facility.units.slice(0, 12) }));
  // With the smallest pool, a handler that holds two connections at once fails its test.
  const environment = { LATCHWALK_DATABASE_POOL_SIZE: '2', ...options.environment };
  return startStack({ facilities, ...options, environment });
}

export function buildReplayInput(facilityId: string, operations: Schemas['OutboxOperation'][]) {
  const deviceAt = '2027-01-08T13:00:00Z';
  const items = operations.map((operation) => ({ id: randomUUID(), deviceAt, ...operation }));
  return { body: { facilityId, items } };
}

async function findUnit(stack: Stack, number: string) {
  const [unit] = await stack.query<Record<'facilityId' | 'groupId' | 'unitId', string>>(
    `SELECT facility_id AS "facilityId", group_id AS "groupId", id AS "unitId"
     FROM units WHERE number = $1`,
    [number],
  );
  return unit;
}

/** Completes a walk at Cedar Park that has a record of every type, and returns their ids. */
export async function createRecords(stack: Stack, author: Caller) {
  const { facilityId, groupId, unitId } = await findUnit(stack, '104');
  const paidUnitId = (await findUnit(stack, '101')).unitId;
  const [walkId, taskId, actionId, sendId] = Array.from({ length: 4 }, () => randomUUID());
  const replayOperations = (...operations: Schemas['OutboxOperation'][]) =>
    callOperation(author, 'replayOutbox', buildReplayInput(facilityId, operations));

  const check = outbox.buildUnitCheck(walkId, unitId, 'issue');
  check.payload.issueReasons = ['paidStillOverlocked', 'leak'];
  const note = outbox.buildNoteAdd(outbox.buildUnitOwner(walkId, unitId), PRIVATE_TEXT);
  const photo = outbox.buildPhotoAdd(outbox.buildTaskOwner(taskId));
  const { photoId } = photo.payload;
  await replayOperations(
    outbox.buildWalkStart({ walkId }),
    check,
    note,
    outbox.buildTaskCreate({ taskId, walkId, unitId, title: TASK_TEXT }),
    outbox.buildNoteAdd(outbox.buildTaskOwner(taskId), TASK_TEXT),
    photo,
    outbox.buildReportSettingUpdate([RECIPIENT]),
  );
  await callOperation(author, 'uploadPhoto', { body: { photoId, file: createJpeg() } });
  await callOperation(author, 'setOverlock', {
    path: { unitId: paidUnitId },
    body: { id: randomUUID(), walkId, overlocked: true },
  });
  await callOperation(author, 'logFollowUp', {
    path: { unitId },
    body: { id: actionId, walkId, type: 'call', outcome: FOLLOW_UP_TEXT, note: FOLLOW_UP_TEXT },
  });
  await replayOperations(outbox.buildWalkComplete(walkId));
  await callOperation(author, 'emailReport', { path: { walkId }, body: { id: sendId } });

  const { noteId } = note.payload;
  return { facilityId, groupId, unitId, walkId, taskId, noteId, photoId, actionId, sendId };
}

export type Records = Awaited<ReturnType<typeof createRecords>>;

/** Starts a stack in which the `staff` login has created the records. */
export async function startWithRecords() {
  const stack = await startTwoFacilityStack();
  const author = { apiUrl: stack.apiUrl, token: (await stack.signIn('staff')).token };
  return { stack, author, records: await createRecords(stack, author) };
}

export type RecordsFixture = Awaited<ReturnType<typeof startWithRecords>>;
