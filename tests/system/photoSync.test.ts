import { request as sendRequest } from 'node:http';

import axios from 'axios';
import { decode } from 'jpeg-js';

import { createJpeg } from '@tests/support/fakeServices/jpeg';
import { buildErrorResponse } from '@tests/support/network/http';
import {
  buildNoteAdd,
  buildUnitCheck,
  buildUnitOwner,
  buildWalkComplete,
} from '@tests/support/operations';
import { startSmallStack } from '@tests/support/smallStack';
import { startStackClient } from '@tests/support/SyncClient';
import { waitUntil } from '@tests/support/waitUntil';

let stack;
let client;
let walkId;
let owner;

async function startWalk({ isOffline = false } = {}) {
  stack = await startSmallStack();
  client = await startStackClient(stack);
  client.device.setOffline(isOffline);
  walkId = await client.startWalk();
  owner = buildUnitOwner(walkId, client.unitIds[0]);
}

/** Downloads and decodes every stored photo, which fails for a truncated file. */
async function readStoredWidths() {
  const widthsById = {};
  for (const photo of await stack.query('SELECT id, storage_path FROM photos')) {
    const { uri, headers } = client.storage.api.getImageSource(photo.storage_path);
    const response = await axios.get(uri, { headers, responseType: 'arraybuffer' });
    widthsById[photo.id] = decode(response.data).width;
  }
  return widthsById;
}

describe('a walk with 30 photos, made offline over a restart and interrupted by another', () => {
  const widthsById = {};

  beforeAll(async () => {
    await startWalk({ isOffline: true });
    for (let index = 0; index < 30; index += 1) {
      const width = 100 + index;
      const unitOwner = buildUnitOwner(walkId, client.unitIds[index % 5]);
      widthsById[await client.addPhoto(unitOwner, createJpeg({ width, height: 75 }))] = width;
      if (index === 14) await client.restart();
    }
    await client.enqueue(buildWalkComplete(walkId));
    const { network } = client.device;
    const removeInterceptor = network.interceptRequests('/photos', (request, forward) =>
      network.getRequests('/photos').indexOf(request) < 10
        ? forward()
        : forward().then(() => new Promise(() => {})),
    );
    client.device.setOffline(false);
    await waitUntil(() => network.getRequests('/photos').length === 12);
    removeInterceptor();
    await client.restart();
    await client.drainOutbox();
  });

  it('arrives whole, each file under its own photo', async () => {
    expect(await readStoredWidths()).toEqual(widthsById);
  });

  it('audits each photo once', async () => {
    expect(await stack.query("SELECT FROM audit_events WHERE action = 'photo.added'")).toHaveLength(
      30,
    );
  });

  it('leaves no full-size file on the phone', async () => {
    expect(await client.device.services.files.listFileNames(client.storage.photoDirectory)).toEqual(
      [],
    );
  });
});

it('delivers a check and a note while both upload slots are stalled', async () => {
  await startWalk();
  client.device.network.holdRequests('/photos');
  await Promise.all([client.addPhoto(owner), client.addPhoto(owner)]);
  await waitUntil(() => client.device.network.getRequests('/photos').length === 2);

  await client.enqueue(buildUnitCheck(walkId, owner.unitId), buildNoteAdd(owner));
  await waitUntil(() => client.status.pendingCount === 2);

  const rows = await stack.query('SELECT FROM unit_checks UNION ALL SELECT FROM notes');
  const uploadAttemptCount = client.device.network.getRequests('/photos').length;
  expect({ rowCount: rows.length, uploadAttemptCount }).toEqual({
    rowCount: 2,
    uploadAttemptCount: 2,
  });
});

it('shows a photo in the report although its upload got 503 until after completion', async () => {
  await startWalk();
  const endOutage = client.device.network.interceptRequests('/photos', () =>
    buildErrorResponse(503, 'unavailable'),
  );
  await client.enqueue(buildUnitCheck(walkId, owner.unitId, 'issue'));
  await client.addPhoto(owner);
  await client.enqueue(buildWalkComplete(walkId));
  await waitUntil(() => client.status.pendingCount === 1 && client.status.sendError);

  endOutage();
  await client.drainOutbox();

  const [photo] = await stack.query('SELECT storage_path FROM photos');
  const report = await client.storage.api.request('get', '/walks/{walkId}/report', {
    path: { walkId },
  });
  expect(JSON.stringify(report)).toContain(`"storagePath":"${photo.storage_path}"`);
});

it('stores one whole file after an upload is cut halfway', async () => {
  await startWalk();
  const removeInterceptor = client.device.network.interceptRequests(
    '/photos',
    async ({ headers, rawBody }) => {
      removeInterceptor();
      const upload = sendRequest(`${stack.apiUrl}/photos`, { method: 'POST', headers }).on(
        'error',
        () => {},
      );
      await new Promise((resolve) =>
        upload.write(rawBody.subarray(0, rawBody.length / 2), resolve),
      );
      upload.destroy();
      return null;
    },
  );

  const photoId = await client.addPhoto(owner, createJpeg({ width: 640, height: 480 }));
  await client.drainOutbox();

  expect(await readStoredWidths()).toEqual({ [photoId]: 640 });
});
