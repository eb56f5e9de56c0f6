import { useRef, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { showToast } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useDraft } from '@/data';
import { StorageError } from '@/database/StorageError';

import type { ImportRequest } from './importPhotos';
import { MAX_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE } from './photoRules';
import type { PhotoTarget } from './types';
import { usePhotoImport } from './usePhotoImport';

/** Names the target of the open picker, because Android can kill the app behind it. */
export const PENDING_PICK_KEY = 'pendingPick';
export type PendingPick = Omit<ImportRequest, 'uris'>;

export const PICKER_FAILURE_MESSAGE =
  "Couldn't get the photos from your library. Choose them again.";

export interface LibraryPicker {
  isDenied: boolean;
  dismissDenial(): void;
  openLibrary(): void;
}

export function useLibraryPicker(target: PhotoTarget, photoCount: number): LibraryPicker {
  const { library } = useServices();
  const facilityId = useFacility().id;
  const startImport = usePhotoImport();
  const { saveDraft, deleteDraft } = useDraft<PendingPick>(PENDING_PICK_KEY);
  const [isDenied, setIsDenied] = useState(false);
  const isOpen = useRef(false);

  async function pickPhotos(): Promise<void> {
    // A `selectionLimit` of 0 would mean unlimited.
    if (photoCount >= MAX_PHOTO_COUNT) return showToast(PHOTO_LIMIT_MESSAGE, 'info');
    if (!(await library.requestPermission())) return setIsDenied(true);

    await saveDraft({ facilityId, target });
    const uris = await library.pickImages(MAX_PHOTO_COUNT - photoCount);
    if (uris.length > 0) startImport({ facilityId, target, uris });
    await deleteDraft();
  }

  function openLibrary(): void {
    if (isOpen.current) return;
    isOpen.current = true;
    pickPhotos()
      .catch((error: unknown) =>
        showToast(
          error instanceof StorageError ? getErrorMessage(error) : PICKER_FAILURE_MESSAGE,
          'error',
        ),
      )
      .finally(() => {
        isOpen.current = false;
      });
  }

  return { isDenied, dismissDenial: () => setIsDenied(false), openLibrary };
}
