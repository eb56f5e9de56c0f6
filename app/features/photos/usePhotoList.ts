import type { Schemas } from '@/api/types';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { type OutboxOperation, useDraft, useEnqueue, usePhotos } from '@/data';

import { deletePhotoFiles } from './photoFiles';
import type { DisplayPhoto, PhotoTarget } from './types';

export interface PhotoList {
  /** Undefined while loading. */
  photos: DisplayPhoto[] | undefined;
  deletePhotos(deletedPhotos: DisplayPhoto[]): Promise<void>;
}

export function buildPhotoAdd({ id, owner, width, height }: Schemas['Photo']): OutboxOperation {
  return { kind: 'photo.add', payload: { photoId: id, owner, width, height } };
}

function buildPhotoDelete({ id, owner }: Schemas['Photo']): OutboxOperation {
  return { kind: 'photo.delete', payload: { photoId: id, owner } };
}

export function usePhotoList({ owner, draftKey }: PhotoTarget): PhotoList {
  const { files } = useServices();
  const { photoDirectory } = useUserData();
  const facility = useFacility();
  const enqueue = useEnqueue();
  const ownerPhotos = usePhotos(draftKey ? undefined : owner).data;
  // Hooks cannot be conditional, and nothing is ever stored under the empty key.
  const { draft, saveDraft } = useDraft<Schemas['Photo'][]>(draftKey ?? '');

  if (draftKey === undefined) {
    return {
      photos: ownerPhotos,
      deletePhotos: (deletedPhotos) => enqueue(facility.id, deletedPhotos.map(buildPhotoDelete)),
    };
  }

  return {
    photos: draft === null ? [] : draft,
    async deletePhotos(deletedPhotos) {
      const deletedIds = deletedPhotos.map((photo) => photo.id);
      await saveDraft((draft ?? []).filter((photo) => !deletedIds.includes(photo.id)));
      for (const photoId of deletedIds) await deletePhotoFiles(files, photoDirectory, photoId);
    },
  };
}
