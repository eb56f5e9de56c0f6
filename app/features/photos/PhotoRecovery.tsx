import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showToast } from '@/components';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { deleteDraft, readDraft } from '@/database/drafts';
import { formatCount } from '@/utils/plural';

import { deleteOrphanedFiles } from './orphanedFiles';
import { PENDING_PICK_KEY, type PendingPick, PICKER_FAILURE_MESSAGE } from './useLibraryPicker';
import { PHOTO_FILE_SCOPE, usePhotoImport } from './usePhotoImport';

/** Imports a library selection that a restart interrupted, and deletes orphaned photo files. */
export function PhotoRecovery(): null {
  const { files, library } = useServices();
  const userData = useUserData();
  const startImport = usePhotoImport();

  async function resumePendingPick(): Promise<void> {
    const pick = await userData.database.read((sql) =>
      readDraft<PendingPick>(sql, PENDING_PICK_KEY),
    );
    if (pick === null) return;
    await userData.database.write((sql) => deleteDraft(sql, PENDING_PICK_KEY));

    const uris = await library.getPendingImages().catch(() => null);
    if (uris === null) return showToast(PICKER_FAILURE_MESSAGE, 'error');
    if (uris.length === 0) return;
    showToast(`Adding ${formatCount(uris.length, 'photo')} to ${pick.target.ownerLabel}`, 'info');
    startImport({ ...pick, uris });
  }

  const { mutate: startRecovery } = useMutation({
    scope: PHOTO_FILE_SCOPE,
    mutationFn: () => resumePendingPick().then(() => deleteOrphanedFiles(files, userData)),
  });
  useEffect(() => startRecovery(), [startRecovery]);

  return null;
}
