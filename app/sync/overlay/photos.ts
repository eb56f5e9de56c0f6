import type { FailureCode } from '@/api/errorMessages';
import type { Schemas } from '@/api/types';

import type { OutboxEntry } from '../outbox/types';
import { type Author, getSyncState, type Local } from './syncState';

/** `syncState` stays `pending` until the bytes from this device are uploaded. */
export type LocalPhoto = Local<Schemas['Photo']> & {
  errorCode: FailureCode | null;
};

export function overlayPhotos(
  cached: readonly Schemas['Photo'][],
  entries: readonly OutboxEntry<'photo.add' | 'photo.upload' | 'photo.delete'>[],
  author: Author,
): LocalPhoto[] {
  const photos = new Map<string, LocalPhoto>();
  for (const photo of cached) {
    photos.set(photo.id, { ...photo, syncState: 'synced', errorCode: null });
  }
  for (const entry of entries) {
    if (entry.kind === 'photo.delete') continue;
    const { photoId, owner, width, height } = entry.payload;
    photos.set(photoId, {
      id: photoId,
      owner,
      storagePath: photos.get(photoId)?.storagePath ?? null,
      width,
      height,
      authorId: author.id,
      authorName: author.name,
      takenAt: entry.deviceAt,
      syncState: getSyncState(entry),
      errorCode: entry.errorCode,
    });
  }
  // An upload is queued on acknowledgement, so it can follow the deletion of its photo.
  for (const { kind, payload } of entries) {
    if (kind === 'photo.delete') photos.delete(payload.photoId);
  }
  return [...photos.values()].sort(
    (left, right) => Date.parse(left.takenAt) - Date.parse(right.takenAt),
  );
}
