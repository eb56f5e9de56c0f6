import { request as sendRequest } from 'node:http';

import type { ImageSize } from '@/platform/types';
import { createJpeg } from '@tests/support/fakeServices/jpeg';
import { buildErrorResponse } from '@tests/support/network/http';
import {
  buildNoteAdd,
  buildUnitCheck,
  buildUnitOwner,
  buildWalkComplete,
} from '@tests/support/operations';
import { startSmallStack } from '@tests/support/smallStack';
import type { Stack } from '@tests/support/stack';
import { downloadPhotoSizes } from '@tests/support/storedPhotos';
import { startStackClient, type SyncClient } from '@tests/support/SyncClient';
import { waitUntil } from '@tests/support/waitUntil';

let stack: Stack;
let client: SyncClient;
let walkId: string;
let owner: ReturnType<typeof buildUnitOwner>;

async function startWalk({ isOffline = false } = {}) {
  stack = await startSmallStack();
  client = await startStackClient(stack);
  client.device.setOffline(isOffline);
  walkId = await client.startWalk();
  owner = buildUnitOwner(walkId, client.unitIds[0]);
}

describe('a walk with 30 photos, made offline over a restart and interrupted by another', () => {
  const expectedSizesById: Record<string, ImageSize> = {};

  beforeAll(async () => {
    await startWalk({ isOffline: true });
    for (let index = 0; index < 30; index += 1) {
      const size = { width: 100 + index, height: 75 };
      const unitOwner = buildUnitOwner(walkId, client.unitIds[index % 5]);
      const photoId = await client.addPhoto(unitOwner, createJpeg(size));
      expectedSizesById[photoId] = size;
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
    expect(await downloadPhotoSizes(stack, client)).toEqual(expectedSizesById);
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

describe('a check and a note, saved while both upload slots are stalled', () => {
  beforeAll(async () => {
    await startWalk();
    client.device.network.holdRequests('/photos');
    await Promise.all([client.addPhoto(owner), client.addPhoto(owner)]);
    await waitUntil(() => client.device.network.getRequests('/photos').length === 2);

    await client.enqueue(buildUnitCheck(walkId, owner.unitId), buildNoteAdd(owner));
    await waitUntil(() => client.status.pendingCount === 2);
  });

  it.each(['unit_checks', 'notes'])('add one row to %s', async (table) => {
    expect(await stack.query(`SELECT FROM ${table}`)).toHaveLength(1);
  });

  it('arrive before either upload is retried', () => {
    expect(client.device.network.getRequests('/photos')).toHaveLength(2);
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

  const size = { width: 640, height: 480 };
  const photoId = await client.addPhoto(owner, createJpeg(size));
  await client.drainOutbox();

  expect(await downloadPhotoSizes(stack, client)).toEqual({ [photoId]: size });
});
