import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errorMessages';
import { announceMessage, showToast } from '@/components';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { getOwnerKey } from '@/utils/owners';
import { formatCount } from '@/utils/plural';

import { type ImportRequest, type ImportResult, importPhotos } from './importPhotos';
import { formatConversionFailure, PHOTO_LIMIT_MESSAGE } from './photoRules';
import type { PhotoTarget } from './types';

/** Mutations in one scope run one at a time, which bounds memory and makes the limit exact. */
export const PHOTO_FILE_SCOPE = { id: 'photoFiles' };

const MUTATION_KEY = ['importPhotos'];

function reportResult({ addedCount, failedCount, isLimitExceeded }: ImportResult): void {
  if (failedCount > 0) showToast(formatConversionFailure(failedCount), 'error');
  else if (isLimitExceeded) showToast(PHOTO_LIMIT_MESSAGE, 'info');
  else announceMessage(`${formatCount(addedCount, 'photo')} added`);
}

/** Returns a function that starts an import, which continues after the screen closes. */
export function usePhotoImport(): (request: ImportRequest) => void {
  const services = useServices();
  const userData = useUserData();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: MUTATION_KEY,
    scope: PHOTO_FILE_SCOPE,
    mutationFn: (request: ImportRequest) =>
      importPhotos({ services, userData, queryClient }, request),
    onSuccess: reportResult,
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  }).mutate;
}

function getTargetKey({ owner, draftKey }: PhotoTarget): string {
  return draftKey ?? getOwnerKey(owner);
}

/** Without `target`, covers every import. */
export function useIsImporting(target?: PhotoTarget): boolean {
  const importCount = useIsMutating({
    mutationKey: MUTATION_KEY,
    predicate: ({ state }) =>
      !target || getTargetKey((state.variables as ImportRequest).target) === getTargetKey(target),
  });
  return importCount > 0;
}
