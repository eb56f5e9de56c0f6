import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitWithin } from '@/utils/imageSize';

import type { ImageFile, ImageService, JpegOptions } from './types';

async function convertToJpeg(uri: string, { maxEdge, quality }: JpegOptions): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    // Decoding applies the EXIF orientation, so only the decoded dimensions are reliable.
    const decoded = await context.renderAsync();
    nativeObjects.push(decoded);
    const size = fitWithin(decoded, { width: maxEdge, height: maxEdge });
    const resized = await context.resize(size).renderAsync();
    nativeObjects.push(resized);
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    // A 12-megapixel bitmap holds 48 MB of native memory until it is released.
    nativeObjects.forEach((object) => object.release());
  }
}

export const images: ImageService = {
  convertToJpeg,
  // On Android, `Image` sends `headers` only when `source` is an array.
  getAuthorizedSource: (request) => [request],
};
