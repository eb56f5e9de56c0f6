import { StorageError } from '@/database/StorageError';
import type { FileService, ImageFile, ImageService } from '@/platform/types';
import { getPhotoPath, getThumbnailPath } from '@/utils/photoPaths';

import { PHOTO_JPEG_OPTIONS, THUMBNAIL_JPEG_OPTIONS } from './photoRules';

export interface ConvertedImage extends ImageFile {
  thumbnailUri: string;
}

export async function convertImage(images: ImageService, uri: string): Promise<ConvertedImage> {
  const image = await images.convertToJpeg(uri, PHOTO_JPEG_OPTIONS);
  const thumbnail = await images.convertToJpeg(image.uri, THUMBNAIL_JPEG_OPTIONS);
  return { ...image, thumbnailUri: thumbnail.uri };
}

/** Moves both files out of the cache directory, which the system can purge at any time. */
export async function storePhotoFiles(
  files: FileService,
  photoDirectory: string,
  photoId: string,
  image: ConvertedImage,
): Promise<void> {
  try {
    await files.importFile(image.uri, getPhotoPath(photoDirectory, photoId));
    await files.importFile(image.thumbnailUri, getThumbnailPath(photoDirectory, photoId));
  } catch (error) {
    throw new StorageError(error);
  }
}

export async function deletePhotoFiles(
  files: FileService,
  photoDirectory: string,
  photoId: string,
): Promise<void> {
  await files.deleteFile(getPhotoPath(photoDirectory, photoId));
  await files.deleteFile(getThumbnailPath(photoDirectory, photoId));
}
