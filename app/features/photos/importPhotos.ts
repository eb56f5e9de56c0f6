import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import type { UserData } from '@/context/UserDataContext';
import { readPhotos } from '@/data/attachments';
import { getDraftQueryKey } from '@/data/useDraft';
import { readDraft, writeDraft } from '@/database/drafts';
import type { Services } from '@/platform/types';

import { type ConvertedImage, convertImage, storePhotoFiles } from './photoFiles';
import { MAX_PHOTO_COUNT } from './photoRules';
import type { PhotoTarget } from './types';
import { buildPhotoAdd } from './usePhotoList';

interface ImportContext {
  services: Services;
  userData: UserData;
  queryClient: QueryClient;
}

export interface ImportRequest {
  facilityId: string;
  target: PhotoTarget;
  uris: string[];
}

export interface ImportResult {
  addedCount: number;
  /** Files that could not be converted to JPEG. */
  failedCount: number;
  isLimitExceeded: boolean;
}

function readTargetPhotos(
  userData: UserData,
  { owner, draftKey }: PhotoTarget,
): Promise<Schemas['Photo'][]> {
  return userData.database.read(async (sql) => {
    if (draftKey === undefined) return readPhotos(sql, owner, userData);
    return (await readDraft<Schemas['Photo'][]>(sql, draftKey)) ?? [];
  });
}

/** Stores the files before the record, so that no record ever refers to a temporary file. */
async function savePhoto(
  { services, userData, queryClient }: ImportContext,
  { facilityId, target }: ImportRequest,
  image: ConvertedImage,
): Promise<void> {
  const { owner, draftKey } = target;
  const photo: Schemas['Photo'] = {
    id: services.crypto.createUuid(),
    owner,
    width: image.width,
    height: image.height,
    authorId: userData.user.id,
    authorName: userData.user.name,
    takenAt: services.clock.now().toISOString(),
  };
  await storePhotoFiles(services.files, userData.photoDirectory, photo.id, image);
  if (draftKey === undefined) return userData.sync.enqueue(facilityId, [buildPhotoAdd(photo)]);

  const photos = [...(await readTargetPhotos(userData, target)), photo];
  await userData.database.write((sql) => writeDraft(sql, draftKey, photos));
  queryClient.setQueryData(getDraftQueryKey(draftKey), photos);
}

/** Converts and saves `request.uris` one at a time. Rejects if storage fails. */
export async function importPhotos(
  context: ImportContext,
  request: ImportRequest,
): Promise<ImportResult> {
  const result = { addedCount: 0, failedCount: 0, isLimitExceeded: false };

  for (const uri of request.uris) {
    const photos = await readTargetPhotos(context.userData, request.target);
    if (photos.length >= MAX_PHOTO_COUNT) return { ...result, isLimitExceeded: true };

    const image = await convertImage(context.services.images, uri).catch(() => null);
    if (image === null) {
      result.failedCount += 1;
    } else {
      await savePhoto(context, request, image);
      result.addedCount += 1;
    }
  }
  return result;
}
