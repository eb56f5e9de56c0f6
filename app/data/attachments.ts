import type { UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import type { SqlFilter } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';
import { selectRecords } from '@/sync/cache/records';
import { selectEntriesOfKinds } from '@/sync/outbox/outboxTable';
import { resolveWalkId } from '@/sync/outbox/startedWalks';
import { type LocalNote, overlayNotes } from '@/sync/overlay/notes';
import { type LocalPhoto, overlayPhotos } from '@/sync/overlay/photos';

import { type ReadContext, useLocalQuery } from './useLocalQuery';

/** Every unit check of a walk, or every task of a facility. */
export type OwnerSet = { walkId: string } | { facilityId: string };

export type AttachmentScope = Schemas['Owner'] | OwnerSet;

export interface AttachmentCounts {
  noteCount: number;
  photoCount: number;
}

/** Keyed by unit id for a walk, and by task id for a facility. */
export type AttachmentCountsById = Record<string, AttachmentCounts>;

async function buildFilter(
  sql: SqlConnection,
  scope: Exclude<AttachmentScope, { type: 'delinquency' }>,
): Promise<SqlFilter> {
  if ('taskId' in scope) return { where: 'task_id = ?', params: [scope.taskId] };
  if ('facilityId' in scope) {
    return { where: 'facility_id = ? AND task_id IS NOT NULL', params: [scope.facilityId] };
  }
  const walkId = await resolveWalkId(sql, scope.walkId);
  return 'unitId' in scope
    ? { where: 'walk_id = ? AND unit_id = ?', params: [walkId, scope.unitId] }
    : { where: 'walk_id = ?', params: [walkId] };
}

/** Returns the notes, oldest first. */
export async function readNotes(
  sql: SqlConnection,
  scope: AttachmentScope,
  { user }: ReadContext,
): Promise<LocalNote[]> {
  if ('actionId' in scope) {
    const filter = { where: 'action_id = ?', params: [scope.actionId] };
    return overlayNotes(await selectRecords(sql, 'notes', filter), [], user);
  }
  const filter = await buildFilter(sql, scope);
  return overlayNotes(
    await selectRecords(sql, 'notes', filter),
    await selectEntriesOfKinds(sql, ['note.add'], filter),
    user,
  );
}

/** Returns the photos, oldest first. */
export async function readPhotos(
  sql: SqlConnection,
  scope: AttachmentScope,
  { user }: ReadContext,
): Promise<LocalPhoto[]> {
  if ('actionId' in scope) return [];
  const filter = await buildFilter(sql, scope);
  return overlayPhotos(
    await selectRecords(sql, 'photos', filter),
    await selectEntriesOfKinds(sql, ['photo.add', 'photo.upload', 'photo.delete'], filter),
    user,
  );
}

async function readAttachmentCounts(
  sql: SqlConnection,
  owners: OwnerSet,
  context: ReadContext,
): Promise<AttachmentCountsById> {
  const countsById: AttachmentCountsById = {};
  function incrementCount(owner: Schemas['Owner'], name: keyof AttachmentCounts): void {
    if (owner.type === 'delinquency') return;
    const id = owner.type === 'task' ? owner.taskId : owner.unitId;
    (countsById[id] ??= { noteCount: 0, photoCount: 0 })[name] += 1;
  }
  for (const note of await readNotes(sql, owners, context)) incrementCount(note.owner, 'noteCount');
  for (const photo of await readPhotos(sql, owners, context)) {
    incrementCount(photo.owner, 'photoCount');
  }
  return countsById;
}

export function useNotes(scope: AttachmentScope | undefined): UseQueryResult<LocalNote[]> {
  return useLocalQuery(['attachments', 'notes'], scope, readNotes);
}

export function usePhotos(scope: AttachmentScope | undefined): UseQueryResult<LocalPhoto[]> {
  return useLocalQuery(['attachments', 'photos'], scope, readPhotos);
}

export function useAttachmentCounts<Selected = AttachmentCountsById>(
  owners: OwnerSet | undefined,
  select?: (countsById: AttachmentCountsById) => Selected,
): UseQueryResult<Selected> {
  return useLocalQuery(['attachments', 'counts'], owners, readAttachmentCounts, { select });
}

const NO_ATTACHMENTS: AttachmentCounts = { noteCount: 0, photoCount: 0 };

export function useUnitAttachmentCounts(
  walkId: string | undefined,
  unitId: string,
): AttachmentCounts {
  const owners = walkId === undefined ? undefined : { walkId };
  return useAttachmentCounts(owners, (countsById) => countsById[unitId]).data ?? NO_ATTACHMENTS;
}
