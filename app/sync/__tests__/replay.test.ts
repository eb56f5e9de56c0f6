import { randomUUID } from 'node:crypto';

import { ApiError } from '@/api/ApiError';
import { buildFacility, FACILITY_ID } from '@tests/support/builders';
import {
  buildErrorResponse,
  buildHtmlResponse,
  buildJsonResponse,
} from '@tests/support/network/http';
import {
  buildNoteAdd,
  buildTaskCreate,
  buildUnitCheck,
  buildWalkComplete,
  buildWalkStart,
} from '@tests/support/operations';
import { startFakeApiClient } from '@tests/support/SyncClient';
import { waitUntil } from '@tests/support/waitUntil';

import { MAX_BATCH_BYTES } from '../outbox/batch';
import { startSyncedWalk } from './walkSetup';

const REPLAY = '/outbox/replay';

describe('triggers', () => {
  it('sends after a write', async () => {
    const { api, client, owner } = await startSyncedWalk();
    await client.enqueue(buildNoteAdd(owner));
    await waitUntil(() => client.status.pendingCount === 0);
    expect(api.database.getRecords('notes')).toHaveLength(1);
  });

  it('drains while NetInfo is stuck offline and the API is up', async () => {
    const { api, client, owner } = await startSyncedWalk();
    client.device.setOffline(true);
    await client.enqueue(buildNoteAdd(owner));
    await client.sync.refresh();
    api.setOffline(false);
    await waitUntil(() => client.status.pendingCount === 0);
    expect(client.status.isOffline).toBe(false);
  });

  it('reports offline while NetInfo is online and the API does not answer', async () => {
    const { api, client } = await startSyncedWalk();
    api.setOffline(true);
    await client.sync.refresh();
    expect(client.status.isOffline).toBe(true);
  });
});

describe('batches', () => {
  it('holds at most 500 items', async () => {
    const { client, walkId, unitId, getBatchSizes } = await startSyncedWalk();
    await client.enqueue(...Array.from({ length: 600 }, () => buildUnitCheck(walkId, unitId)));
    await client.drainOutbox();
    expect(getBatchSizes()).toEqual([500, 100]);
  });

  it('holds at most 256 KB, counted in UTF-8', async () => {
    const { api, client, owner } = await startSyncedWalk();
    await client.enqueue(
      ...Array.from({ length: 100 }, () => buildNoteAdd(owner, '鍵'.repeat(2000))),
    );
    await client.drainOutbox();
    const byteCounts = api.getRequests(REPLAY).map((request) => request.rawBody.length);
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_BATCH_BYTES);
  });

  it('holds the items of one facility', async () => {
    const other = buildFacility({ id: randomUUID() });
    const { api, client } = await startFakeApiClient({ facilities: [buildFacility(), other] });
    await Promise.all([
      client.enqueue(buildTaskCreate()),
      client.sync.enqueue(other.id, [buildTaskCreate()]),
    ]);
    await client.drainOutbox();
    expect(api.getRequests(REPLAY).map(({ body }) => body.facilityId)).toEqual([
      FACILITY_ID,
      other.id,
    ]);
  });

  it('sends walk.start alone', async () => {
    const { client, walkId, unitId, getBatchSizes } = await startSyncedWalk();
    const start = buildWalkStart();
    const nextCheck = buildUnitCheck(start.payload.walkId, unitId);
    await client.enqueue(
      buildUnitCheck(walkId, unitId),
      buildWalkComplete(walkId),
      start,
      nextCheck,
    );
    await client.drainOutbox();
    expect(getBatchSizes()).toEqual([2, 1, 1]);
  });

  it.each([true, false])('sets hasPendingCompletion to %s at send time', async (isCompleted) => {
    const { api, client } = await startFakeApiClient();
    client.device.setOffline(true);
    const walkId = await client.startWalk();
    if (isCompleted) await client.enqueue(buildWalkComplete(walkId));
    client.device.setOffline(false);
    await client.drainOutbox();
    expect(api.appliedItems[0].payload.hasPendingCompletion).toBe(isCompleted);
  });

  it('is halved after a timeout', async () => {
    const { client, owner, getBatchSizes } = await startSyncedWalk();
    await client.enqueue(...Array.from({ length: 8 }, () => buildNoteAdd(owner)));
    jest
      .spyOn(client.storage.api, 'request')
      .mockRejectedValueOnce(new ApiError('timeout', 'simulated timeout'));
    await client.drainOutbox();
    expect(getBatchSizes()).toEqual([4, 4]);
  });
});

