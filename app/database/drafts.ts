import type { SqlConnection } from '@/platform/types';

import { selectJsonRow } from './queries';

export function readDraft<Draft>(sql: SqlConnection, key: string): Promise<Draft | null> {
  return selectJsonRow<Draft>(sql, 'SELECT data FROM drafts WHERE key = ?', [key]);
}

export async function writeDraft(sql: SqlConnection, key: string, draft: unknown): Promise<void> {
  await sql.runAsync('REPLACE INTO drafts (key, data) VALUES (?, ?)', [key, JSON.stringify(draft)]);
}

export async function deleteDraft(sql: SqlConnection, key: string): Promise<void> {
  await sql.runAsync('DELETE FROM drafts WHERE key = ?', [key]);
}
