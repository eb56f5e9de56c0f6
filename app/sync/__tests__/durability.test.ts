import { randomUUID } from 'node:crypto';

import { readNotes } from '@/data/attachments';
import { readDraft, writeDraft } from '@/database/drafts';
import { StorageError } from '@/database/StorageError';
import { buildTask, buildUser, FACILITY_ID } from '@tests/support/builders';
import { buildErrorResponse } from '@tests/support/fakeApi';
import { buildNoteAdd, buildUnitCheck } from '@tests/support/operations';
import { SyncClient } from '@tests/support/SyncClient';
import { waitUntil } from '@tests/support/waitUntil';

import { startSyncedWalk } from './walkSetup';

const waitForever = () => new Promise<never>(() => {});

it.each([
  ['before the request arrives', '/outbox/replay', waitForever],
  ['after the server commits', '/outbox/replay', (_, forward) => forward().then(waitForever)],
  ['before the confirming pull', /changes$/, waitForever],
])('delivers three notes once and in order over a restart %s', async (_, path, interceptor) => {
  const { api, client, owner } = await startSyncedWalk();
  const removeInterceptor = api.interceptRequests(path, interceptor);
  for (const text of ['one', 'two', 'three']) await client.enqueue(buildNoteAdd(owner, text));
  await waitUntil(() => api.getRequests(path).length > 0);
  removeInterceptor();

  await client.restart();
  await client.drainOutbox();

  expect(api.appliedItems.map((item) => item.payload.text)).toEqual(['one', 'two', 'three']);
});

it('delivers a note once if its acknowledgement cannot be stored at first', async () => {
  const { api, client, owner } = await startSyncedWalk();
  await client.enqueue(buildNoteAdd(owner));
  client.device.services.sqlite.failStatements(/^COMMIT/);
  await client.sync.refresh();
  client.device.services.sqlite.failStatements(null);
  await client.drainOutbox();
  expect(api.appliedItems).toHaveLength(1);
});

it('shows a note once while both the outbox and the cache hold it', async () => {
  const { api, client, owner, readUnitNotes } = await startSyncedWalk();
  api.interceptRequests('/outbox/replay', (_, forward) => forward().then(() => null));
  await client.enqueue(buildNoteAdd(owner));
  await client.sync.refresh();
  expect(await readUnitNotes()).toHaveLength(1);
});

it('keeps two saves that overlap a failing refresh', async () => {
  const { api, client, owner, readUnitNotes } = await startSyncedWalk();
  const { database } = client.storage;
  const write = database.write;
  const saves: Promise<void>[] = [];
  client.device.services.sqlite.failStatements(/INSERT INTO tasks/);
  jest.spyOn(database, 'write').mockImplementationOnce((task) =>
    write((sql) => {
      saves.push(
        client.enqueue(buildNoteAdd(owner, 'one')),
        client.enqueue(buildNoteAdd(owner, 'two')),
      );
      return task(sql);
    }),
  );
  api.database.putRecords({ tasks: [buildTask()] });

  await client.sync.refresh();
  await Promise.all(saves);

  expect((await readUnitNotes()).map((note) => note.text)).toEqual(['one', 'two']);
});

describe('a save with a draft', () => {
  async function saveNoteFromDraft({ isDiskFull }) {
    const { client, owner } = await startSyncedWalk();
    const { database } = client.storage;
    await database.write((sql) => writeDraft(sql, 'note', 'Latch is bent'));
    client.device.services.sqlite.failStatements(isDiskFull ? /^COMMIT/ : null);
    const error = await client.sync
      .enqueue(FACILITY_ID, [buildNoteAdd(owner)], { deleteDraftKeys: ['note'] })
      .catch((reason) => reason);
    return {
      error,
      draft: await database.read((sql) => readDraft(sql, 'note')),
      outbox: await client.readOutbox(),
    };
  }

  it('replaces the draft with an outbox item', async () => {
    expect(await saveNoteFromDraft({ isDiskFull: false })).toMatchObject({
      draft: null,
      outbox: [{ kind: 'note.add' }],
    });
  });

  it('rejects on a full disk', async () => {
    expect((await saveNoteFromDraft({ isDiskFull: true })).error).toBeInstanceOf(StorageError);
  });

  it('changes nothing on a full disk', async () => {
    expect(await saveNoteFromDraft({ isDiskFull: true })).toMatchObject({
      draft: 'Latch is bent',
      outbox: [],
    });
  });
});

