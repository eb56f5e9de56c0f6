import { readTasks } from '@/data/tasks';
import { readUnits } from '@/data/units';
import { readFacilities } from '@/sync/cache/facilityCache';
import {
  buildTaskComplete,
  buildTaskCreate,
  buildUnitCheck,
  buildWalkComplete,
} from '@tests/support/operations';
import { startSmallStack } from '@tests/support/smallStack';
import { startStackClient } from '@tests/support/SyncClient';
import { setUserAccess } from '@tests/support/userAccess';

let stack;
let client;

beforeEach(async () => {
  stack = await startSmallStack();
  client = await startStackClient(stack);
});

async function changeAccessAndSync(access) {
  await setUserAccess(stack, client.session.user.id, access);
  client.device.setOffline(false);
  await client.drainOutbox();
}

async function createSyncedTask() {
  const creation = buildTaskCreate();
  await client.enqueue(creation);
  await client.drainOutbox();
  return creation.payload.taskId;
}

it("delivers a colleague's completion from before the change", async () => {
  const taskId = await createSyncedTask();
  client.device.setOffline(true);
  const colleague = await startStackClient(stack, 'manager');
  await colleague.enqueue(buildTaskComplete(taskId));
  await colleague.drainOutbox();
  await changeAccessAndSync({ canReports: false });
  expect(await client.readLocal(readTasks, client.facilityId)).toMatchObject([
    { state: 'complete' },
  ]);
});

it('holds tasks only while they are permitted', async () => {
  await createSyncedTask();
  const taskCounts = [];
  for (const canTasks of [false, true]) {
    await changeAccessAndSync({ canTasks });
    taskCounts.push((await client.readLocal(readTasks, client.facilityId)).length);
  }
  expect(taskCounts).toEqual([0, 1]);
});

it('holds the delinquency of units only while it is permitted', async () => {
  const observations = [];
  for (const canDelinquency of [false, true]) {
    await changeAccessAndSync({ canDelinquency });
    const units = await client.readLocal(readUnits, client.facilityId);
    observations.push(units.filter((unit) => 'delinquent' in unit).length);
  }
  expect(observations).toEqual([0, client.unitIds.length]);
});

describe('a walk finished offline at a facility that is then unassigned', () => {
  beforeEach(async () => {
    const walkId = await client.startWalk();
    await client.drainOutbox();
    client.device.setOffline(true);
    await client.enqueue(buildUnitCheck(walkId, client.unitIds[0]), buildWalkComplete(walkId));
    await changeAccessAndSync({ isAssigned: false });
  });

  it('stays in the outbox while the facility leaves the list', async () => {
    const facilities = await client.storage.database.read(readFacilities);
    expect({ facilities, failedCount: client.status.failedCount }).toEqual({
      facilities: [],
      failedCount: 2,
    });
  });

  it('is not merged with a walk started after access returns', async () => {
    await changeAccessAndSync({});
    await client.enqueue(buildUnitCheck(await client.startWalk(), client.unitIds[0], 'issue'));
    await client.drainOutbox();
    await client.sync.retryFailures((await client.readFailureGroups())[0]);
    await client.drainOutbox();
    const query =
      'SELECT state, result FROM walks JOIN unit_checks ON walk_id = walks.id ORDER BY result';
    expect(await stack.query(query)).toEqual([
      { state: 'completed', result: 'ok' },
      { state: 'inProgress', result: 'issue' },
    ]);
  });
});
