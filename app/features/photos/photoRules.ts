import { ERROR_MESSAGES } from '@/api/errorMessages';
import { formatCount } from '@/utils/plural';

export const MAX_PHOTO_COUNT = 10;
export const PHOTO_LIMIT_MESSAGE = ERROR_MESSAGES.photo_limit_reached;

export const PHOTO_JPEG_OPTIONS = { maxEdge: 2048, quality: 0.8 };
export const THUMBNAIL_JPEG_OPTIONS = { maxEdge: 320, quality: 0.7 };

/** "3 of 10". */
export function formatPhotoCount(count: number): string {
  return `${count} of ${MAX_PHOTO_COUNT}`;
}

export function formatConversionFailure(count: number): string {
  return `${formatCount(count, 'photo')} couldn't be added. Use JPEG or HEIC, and check that this phone has free storage.`;
}
