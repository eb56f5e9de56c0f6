import axios from 'axios';
import { decode } from 'jpeg-js';

import type { ImageSize } from '@/platform/types';

import type { Stack } from './stack';
import type { SyncClient } from './SyncClient';

/** Returns the size of every stored photo by id. Decoding is strict, so a partial file throws. */
export async function downloadPhotoSizes(stack: Stack, client: SyncClient) {
  const sizesById: Record<string, ImageSize> = {};
  for (const photo of await stack.query('SELECT id, storage_path FROM photos')) {
    const { uri, headers } = client.storage.api.getImageSource(photo.storage_path);
    const response = await axios.get(uri, { headers, responseType: 'arraybuffer' });
    const { width, height } = decode(response.data, { tolerantDecoding: false });
    sizesById[photo.id] = { width, height };
  }
  return sizesById;
}