describe('results', () => {
  it('continues past a rejected item', async () => {
    const { api, client, owner, readUnitNotes } = await startSyncedWalk();
    api.getRejection = ({ payload }) => (payload.text === 'invalid' ? 'invalid_text' : undefined);
    await client.enqueue(...['first', 'invalid', 'third'].map((text) => buildNoteAdd(owner, text)));
    await client.drainOutbox();
    const states = Object.fromEntries(
      (await readUnitNotes()).map((note) => [note.text, note.syncState]),
    );
    expect(states).toEqual({ first: 'synced', invalid: 'failed', third: 'synced' });
  });

  it('stores the error of a rejected item', async () => {
    const { api, client, owner } = await startSyncedWalk();
    api.getRejection = () => 'invalid_text';
    await client.enqueue(buildNoteAdd(owner));
    await client.drainOutbox();
    expect(await client.readOutbox()).toMatchObject([
      {
        state: 'failed',
        attempts: 1,
        errorCode: 'invalid_text',
        lastError: 'simulated invalid_text',
      },
    ]);
  });

  it.each([400, 413, 422])('isolates the item that makes the API answer %i', async (status) => {
    const { api, client, owner } = await startSyncedWalk();
    api.interceptRequests(REPLAY, ({ rawBody }, forward) =>
      rawBody.includes('note 5') ? buildErrorResponse(status, 'invalid_request') : forward(),
    );
    await client.enqueue(
      ...Array.from({ length: 9 }, (_, index) => buildNoteAdd(owner, `note ${index}`)),
    );
    await client.drainOutbox();
    expect(await client.readOutbox()).toMatchObject([
      { state: 'failed', payload: { text: 'note 5' } },
    ]);
  });

  it.each([
    ['401', () => buildErrorResponse(401, 'unauthenticated')],
    ['403', () => buildErrorResponse(403, 'permission_denied')],
    ['429', () => buildErrorResponse(429, 'rate_limited')],
    ['503', () => buildErrorResponse(503, 'unavailable')],
    ["a portal's 200", () => buildHtmlResponse('<h1>Guest Wi-Fi</h1>')],
    ["a portal's 403", () => buildHtmlResponse('Forbidden', 403)],
    ["a proxy's 413", () => buildHtmlResponse('Too large', 413)],
    ['unrelated JSON', () => buildJsonResponse({ ok: true })],
    ['no result', () => buildJsonResponse({ facilityVersion: 9, results: [] })],
    [
      "another item's result",
      () =>
        buildJsonResponse({
          facilityVersion: 9,
          results: [{ id: randomUUID(), status: 'applied' }],
        }),
    ],
    [
      'an unknown status',
      ({ body }) =>
        buildJsonResponse({
          facilityVersion: 9,
          results: [{ id: body.items[0].id, status: 'queued' }],
        }),
    ],
    [
      'no facilityVersion',
      ({ body }) => buildJsonResponse({ results: [{ id: body.items[0].id, status: 'applied' }] }),
    ],
  ])('keeps an item pending after %s', async (_, interceptor) => {
    const { api, client, owner } = await startSyncedWalk();
    api.interceptRequests(REPLAY, interceptor);
    await client.enqueue(buildNoteAdd(owner));
    await client.sync.refresh();
    expect(client.status).toMatchObject({ pendingCount: 1, failedCount: 0 });
  });
});

describe('session', () => {
  it.each([200, 401, 403])("survives a portal's %i", async (status) => {
    const { api, client } = await startSyncedWalk();
    api.interceptRequests(/./, () => buildHtmlResponse('<h1>Guest Wi-Fi</h1>', status));
    await client.sync.refresh();
    expect(client.status).toMatchObject({ isSessionExpired: false, isOffline: true });
  });

  async function expireSessionWithNote() {
    const walk = await startSyncedWalk();
    walk.api.interceptRequests(/./, ({ headers }, forward) =>
      headers.authorization === 'Bearer new-token'
        ? forward()
        : buildErrorResponse(401, 'unauthenticated'),
    );
    await walk.client.enqueue(buildNoteAdd(walk.owner));
    await walk.client.sync.refresh();
    return walk;
  }

  it('sends nothing after a 401', async () => {
    const { api, client } = await expireSessionWithNote();
    api.requests.length = 0;
    await client.sync.refresh();
    expect(api.requests).toEqual([]);
  });

  it('resumes with a new token', async () => {
    const { api, client } = await expireSessionWithNote();
    client.sync.setToken('new-token');
    await waitUntil(() => client.status.pendingCount === 0);
    expect(api.database.getRecords('notes')).toHaveLength(1);
  });

  it('ignores a late 401 for a replaced token', async () => {
    const { api, client } = await startSyncedWalk();
    api.interceptRequests('/me', () => buildErrorResponse(401, 'unauthenticated'));
    const request = client.storage.api.request('get', '/me').catch(() => undefined);
    client.sync.setToken('new-token');
    await request;
    expect(client.status.isSessionExpired).toBe(false);
  });
});
