import { readPhotos } from '@/data/attachments';
import {
  buildErrorResponse,
  buildHtmlResponse,
  buildJsonResponse,
} from '@tests/support/network/http';
import { buildPhotoDelete } from '@tests/support/operations';
import { waitUntil } from '@tests/support/waitUntil';

import { startSyncedWalk } from './walkSetup';

async function queuePhotosOffline(photoCount = 1) {
  const walk = await startSyncedWalk();
  const { client, owner } = walk;
  const { files } = client.device.services;
  client.device.setOffline(true);
  const photoIds = await Promise.all(
    Array.from({ length: photoCount }, () => client.addPhoto(owner)),
  );
  const path = client.getPhotoPath(photoIds[0]);
  async function reconnectAndDrain() {
    client.device.setOffline(false);
    await client.drainOutbox();
    return client.readLocal(readPhotos, owner);
  }
  return { ...walk, files, photoId: photoIds[0], path, reconnectAndDrain };
}

it('sends the bytes as multipart form data', async () => {
  const { api, reconnectAndDrain } = await queuePhotosOffline();
  await reconnectAndDrain();
  expect(api.getRequests('/photos')[0].headers['content-type']).toMatch(/^multipart\/form-data/);
});

it('uploads two photos at a time', async () => {
  const { api, client } = await queuePhotosOffline(5);
  api.holdRequests('/photos');
  client.device.setOffline(false);
  await waitUntil(() => api.getRequests('/photos').length >= 2);
  await client.sync.refresh();
  expect(api.getRequests('/photos')).toHaveLength(2);
});

it('deletes the file once a pull has confirmed the upload', async () => {
  const { files, path, reconnectAndDrain } = await queuePhotosOffline();
  await reconnectAndDrain();
  expect(await files.hasFile(path)).toBe(false);
});

it.each([
  ['429', () => buildErrorResponse(429, 'rate_limited')],
  ['503', () => buildErrorResponse(503, 'unavailable')],
  ["a portal's 200", () => buildHtmlResponse('<h1>Guest Wi-Fi</h1>')],
  ["a proxy's 413", () => buildHtmlResponse('Too large', 413)],
  ['unrelated JSON', () => buildJsonResponse({ ok: true })],
  ['a dropped connection', () => null],
])('retries an upload after %s', async (_, getResponse) => {
  const { api, reconnectAndDrain } = await queuePhotosOffline();
  api.interceptRequests('/photos', (_, forward) =>
    api.getRequests('/photos').length < 3 ? getResponse() : forward(),
  );
  expect(await reconnectAndDrain()).toMatchObject([{ storagePath: expect.any(String) }]);
});

it('fails an upload that the API refuses, and keeps its file', async () => {
  const { api, files, path, reconnectAndDrain } = await queuePhotosOffline();
  api.interceptRequests('/photos', () => buildErrorResponse(422, 'invalid_image'));
  const [{ syncState }] = await reconnectAndDrain();
  expect({ syncState, hasFile: await files.hasFile(path) }).toEqual({
    syncState: 'failed',
    hasFile: true,
  });
});

it('fails only the photo whose file is missing', async () => {
  const { files, path, reconnectAndDrain } = await queuePhotosOffline(3);
  await files.deleteFile(path);
  expect(await reconnectAndDrain()).toMatchObject([
    { syncState: 'failed', errorCode: 'file_missing' },
    { syncState: 'synced' },
    { syncState: 'synced' },
  ]);
});

it.each(['relocateDocuments', 'clearCache'])('uploads after %s and a restart', async (method) => {
  const { client, files, reconnectAndDrain } = await queuePhotosOffline();
  files[method]();
  await client.restart();
  expect(await reconnectAndDrain()).toMatchObject([{ storagePath: expect.any(String) }]);
});

describe('a photo deleted before it was sent', () => {
  async function deleteQueuedPhoto() {
    const queued = await queuePhotosOffline();
    await queued.client.enqueue(buildPhotoDelete(queued.owner, queued.photoId));
    return queued;
  }

  it('is not uploaded', async () => {
    const { api, reconnectAndDrain } = await deleteQueuedPhoto();
    await reconnectAndDrain();
    expect(api.getRequests('/photos')).toEqual([]);
  });

  it('keeps its file only until the deletion is acknowledged', async () => {
    const { files, path, reconnectAndDrain } = await deleteQueuedPhoto();
    const hadFileOffline = await files.hasFile(path);
    await reconnectAndDrain();
    expect([hadFileOffline, await files.hasFile(path)]).toEqual([true, false]);
  });
});
