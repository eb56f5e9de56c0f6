import {
  buildNoteAdd,
  buildUnitCheck,
  buildUnitOwner,
  buildWalkComplete,
} from '@tests/support/operations';
import type { Stack } from '@tests/support/stack';
import { startStackClient, type SyncClient } from '@tests/support/SyncClient';

import { blockWrites } from './blockWrites';
import { BACKEND_CRASH, DATABASE_CRASH } from './crashes';
import { UNIT_COUNT } from './recoveryStack';

/** Syncs the first half of a walk, and returns the operations that finish it. */
async function syncHalfOfWalk(client: SyncClient) {
  const walkId = await client.startWalk();
  const checks = client.unitIds.map((unitId) => buildUnitCheck(walkId, unitId));
  await client.enqueue(...checks.slice(0, UNIT_COUNT / 2));
  await client.drainOutbox();
  const note = buildNoteAdd(buildUnitOwner(walkId, client.unitIds[0]), 'Latch is bent');
  return [...checks.slice(UNIT_COUNT / 2), note, buildWalkComplete(walkId)];
}

describe.each([
  { ...BACKEND_CRASH, moment: 'before', timing: 'IMMEDIATE' },
  { ...BACKEND_CRASH, moment: 'during', timing: 'DEFERRED' },
  { ...DATABASE_CRASH, moment: 'during', timing: 'DEFERRED' },
])('when $name $moment the commit of a batch', ({ prepareCrash, timing }) => {
  let stack: Stack;

  beforeAll(async () => {
    const crash = await prepareCrash();
    stack = crash.stack;
    const client = await startStackClient(stack);
    const remainingOperations = await syncHalfOfWalk(client);
    const block = await blockWrites(stack, 'INSERT ON audit_events', timing);

    await client.enqueue(...remainingOperations);
    await block.waitUntilBlocked();
    await crash.crashAndRestart();
    await block.unblockWrites();
    await client.waitUntilOutboxIsEmpty();
  });

  it('completes the walk with every check', async () => {
    expect(await stack.query('SELECT state, checked_count FROM walks')).toEqual([
      { state: 'completed', checked_count: UNIT_COUNT },
    ]);
  });

  it('stores the note once', async () => {
    expect(await stack.query('SELECT text FROM notes')).toEqual([{ text: 'Latch is bent' }]);
  });

  it('audits each check once', async () => {
    const events = await stack.query("SELECT FROM audit_events WHERE action = 'unit.checked'");

    expect(events).toHaveLength(UNIT_COUNT);
  });
});
