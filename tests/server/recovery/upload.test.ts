import { createJpeg } from '@tests/support/fakeServices/jpeg';
import { buildUnitOwner } from '@tests/support/operations';
import { downloadPhotoSizes } from '@tests/support/storedPhotos';
import { startStackClient } from '@tests/support/SyncClient';

import type { ImageSize } from '@/platform/types';

import { blockWrites } from './blockWrites';
import { BACKEND_CRASH, DATABASE_CRASH } from './crashes';

const PHOTO_SIZE = { width: 320, height: 240 };

describe.each([BACKEND_CRASH, DATABASE_CRASH])(
  'when $name during an upload',
  ({ prepareCrash }) => {
    let acknowledgedPhotoId: string;
    let interruptedPhotoId: string;
    let sizesById: Record<string, ImageSize>;

    beforeAll(async () => {
      const { stack, crashAndRestart } = await prepareCrash();
      const client = await startStackClient(stack);
      const owner = buildUnitOwner(await client.startWalk(), client.unitIds[0]);
      acknowledgedPhotoId = await client.addPhoto(owner, createJpeg(PHOTO_SIZE));
      await client.drainOutbox();
      const block = await blockWrites(stack, 'UPDATE ON photos');
      interruptedPhotoId = await client.addPhoto(owner, createJpeg(PHOTO_SIZE));
      await block.waitUntilBlocked();

      await crashAndRestart();
      await block.unblockWrites();
      await client.waitUntilOutboxIsEmpty();
      sizesById = await downloadPhotoSizes(stack, client);
    });

    it('keeps the photo that was acknowledged before', () => {
      expect(sizesById[acknowledgedPhotoId]).toEqual(PHOTO_SIZE);
    });

    it('completes the interrupted upload', () => {
      expect(sizesById[interruptedPhotoId]).toEqual(PHOTO_SIZE);
    });

    it('stores each photo once', () => {
      expect(Object.keys(sizesById)).toHaveLength(2);
    });
  },
);
