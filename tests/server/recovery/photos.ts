import { createJpeg } from '@tests/support/fakeServices/jpeg';
import { buildUnitOwner } from '@tests/support/operations';
import type { Stack } from '@tests/support/stack';
import type { SyncClient } from '@tests/support/SyncClient';
import axios from 'axios';
import { decode } from 'jpeg-js';

export const PHOTO_SIZE = { width: 320, height: 240 };

export function addUnitPhoto(client: SyncClient, walkId: string) {
  return client.addPhoto(buildUnitOwner(walkId, client.unitIds[0]), createJpeg(PHOTO_SIZE));
}

/** Downloads and strictly decodes every photo, so that a partial file throws. */
export async function readPhotoSizes(stack: Stack, client: SyncClient) {
  const rows = await stack.query<{ storage_path: string }>('SELECT storage_path FROM photos');
  return Promise.all(
    rows.map(async (row) => {
      const response = await axios.get(`${stack.apiUrl}/photos/${row.storage_path}`, {
        headers: { Authorization: `Bearer ${client.session.token}` },
        responseType: 'arraybuffer',
      });
      const { width, height } = decode(response.data, { tolerantDecoding: false });
      return { width, height };
    }),
  );
}
