import { readOpenWalk } from '@/data/walks';
import { FACILITY_ID } from '@tests/support/builders';
import { buildErrorResponse } from '@tests/support/fakeApi';
import {
  buildNoteAdd,
  buildPhotoDelete,
  buildReportSettingUpdate,
  buildTaskComplete,
  buildTaskCreate,
  buildTaskOwner,
  buildUnitCheck,
  buildWalkComplete,
} from '@tests/support/operations';
import { startFakeApiClient } from '@tests/support/SyncClient';
import { waitUntil } from '@tests/support/waitUntil';

import { startSyncedWalk } from './walkSetup';

/** Has the API reject whatever `queueWork` queues, and returns the first failure group. */
async function rejectWork({ api, client }, code, queueWork) {
  api.getRejection = () => code;
  await queueWork();
  await client.drainOutbox();
  api.getRejection = () => undefined;
  return (await client.readFailureGroups())[0];
}

async function rejectCheck() {
  const walk = await startSyncedWalk();
  const group = await rejectWork(walk, 'facility_not_assigned', () =>
    walk.client.enqueue(buildUnitCheck(walk.walkId, walk.unitId)),
  );
  return { ...walk, group };
}

describe('a failed item', () => {
  it('stays visible with its content', async () => {
    const { readCheck } = await rejectCheck();
    expect(await readCheck()).toMatchObject({ result: 'ok', syncState: 'failed' });
  });

  it('does not cover a newer check', async () => {
    const { client, walkId, unitId, readCheck } = await rejectCheck();
    await client.enqueue(buildUnitCheck(walkId, unitId, 'issue'));
    await client.drainOutbox();
    expect(await readCheck()).toMatchObject({ result: 'issue', syncState: 'synced' });
  });

  it.each([
    ['removed by a later check of its unit', 0, 0],
    ['kept after a check of another unit', 1, 1],
  ])('is %s', async (_, unitIndex, expectedCount) => {
    const { client, walkId } = await rejectCheck();
    await client.enqueue(buildUnitCheck(walkId, client.unitIds[unitIndex]));
    expect(client.status.failedCount).toBe(expectedCount);
  });

  it('is removed by a report setting that was already queued behind it', async () => {
    const { api, client } = await startFakeApiClient();
    api.getRejection = ({ payload }) =>
      payload.recipients.length > 0 ? 'invalid_recipient' : undefined;
    await client.enqueue(buildReportSettingUpdate(['invalid']), buildReportSettingUpdate([]));
    await client.drainOutbox();
    expect(client.status.failedCount).toBe(0);
  });

  it('is removed by the deletion of its photo', async () => {
    const { api, client, owner } = await startSyncedWalk();
    const { lead } = await rejectWork({ api, client }, 'photo_limit_reached', () =>
      client.addPhoto(owner),
    );
    await client.enqueue(buildPhotoDelete(owner, lead.photoId));
    expect(client.status.failedCount).toBe(0);
  });

  it('is grouped with the other items of its walk', async () => {
    const { api, client, walkId } = await startSyncedWalk();
    const checks = client.unitIds.map((unitId) => buildUnitCheck(walkId, unitId));
    const group = await rejectWork({ api, client }, 'facility_not_assigned', () =>
      client.enqueue(...checks),
    );
    expect(group.entries).toHaveLength(checks.length);
  });
});

describe('Try again', () => {
  it('resends the same content under a new item id', async () => {
    const { api, client, group } = await rejectCheck();
    await client.sync.retryFailures(group);
    await client.drainOutbox();
    const { id, kind, payload, deviceAt } = group.lead;
    expect(api.appliedItems).toEqual([
      { id: expect.not.stringMatching(id), kind, payload, deviceAt },
    ]);
  });

  it('sends once if pressed twice', async () => {
    const { api, client, group } = await rejectCheck();
    await Promise.all([client.sync.retryFailures(group), client.sync.retryFailures(group)]);
    await client.drainOutbox();
    expect(api.appliedItems).toHaveLength(1);
  });

  it('keeps the item ahead of a completion that was queued after it', async () => {
    const { api, client, group, walkId } = await rejectCheck();
    await Promise.all([
      client.enqueue(buildWalkComplete(walkId)),
      client.sync.retryFailures(group),
    ]);
    await client.drainOutbox();
    expect(api.appliedItems.map((item) => item.kind)).toEqual(['unit.check', 'walk.complete']);
  });
});

