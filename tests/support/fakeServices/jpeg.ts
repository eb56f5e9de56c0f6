import { encode } from 'jpeg-js';

import type { ImageSize } from '@/platform/types';

export function createJpeg({ width, height }: ImageSize = { width: 48, height: 64 }): Buffer {
  return encode({ width, height, data: Buffer.alloc(width * height * 4, 160) }).data;
}
