import { buildPhoto } from '@tests/support/builders';
import { startFakeApiClient, type SyncClient } from '@tests/support/SyncClient';

import { writeDraft } from '@/database/drafts';

import { deleteOrphanedFiles } from '../orphanedFiles';

const photo = buildPhoto();

async function isFileKept(client: SyncClient, photoId: string) {
  const { files } = client.device.services;
  files.writeFile(client.getPhotoPath(photoId));
  await deleteOrphanedFiles(files, client.storage);
  return files.hasFile(client.getPhotoPath(photoId));
}

it('deletes a file that no record refers to', async () => {
  const { client } = await startFakeApiClient();
  expect(await isFileKept(client, photo.id)).toBe(false);
});

it('keeps the file of a cached photo', async () => {
  const { client } = await startFakeApiClient({ photos: [photo] });
  expect(await isFileKept(client, photo.id)).toBe(true);
});

it('keeps the file of a queued photo', async () => {
  const { client } = await startFakeApiClient();
  client.device.setOffline(true);
  expect(await isFileKept(client, await client.addPhoto(photo.owner))).toBe(true);
});

it('keeps the file of a photo in a draft', async () => {
  const { client } = await startFakeApiClient();
  await client.storage.database.write((sql) => writeDraft(sql, 'form', [photo]));
  expect(await isFileKept(client, photo.id)).toBe(true);
});
