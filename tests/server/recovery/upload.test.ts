import { startStackClient } from '@tests/support/SyncClient';

import { BACKEND_CRASH, blockWrites, DATABASE_CRASH, waitUntilOutboxIsEmpty } from './faults';
import { addUnitPhoto, PHOTO_SIZE, readPhotoSizes } from './photos';

it.each([BACKEND_CRASH, DATABASE_CRASH])(
  'keeps an acknowledged photo and completes the next when $name during its upload',
  async ({ prepareCrash }) => {
    const { stack, crashAndRestart } = await prepareCrash();
    const client = await startStackClient(stack);
    const walkId = await client.startWalk();
    await addUnitPhoto(client, walkId);
    await client.drainOutbox();
    const block = await blockWrites(stack, 'UPDATE ON photos');
    await addUnitPhoto(client, walkId);
    await block.waitUntilBlocked();

    await crashAndRestart();
    await block.unblockWrites();
    await waitUntilOutboxIsEmpty(client);

    expect(await readPhotoSizes(stack, client)).toEqual([PHOTO_SIZE, PHOTO_SIZE]);
  },
);
