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
import type { Stack } from '@tests/support/stack';
import { startStackClient, type SyncClient } from '@tests/support/SyncClient';
import { setUserAccess, type UserAccess } from '@tests/support/userAccess';

const UNIT_COUNT = 10;

let stack: Stack;
let client: SyncClient;

async function startClient() {
  stack = await startSmallStack({ unitCount: UNIT_COUNT });
  client = await startStackClient(stack);
}

async function changeAccessAndSync(access: UserAccess) {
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

async function countTasks() {
  return (await client.readLocal(readTasks, client.facilityId)).length;
}

async function countUnitsWithDelinquencyData() {
  const units = await client.readLocal(readUnits, client.facilityId);
  return units.filter((unit) => 'delinquent' in unit).length;
}

it("delivers a colleague's completion from before the change", async () => {
  await startClient();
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

describe.each([
  { permission: 'canTasks', countRecords: countTasks, expectedCount: 1 },
  {
    permission: 'canDelinquency',
    countRecords: countUnitsWithDelinquencyData,
    expectedCount: UNIT_COUNT,
  },
])('the cached data that needs $permission', ({ permission, countRecords, expectedCount }) => {
  let countWhileRevoked: number;

  beforeAll(async () => {
    await startClient();
    await createSyncedTask();
    await changeAccessAndSync({ [permission]: false });
    countWhileRevoked = await countRecords();
    await changeAccessAndSync({ [permission]: true });
  });

  it('is removed when the permission is revoked', () => {
    expect(countWhileRevoked).toBe(0);
  });

  it('returns when the permission is granted again', async () => {
    expect(await countRecords()).toBe(expectedCount);
  });
});

describe('a walk finished offline at a facility that is then unassigned', () => {
  async function finishWalkAndLoseAccess() {
    await startClient();
    const walkId = await client.startWalk();
    await client.drainOutbox();
    client.device.setOffline(true);
    await client.enqueue(buildUnitCheck(walkId, client.unitIds[0]), buildWalkComplete(walkId));
    await changeAccessAndSync({ isAssigned: false });
  }

  describe('before access returns', () => {
    beforeAll(finishWalkAndLoseAccess);

    it('stays in the outbox as failed', () => {
      expect(client.status.failedCount).toBe(2);
    });

    it('does not keep the facility in the list', async () => {
      expect(await client.storage.database.read(readFacilities)).toEqual([]);
    });
  });

  it('is not merged with a walk started after access returns', async () => {
    await finishWalkAndLoseAccess();
    await changeAccessAndSync({ isAssigned: true });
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