describe('Discard', () => {
  it("returns to the server's value", async () => {
    const { client, group, readCheck } = await rejectCheck();
    await client.sync.discardFailures(group);
    expect(await readCheck()).toBeUndefined();
  });

  it('of a task also discards its dependents', async () => {
    const { api, client } = await startFakeApiClient();
    const group = await rejectWork({ api, client }, 'permission_denied', () =>
      client.enqueue(buildTaskCreate()),
    );
    const { taskId } = group.lead;
    client.device.setOffline(true);
    await client.addPhoto(buildTaskOwner(taskId));
    await client.enqueue(buildNoteAdd(buildTaskOwner(taskId)), buildTaskComplete(taskId));
    await client.sync.discardFailures(group);
    expect(await client.readOutbox()).toEqual([]);
  });

  it('of a photo deletes its file', async () => {
    const { api, client, owner } = await startSyncedWalk();
    const group = await rejectWork({ api, client }, 'photo_limit_reached', () =>
      client.addPhoto(owner),
    );
    await client.sync.discardFailures(group);
    expect(await client.device.services.files.listFileNames(client.storage.photoDirectory)).toEqual(
      [],
    );
  });

  it('of an upload deletes the photo on the server', async () => {
    const { api, client, owner } = await startSyncedWalk();
    api.interceptRequests('/photos', () => buildErrorResponse(422, 'invalid_image'));
    const group = await rejectWork({ api, client }, undefined, () => client.addPhoto(owner));
    await client.sync.discardFailures(group);
    await client.drainOutbox();
    expect(api.appliedItems.map((item) => item.kind)).toEqual(['photo.add', 'photo.delete']);
  });
});

describe('a walk whose start was rejected', () => {
  async function rejectStart() {
    const { api, client } = await startFakeApiClient();
    api.getRejection = ({ kind }) => (kind === 'walk.start' ? 'invalid_request' : 'walk_not_found');
    const walkId = await client.startWalk({ type: 'checklist', templateId: 'lock-check' });
    await client.enqueue(buildUnitCheck(walkId, client.unitIds[0]));
    await client.drainOutbox();
    api.getRejection = () => undefined;
    const [startGroup, contentGroup] = await client.readFailureGroups();
    return { api, client, startGroup, contentGroup };
  }

  it('is retried as a whole', async () => {
    const { api, client, contentGroup } = await rejectStart();
    await client.sync.retryFailures(contentGroup);
    await client.drainOutbox();
    expect(api.appliedItems.map((item) => item.kind)).toEqual(['walk.start', 'unit.check']);
  });

  it('resends an item that was in flight when the start was retried', async () => {
    const { api, client, startGroup } = await rejectStart();
    api.getRejection = ({ kind }) =>
      kind !== 'walk.start' && api.appliedItems.length === 0 ? 'walk_not_found' : undefined;
    const requestCount = api.getRequests('/outbox/replay').length;
    const releaseRequests = api.holdRequests('/outbox/replay');
    await client.enqueue(buildWalkComplete(startGroup.lead.walkId));
    await waitUntil(() => api.getRequests('/outbox/replay').length > requestCount);
    await client.sync.retryFailures(startGroup);
    releaseRequests();
    await client.drainOutbox();
    expect(api.appliedItems.map((item) => item.kind)).toEqual([
      'walk.start',
      'unit.check',
      'walk.complete',
    ]);
  });

  it('offers a separate walk only once the start is discarded', async () => {
    const { client, startGroup, contentGroup } = await rejectStart();
    await client.sync.discardFailures(startGroup);
    const groups = [contentGroup, ...(await client.readFailureGroups())];
    expect(groups.map((group) => group.canSaveAsSeparateWalk)).toEqual([false, true]);
  });

  it('passes its definition on to the separate walk', async () => {
    const { api, client, startGroup, contentGroup } = await rejectStart();
    await client.sync.discardFailures(startGroup);
    await client.sync.saveAsSeparateWalk(contentGroup);
    await client.drainOutbox();
    expect(api.database.getRecords('walks')).toMatchObject([
      { templateId: 'lock-check', state: 'completed' },
    ]);
  });
});

it('keeps a walk locked while its completion has failed', async () => {
  const { api, client, walkId } = await startSyncedWalk();
  await rejectWork({ api, client }, 'facility_not_assigned', () =>
    client.enqueue(buildWalkComplete(walkId)),
  );
  expect(await client.readLocal(readOpenWalk, FACILITY_ID)).toBeNull();
});

it('creates one separate walk if "Save as a separate walk" is pressed twice', async () => {
  const { api, client, owner } = await startSyncedWalk();
  const group = await rejectWork({ api, client }, 'walk_completed', () => client.addPhoto(owner));
  await Promise.all([client.sync.saveAsSeparateWalk(group), client.sync.saveAsSeparateWalk(group)]);
  await client.drainOutbox();
  expect(api.appliedItems.map((item) => item.kind)).toEqual([
    'walk.start',
    'photo.add',
    'walk.complete',
  ]);
});
