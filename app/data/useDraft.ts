import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useUserData } from '@/context/UserDataContext';
import { deleteDraft, readDraft, writeDraft } from '@/database/drafts';

interface DraftActions<Draft> {
  saveDraft(draft: Draft): Promise<void>;
  deleteDraft(): Promise<void>;
}

export interface DraftHandle<Draft> extends DraftActions<Draft> {
  /** Undefined while loading, and null if there is none. */
  draft: Draft | null | undefined;
}

export function getDraftQueryKey(key: string): string[] {
  return ['drafts', key];
}

/** Unsaved form content that survives a restart. `key` must not contain a walk id, which can change. */
export function useDraft<Draft>(key: string): DraftHandle<Draft> {
  const { database } = useUserData();
  const queryClient = useQueryClient();
  const { data: draft } = useQuery({
    queryKey: getDraftQueryKey(key),
    queryFn: () => database.read((sql) => readDraft<Draft>(sql, key)),
  });
  const actions = useMemo<DraftActions<Draft>>(
    () => ({
      async saveDraft(value) {
        await database.write((sql) => writeDraft(sql, key, value));
        queryClient.setQueryData(getDraftQueryKey(key), value);
      },
      async deleteDraft() {
        await database.write((sql) => deleteDraft(sql, key));
        queryClient.setQueryData(getDraftQueryKey(key), null);
      },
    }),
    [database, key, queryClient],
  );
  return { draft, ...actions };
}
