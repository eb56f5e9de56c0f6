import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Schemas } from '@/api/types';
import { useUserData } from '@/context/UserDataContext';
import { useDraft } from '@/data';
import type { SqlConnection } from '@/platform/types';
import { getOwnerKey } from '@/utils/owners';
import { cleanText } from '@/utils/text';

export interface NoteDraft {
  noteId: string;
  text: string;
}

const KEY_PREFIX = 'note:';

export function getNoteDraftKey(owner: Schemas['Owner']): string {
  return KEY_PREFIX + getOwnerKey(owner);
}

/** Undefined while loading, and null if there is none. */
export function useNoteDraft(owner: Schemas['Owner']): NoteDraft | null | undefined {
  return useDraft<NoteDraft>(getNoteDraftKey(owner)).draft;
}

async function readDraftOwnerKeys(sql: SqlConnection): Promise<Set<string>> {
  const drafts = await sql.getAllAsync<{ key: string; text: string }>(
    "SELECT key, data ->> 'text' AS text FROM drafts WHERE key LIKE ?",
    [`${KEY_PREFIX}%`],
  );
  const nonblankDrafts = drafts.filter(({ text }) => cleanText(text) !== '');
  return new Set(nonblankDrafts.map(({ key }) => key.slice(KEY_PREFIX.length)));
}

/** The ids of the units and tasks that have a note draft, read whenever the screen gains focus. */
export function useNoteDraftOwnerKeys(): ReadonlySet<string> {
  const { database } = useUserData();
  const [ownerKeys, setOwnerKeys] = useState(() => new Set<string>());
  useFocusEffect(
    useCallback(() => {
      // A failed read costs only a reminder; the drafts stay stored.
      database.read(readDraftOwnerKeys).then(setOwnerKeys, () => undefined);
    }, [database]),
  );
  return ownerKeys;
}