it('shows an issue throughout a stale pull that still has the earlier OK', async () => {
  const { api, client, walkId, unitId, readCheck } = await startSyncedWalk();
  const pageReleases: (() => void)[] = [];
  const removeInterceptor = api.interceptRequests(/changes$/, async (_, forward) => {
    const page = await forward();
    return new Promise((resolve) => pageReleases.push(() => resolve(page)));
  });
  await client.enqueue(buildUnitCheck(walkId, unitId, 'ok'));
  const releaseStalePage = await waitUntil(() => pageReleases[0]);
  await client.enqueue(buildUnitCheck(walkId, unitId, 'issue'));
  await waitUntil(() => client.status.pendingCount === 0);
  const checks = [await readCheck()];

  releaseStalePage();
  const releaseCurrentPage = await waitUntil(() => pageReleases[1]);
  checks.push(await readCheck());
  removeInterceptor();
  releaseCurrentPage();
  await client.drainOutbox();
  checks.push(await readCheck());

  expect(checks.map((check) => check.result)).toEqual(['issue', 'issue', 'issue']);
});

it('shows the second of two edits after the clock is set to 1980', async () => {
  const { client, walkId, unitId, readCheck } = await startSyncedWalk();
  await client.enqueue(buildUnitCheck(walkId, unitId, 'ok'));
  client.device.services.clock.setTime('1980-01-01T00:00:00Z');
  await client.enqueue(buildUnitCheck(walkId, unitId, 'issue'));
  expect(await readCheck()).toMatchObject({ result: 'issue' });
});

describe('a second user on a phone that holds an unsent note', () => {
  async function switchUser() {
    const { api, client, owner } = await startSyncedWalk();
    api.interceptRequests(/./, ({ headers }, forward) =>
      headers.authorization === 'Bearer test-token'
        ? buildErrorResponse(401, 'unauthenticated')
        : forward(),
    );
    await client.enqueue(buildNoteAdd(owner));
    await client.sync.refresh();
    await client.storage.close();
    const session = { user: buildUser({ id: randomUUID() }), token: 'second-token' };
    const secondClient = await SyncClient.start(client.device, session, FACILITY_ID);
    return { api, firstClient: client, secondClient, owner };
  }

  it('does not see it', async () => {
    const { secondClient, owner } = await switchUser();
    expect(await secondClient.readLocal(readNotes, owner)).toEqual([]);
  });

  it('does not send it', async () => {
    const { api, secondClient } = await switchUser();
    await secondClient.drainOutbox();
    expect(api.appliedItems).toEqual([]);
  });

  it("leaves it, even after signing out, to be sent with its author's token", async () => {
    const { api, firstClient, secondClient } = await switchUser();
    await secondClient.storage.deleteLocalData();
    firstClient.session.token = 'renewed-token';
    await firstClient.restart();
    await firstClient.drainOutbox();
    const accepted = api
      .getRequests('/outbox/replay')
      .filter(({ response }) => response?.status === 200);
    expect(accepted.map(({ headers }) => headers.authorization)).toEqual(['Bearer renewed-token']);
  });
});

it("keeps a late response out of the next user's database", async () => {
  const { api, client } = await startSyncedWalk();
  const task = buildTask();
  let releasePage: (() => void) | undefined;
  const removeInterceptor = api.interceptRequests(/changes$/, async (_, forward) => {
    const page = await forward();
    return new Promise((resolve) => (releasePage = () => resolve(page)));
  });
  api.database.putRecords({ tasks: [task] });
  void client.sync.refresh();
  await waitUntil(() => releasePage);
  removeInterceptor();
  api.database.deleteRecord('tasks', task.id);
  await client.storage.close();
  const session = { user: buildUser({ id: randomUUID() }), token: 'second-token' };
  const secondClient = await SyncClient.start(client.device, session, FACILITY_ID);

  releasePage();
  await secondClient.sync.refresh();

  expect(await client.device.querySqlite('SELECT id FROM tasks')).toEqual([]);
});

it('deletes the outbox, photos and scroll anchor with the local data', async () => {
  const { client, owner } = await startSyncedWalk();
  client.device.setOffline(true);
  const photoId = await client.addPhoto(owner);
  await client.storage.scrollAnchors.save(FACILITY_ID, { groupId: randomUUID(), unitIds: [] });

  await client.storage.deleteLocalData();
  await client.restart();

  expect({
    outbox: await client.readOutbox(),
    hasPhoto: await client.device.services.files.hasFile(client.getPhotoPath(photoId)),
    anchor: await client.storage.scrollAnchors.load(FACILITY_ID),
  }).toEqual({ outbox: [], hasPhoto: false, anchor: null });
});
