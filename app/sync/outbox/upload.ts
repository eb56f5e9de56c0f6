import { type ApiRejection, isApiRejection } from '@/api/ApiError';
import { getPhotoPath } from '@/utils/photoPaths';

import { commitChange } from '../commitChange';
import { getOperationsChange } from '../dataChange';
import type { SyncContext } from '../syncContext';
import { incrementAttempts, markAcknowledged, selectEntriesOfKinds } from './outboxTable';
import { recordFailure } from './replayResults';
import type { OutboxEntry } from './types';

type UploadEntry = OutboxEntry<'photo.upload'>;

function isPermanentRejection(error: unknown): error is ApiRejection {
  return isApiRejection(error) && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** Prefers the fewest attempts, so that one photo that keeps failing does not block the rest. */
function claimNextUpload({ database, store }: SyncContext): Promise<UploadEntry | undefined> {
  return database.read(async (sql) => {
    const filter = { where: "+state = 'pending'", params: [] };
    const uploads = await selectEntriesOfKinds(sql, ['photo.upload'], filter);
    const { uploadingItemIds } = store.getState();
    const [upload] = uploads
      .filter(({ id }) => !uploadingItemIds.includes(id))
      .sort((left, right) => left.attempts - right.attempts);
    if (upload) store.setState({ uploadingItemIds: [...uploadingItemIds, upload.id] });
    return upload;
  });
}

async function uploadPhoto(context: SyncContext, upload: UploadEntry): Promise<void> {
  const { files } = context.services;
  const { photoId } = upload.payload;
  const path = getPhotoPath(context.photoDirectory, photoId);
  if (!(await files.hasFile(path))) {
    const message = `photo file ${path} does not exist`;
    return recordFailure(context, { id: upload.id, code: 'file_missing', message });
  }
  const response = await context.api.uploadPhoto(await files.createUploadBody({ photoId }, path));
  if (response?.photoId !== photoId || !Number.isInteger(response.facilityVersion)) {
    throw new Error(`upload response does not acknowledge photoId ${photoId}`);
  }
  await commitChange(context, async (sql) => {
    await markAcknowledged(sql, [upload], response.facilityVersion);
    return { change: getOperationsChange([upload]) };
  });
  context.store.setState(({ uploadedCount }) => ({ uploadedCount: uploadedCount + 1 }));
}

/**
 * Uploads one photo that no other caller is uploading, and returns false if there is none. Rejects
 * on a temporary fault, leaving the upload pending.
 */
export async function uploadNextPhoto(context: SyncContext): Promise<boolean> {
  const upload = await claimNextUpload(context);
  if (!upload) return false;
  try {
    await uploadPhoto(context, upload);
  } catch (error) {
    if (!isPermanentRejection(error)) {
      await context.database.write((sql) => incrementAttempts(sql, [upload]));
      throw error;
    }
    await recordFailure(context, { id: upload.id, code: error.code, message: error.message });
  } finally {
    context.store.setState((status) => ({
      uploadingItemIds: status.uploadingItemIds.filter((id) => id !== upload.id),
      uploadedCount: status.pendingUploadCount > 0 ? status.uploadedCount : 0,
    }));
  }
  return true;
}
