import type { Schemas } from '@/api/types';

import type { OutboxEntry } from '../outbox/types';
import { type Author, getSyncState, indexSyncedRecords, type Local } from './syncState';

export type LocalNote = Local<Schemas['Note']>;

export function overlayNotes(
  cached: readonly Schemas['Note'][],
  entries: readonly OutboxEntry<'note.add'>[],
  author: Author,
): LocalNote[] {
  const notes = indexSyncedRecords(cached);
  for (const entry of entries) {
    const { noteId, owner, text } = entry.payload;
    if (notes.has(noteId)) continue;
    notes.set(noteId, {
      id: noteId,
      owner,
      text,
      authorId: author.id,
      authorName: author.name,
      createdAt: entry.deviceAt,
      syncState: getSyncState(entry),
    });
  }
  return [...notes.values()].sort(
    (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
  );
}
