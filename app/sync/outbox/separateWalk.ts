import type { Schemas } from '@/api/types';
import { selectJsonRow } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';

import { commitChange } from '../commitChange';
import { OUTBOX_CHANGE } from '../dataChange';
import type { SyncContext } from '../syncContext';
import { createEntry } from './enqueue';
import { type FailureGroup, WALK_CONTENT_KINDS } from './failureGroups';
import { deleteEntries, filterByIds, insertEntries, selectEntries } from './outboxTable';
import { readStartPayload, replaceWalkId } from './startedWalks';
import type { OutboxEntry } from './types';

type WalkDefinition = Omit<Schemas['WalkStart'], 'walkId'>;

const FULL_WALK: WalkDefinition = { type: 'full', checklistItems: [], groupIds: [] };

async function readWalkDefinition(sql: SqlConnection, walkId: string): Promise<WalkDefinition> {
  const { type, templateId, templateName, checklistItems, groupIds } =
    (await selectJsonRow<Schemas['Walk']>(sql, 'SELECT data FROM walks WHERE id = ?', [walkId])) ??
    (await readStartPayload(sql, walkId)) ??
    FULL_WALK;
  return { type, templateId, templateName, checklistItems, groupIds };
}

/** The upload or deletion of a photo that the original walk accepted stays with that walk. */
function selectMovableEntries(unsent: readonly OutboxEntry[]): OutboxEntry[] {
  const unsentPhotoIds = new Set(
    unsent.filter(({ kind }) => kind === 'photo.add').map((entry) => entry.photoId),
  );
  return unsent.filter(
    ({ kind, photoId }) => WALK_CONTENT_KINDS.includes(kind) || unsentPhotoIds.has(photoId),
  );
}

/** Moves every unsent item of the group's walk into one new walk, and completes that walk. */
export function saveAsSeparateWalk(context: SyncContext, { lead }: FailureGroup): Promise<void> {
  return commitChange(context, async (sql) => {
    const filter = { where: "walk_id = ? AND state != 'acknowledged'", params: [lead.walkId] };
    const unsent = await selectEntries(sql, filter);
    const moved = selectMovableEntries(unsent);
    if (!lead.walkId || moved.length === 0) return { change: OUTBOX_CHANGE };

    const replaced = [...moved, ...unsent.filter(({ kind }) => kind === 'walk.complete')];
    const walkId = context.services.crypto.createUuid();
    const definition = await readWalkDefinition(sql, lead.walkId);
    const start = { kind: 'walk.start', payload: { ...definition, walkId } } as const;
    const completion = { kind: 'walk.complete', payload: { walkId } } as const;
    await deleteEntries(sql, filterByIds(replaced));
    await insertEntries(sql, [
      createEntry(context, lead.facilityId, start, moved[0]?.deviceAt),
      ...moved.map((entry) =>
        createEntry(context, lead.facilityId, replaceWalkId(entry, walkId), entry.deviceAt),
      ),
      createEntry(context, lead.facilityId, completion, replaced.at(-1)?.deviceAt),
    ]);
    return { change: OUTBOX_CHANGE };
  });
}
