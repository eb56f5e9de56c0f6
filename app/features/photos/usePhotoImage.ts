import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { ImageSourcePropType } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { useSyncStatus } from '@/data';
import { getPhotoPath, getThumbnailPath } from '@/utils/photoPaths';

import type { DisplayPhoto } from './types';

export interface PhotoImage {
  /** Undefined while the file is looked up, and null if the image is unavailable. */
  source: ImageSourcePropType | null | undefined;
  onError(): void;
}

/** Prefers the file on this device, then the server's copy. */
export function usePhotoImage(photo: DisplayPhoto, size?: 'thumbnail'): PhotoImage {
  const { files, images } = useServices();
  const { api, photoDirectory, token } = useUserData();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const path = (size ? getThumbnailPath : getPhotoPath)(photoDirectory, photo.id);
  const { data: hasFile, refetch } = useQuery({
    queryKey: ['photoFile', path],
    queryFn: () => files.hasFile(path),
    gcTime: 0,
  });

  // A failed load is retried after the next sync, or from the server once the file is gone.
  const attemptKey = `${photo.id}:${hasFile}:${lastSyncedAt}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const onError = useCallback(() => {
    setFailedAttemptKey(attemptKey);
    void refetch();
  }, [attemptKey, refetch]);

  function getSource(): PhotoImage['source'] {
    if (hasFile === undefined) return undefined;
    if (failedAttemptKey === attemptKey) return null;
    if (hasFile) return { uri: files.getUri(path) };
    if (!photo.storagePath || token === null) return null;
    return images.getAuthorizedSource(api.getImageSource(photo.storagePath, size));
  }

  return { source: getSource(), onError };
}
