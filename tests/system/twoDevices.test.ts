import { readTasks } from '@/data/tasks';
import { readGroups } from '@/data/units';
import { readChecks } from '@/data/walkChecks';
import { readOpenWalk } from '@/data/walks';
import {
  buildNoteAdd,
  buildTaskComplete,
  buildTaskCreate,
  buildTaskOwner,
  buildUnitCheck,
  buildUnitOwner,
  buildWalkComplete,
} from '@tests/support/operations';
import { startSmallStack } from '@tests/support/smallStack';
import type { Stack } from '@tests/support/stack';
import { startStackClient, type SyncClient } from '@tests/support/SyncClient';

let stack: Stack;
let phone: SyncClient;
let tablet: SyncClient;
let phoneWalkId: string;

/** The phone has a synced walk with one check; the tablet is offline and has not pulled it. */
async function startWalkOnPhone() {
  stack = await startSmallStack();
  phone = await startStackClient(stack);
  tablet = await startStackClient(stack);
  tablet.device.setOffline(true);
  phoneWalkId = await phone.startWalk();
  await phone.enqueue(buildUnitCheck(phoneWalkId, phone.unitIds[0]));
  await phone.drainOutbox();
}

async function reconnectTablet() {
  tablet.device.setOffline(false);
  await tablet.drainOutbox();
  await phone.drainOutbox();
}

function readServerWalks() {
  return stack.query(
    `SELECT state, is_conflict_copy AS "isConflictCopy",
       (SELECT count(*)::int FROM unit_checks WHERE walk_id = walks.id) AS "checkCount"
     FROM walks ORDER BY id != $1`,
    [phoneWalkId],
  );
}

describe('the same kind of walk, started offline on a second device', () => {
  let tabletWalkId: string;

  beforeAll(async () => {
    await startWalkOnPhone();
    tabletWalkId = await tablet.startWalk();
    await tablet.enqueue(buildUnitCheck(tabletWalkId, tablet.unitIds[1], 'issue'));
    await reconnectTablet();
  });

  it('joins the open walk', async () => {
    expect(await readServerWalks()).toEqual([
      { state: 'inProgress', isConflictCopy: false, checkCount: 2 },
    ]);
  });

  it("becomes the second device's open walk", async () => {
    expect(await tablet.readLocal(readOpenWalk, tablet.facilityId)).toMatchObject({
      id: phoneWalkId,
    });
  });

  it('shows both checks on the first device', async () => {
    const checks = await phone.storage.database.read((sql) => readChecks(sql, phoneWalkId));
    expect(checks.size).toBe(2);
  });

  it('accepts a note from a screen that still holds the old walk id', async () => {
    await tablet.enqueue(buildNoteAdd(buildUnitOwner(tabletWalkId, tablet.unitIds[1])));
    await tablet.drainOutbox();
    expect(await stack.query('SELECT walk_id FROM notes')).toEqual([{ walk_id: phoneWalkId }]);
  });
});

it('stores an offline walk with another scope separately', async () => {
  await startWalkOnPhone();
  const [group] = await tablet.readLocal(readGroups, tablet.facilityId);
  await tablet.startWalk({ groupIds: [group.id] });
  await reconnectTablet();
  expect(await readServerWalks()).toMatchObject([
    { isConflictCopy: false },
    { isConflictCopy: true },
  ]);
});

it('stores a walk that was completed offline separately', async () => {
  await startWalkOnPhone();
  await tablet.enqueue(buildWalkComplete(await tablet.startWalk()));
  await reconnectTablet();
  expect(await readServerWalks()).toMatchObject([{ state: 'inProgress' }, { state: 'completed' }]);
});

describe('offline work on a walk that the other device completed, saved as a separate walk', () => {
  beforeAll(async () => {
    await startWalkOnPhone();
    await reconnectTablet();
    tablet.device.setOffline(true);
    await tablet.enqueue(...tablet.unitIds.map((unitId) => buildUnitCheck(phoneWalkId, unitId)));
    await tablet.addPhoto(buildUnitOwner(phoneWalkId, tablet.unitIds[0]));
    await phone.enqueue(buildWalkComplete(phoneWalkId));
    await phone.drainOutbox();
    await reconnectTablet();
    await tablet.sync.saveAsSeparateWalk((await tablet.readFailureGroups())[0]);
    await tablet.drainOutbox();
  });

  it('is one completed walk beside the unchanged original', async () => {
    expect(await readServerWalks()).toMatchObject([
      { state: 'completed', checkCount: 1 },
      { state: 'completed', checkCount: tablet.unitIds.length },
    ]);
  });

  it('includes the photo with its bytes', async () => {
    const query = 'SELECT FROM photos WHERE storage_path IS NOT NULL AND walk_id != $1';
    expect(await stack.query(query, [phoneWalkId])).toHaveLength(1);
  });

  it('leaves nothing in the outbox', async () => {
    expect(await tablet.readOutbox()).toEqual([]);
  });
});

describe('a task completed by two users', () => {
  beforeAll(async () => {
    stack = await startSmallStack();
    phone = await startStackClient(stack);
    const creation = buildTaskCreate();
    const { taskId } = creation.payload;
    await phone.enqueue(creation);
    await phone.drainOutbox();
    tablet = await startStackClient(stack, 'manager');
    tablet.device.setOffline(true);
    for (const client of [tablet, phone]) {
      await client.enqueue(buildNoteAdd(buildTaskOwner(taskId)), buildTaskComplete(taskId));
    }
    await phone.drainOutbox();
    await reconnectTablet();
  });

  it('shows the completion that arrived first', async () => {
    expect(await tablet.readLocal(readTasks, tablet.facilityId)).toMatchObject([
      { completedByName: 'Site Staff', syncState: 'synced' },
    ]);
  });

  it('keeps both notes', async () => {
    expect(await stack.query('SELECT FROM notes')).toHaveLength(2);
  });
});
