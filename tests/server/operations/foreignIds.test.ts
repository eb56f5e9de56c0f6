import { randomUUID } from 'node:crypto';

import * as outbox from '@tests/support/operations';
import { findFacility } from '@tests/support/stackFacility';

import type { Schemas } from '@/api/types';

import { buildReplayInput, type Records, type RecordsFixture, startWithRecords } from './records';
import { listErrorCodes, sendOperation } from './sendOperation';

// The author of the Cedar Park records is assigned to Harbor Road too, and sends their ids there.
let fixture: RecordsFixture;
let foreign: Records;
let own: { facilityId: string; unitId: string; walkId: string };

async function replayOperation(operation: Schemas['OutboxOperation']) {
  const input = buildReplayInput(own.facilityId, [operation]);
  return listErrorCodes((await sendOperation(fixture.author, 'replayOutbox', input)).body);
}

function replaceFields<Operation extends Schemas['OutboxOperation']>(
  operation: Operation,
  fields: object,
) {
  return { ...operation, payload: { ...operation.payload, ...fields } };
}

const buildOwnOwner = () => outbox.buildUnitOwner(own.walkId, own.unitId);

beforeAll(async () => {
  fixture = await startWithRecords();
  foreign = fixture.records;
});
beforeEach(async () => {
  const { id: facilityId } = await findFacility(fixture.stack, 'harbor-road');
  const [unit] = await fixture.stack.query('SELECT id FROM units WHERE facility_id = $1', [
    facilityId,
  ]);
  own = { facilityId, unitId: unit.id, walkId: randomUUID() };
  await replayOperation(outbox.buildWalkStart({ walkId: own.walkId, hasPendingCompletion: true }));
});
afterAll(() => fixture.stack.stop());

it.each<[string, string, () => Schemas['OutboxOperation']]>([
  [
    'walk.start with its walk id',
    'id_conflict',
    () => outbox.buildWalkStart({ walkId: foreign.walkId }),
  ],
  [
    'walk.start with its group',
    'not_found',
    () => outbox.buildWalkStart({ groupIds: [foreign.groupId] }),
  ],
  ['walk.complete for its walk', 'walk_not_found', () => outbox.buildWalkComplete(foreign.walkId)],
  [
    'unit.check in its walk',
    'walk_not_found',
    () => outbox.buildUnitCheck(foreign.walkId, own.unitId),
  ],
  [
    'unit.check for its unit',
    'unit_not_found',
    () => outbox.buildUnitCheck(own.walkId, foreign.unitId),
  ],
  [
    'note.add on its task',
    'task_not_found',
    () => outbox.buildNoteAdd(outbox.buildTaskOwner(foreign.taskId)),
  ],
  [
    'note.add with its note id',
    'id_conflict',
    () => replaceFields(outbox.buildNoteAdd(buildOwnOwner()), { noteId: foreign.noteId }),
  ],
  [
    'photo.add with its photo id',
    'id_conflict',
    () => replaceFields(outbox.buildPhotoAdd(buildOwnOwner()), { photoId: foreign.photoId }),
  ],
  [
    'photo.delete for its photo',
    'photo_not_found',
    () => outbox.buildPhotoDelete(buildOwnOwner(), foreign.photoId),
  ],
  [
    'task.create with its task id',
    'id_conflict',
    () => outbox.buildTaskCreate({ taskId: foreign.taskId }),
  ],
  [
    'task.create for its unit',
    'unit_not_found',
    () => outbox.buildTaskCreate({ unitId: foreign.unitId }),
  ],
  ['task.complete for its task', 'task_not_found', () => outbox.buildTaskComplete(foreign.taskId)],
])('protects another facility from %s (%s)', async (_name, expectedCode, buildOperation) => {
  expect(await replayOperation(buildOperation())).toEqual([expectedCode]);
});

it("refuses a follow-up that reuses the id of another facility's action", async () => {
  const { body } = await sendOperation(fixture.author, 'logFollowUp', {
    path: own,
    body: { id: foreign.actionId, type: 'call', outcome: 'No answer' },
  });

  expect(listErrorCodes(body)).toEqual(['id_conflict']);
});

it("refuses a follow-up in another facility's walk", async () => {
  const { body } = await sendOperation(fixture.author, 'logFollowUp', {
    path: own,
    body: { id: randomUUID(), walkId: foreign.walkId, type: 'call', outcome: 'No answer' },
  });

  expect(listErrorCodes(body)).toEqual(['walk_not_found']);
});

it("refuses an email that reuses the id of another facility's send", async () => {
  await replayOperation(outbox.buildWalkComplete(own.walkId));

  const { body } = await sendOperation(fixture.author, 'emailReport', {
    path: own,
    body: { id: foreign.sendId, recipients: ['manager@example.com'] },
  });

  expect(listErrorCodes(body)).toEqual(['id_conflict']);
});
