import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { screen } from '@testing-library/react-native';
import type { RenderedApp } from '@tests/support/renderApp';
import { openTask, renderTaskDetail } from '@tests/support/taskSteps';
import { pressControl } from '@tests/support/walkSteps';

async function addPhotoOffline() {
  const app = await renderTaskDetail();
  app.setOffline(true);
  await pressControl('Choose from library');
  await screen.findByLabelText('Photo 1, pending');
  return app;
}

async function reconnectAndCountUploads(app: RenderedApp) {
  app.setOffline(false);
  await app.waitUntilSynced();
  return app.api.database.getRecords('photos').filter((photo) => photo.storagePath).length;
}

async function findImagePath(testId: string) {
  return fileURLToPath((await screen.findByTestId(testId)).props.source.uri);
}

it('uploads a photo after the cache is purged and the app restarts', async () => {
  const app = await addPhotoOffline();
  app.services.files.clearCache();
  await app.restart();
  expect(await reconnectAndCountUploads(app)).toBe(1);
});

it('shows a photo after the documents directory has moved', async () => {
  const app = await addPhotoOffline();
  app.services.files.relocateDocuments();
  await app.restart();
  await openTask();
  await pressControl('Photo 1, pending');
  expect(existsSync(await findImagePath('full-size-photo'))).toBe(true);
});

it('shows the local thumbnail of an uploaded photo offline', async () => {
  const app = await addPhotoOffline();
  await reconnectAndCountUploads(app);
  app.setOffline(true);
  await app.restart();
  await openTask();
  expect(await findImagePath('photo-thumbnail')).toMatch(/\.thumbnail\.jpg$/);
});

it('queues nothing when the file cannot be stored', async () => {
  const app = await renderTaskDetail();
  app.setOffline(true);
  app.services.files.importFile = () => Promise.reject(new Error('No space left on device'));
  await pressControl('Choose from library');
  await screen.findByText(/^Couldn't save on this phone/);
  expect(await app.querySqlite('SELECT id FROM outbox')).toEqual([]);
});
