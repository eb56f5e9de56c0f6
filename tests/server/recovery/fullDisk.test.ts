import { registerCleanup } from '@tests/support/cleanup';
import { createJpeg } from '@tests/support/fakeServices/jpeg';
import { buildUnitCheck, buildUnitOwner } from '@tests/support/operations';
import { downloadPhotoSizes } from '@tests/support/storedPhotos';
import { startStackClient } from '@tests/support/SyncClient';
import { waitUntil } from '@tests/support/waitUntil';

import { startRecoveryStack } from './recoveryStack';
import { canMountVolume, mountSmallVolume } from './smallVolume';

const PHOTO_SIZE = { width: 320, height: 240 };

/** Adds a photo and then a check while the disk is full, and frees the space afterward. */
async function syncThroughFullDisk() {
  const volume = await mountSmallVolume();
  registerCleanup(volume.unmount);
  const stack = await startRecoveryStack({
    environment: { LATCHWALK_MEDIA_DIRECTORY: volume.directory },
  });
  const client = await startStackClient(stack);
  const walkId = await client.startWalk();

  await volume.fillSpace();
  const owner = buildUnitOwner(walkId, client.unitIds[0]);
  const photoId = await client.addPhoto(owner, createJpeg(PHOTO_SIZE));
  const refusal = await waitUntil(() => client.device.network.getRequests('/photos')[0]?.response);
  await client.enqueue(buildUnitCheck(walkId, client.unitIds[0], 'issue'));
  const checkWhileFull = await waitUntil(
    async () => (await stack.query('SELECT result FROM unit_checks'))[0],
  );

  await volume.freeSpace();
  await client.waitUntilOutboxIsEmpty();
  return { stack, client, photoId, refusal, checkWhileFull };
}

const describeWithVolume = canMountVolume() ? describe : describe.skip;

describeWithVolume('a full media disk', () => {
  let outcome: Awaited<ReturnType<typeof syncThroughFullDisk>>;

  beforeAll(async () => {
    outcome = await syncThroughFullDisk();
  });

  it('refuses an upload with a 503', () => {
    expect(outcome.refusal.status).toBe(503);
  });

  it('is logged with the setting and the cause', () => {
    expect(outcome.stack.backend.logs).toContainEqual(
      expect.stringMatching(/LATCHWALK_MEDIA_DIRECTORY.*No space left on device/),
    );
  });

  it('does not delay a later check', () => {
    expect(outcome.checkWhileFull).toEqual({ result: 'issue' });
  });

  it('receives the photo without a user action once it has space', async () => {
    const { stack, client, photoId } = outcome;

    expect(await downloadPhotoSizes(stack, client)).toEqual({ [photoId]: PHOTO_SIZE });
  });
});
