import {
  deleteFacility,
  readFacilities,
  readPullState,
  resetFacility,
  upsertFacilities,
} from '../cache/facilityCache';
import { saveChangesPage } from '../cache/changesPage';
import { hasSamePermissions } from '../cache/permissionChange';
import { commitChange } from '../commitChange';
import { FULL_CHANGE } from '../dataChange';
import type { OutboxEntry } from '../outbox/types';
import type { SyncContext } from '../syncContext';
import { pullUnits } from './pullUnits';

/** Replaces the facility list, and returns the downloaded facilities whose permissions changed. */
export async function pullFacilityList(context: SyncContext): Promise<string[]> {
  const facilities = await context.api.request('get', '/facilities');
  const facilitiesById = new Map(facilities.map((facility) => [facility.id, facility]));
  const changedFacilityIds: string[] = [];
  await commitChange(context, async (sql) => {
    const cachedFacilities = await readFacilities(sql);
    const deletedEntries: OutboxEntry[] = [];
    for (const cached of cachedFacilities) {
      const current = facilitiesById.get(cached.id);
      if (!current) {
        deletedEntries.push(...(await deleteFacility(sql, cached.id)));
      } else if (!hasSamePermissions(cached, current) && (await readPullState(sql, cached.id))) {
        changedFacilityIds.push(cached.id);
      }
    }
    await upsertFacilities(sql, facilities);
    const hasDeletion = cachedFacilities.some(({ id }) => !facilitiesById.has(id));
    return { change: hasDeletion ? FULL_CHANGE : { topics: ['facilities'] }, deletedEntries };
  });
  return changedFacilityIds;
}

/** Reads the changes feed to its last page, and returns whether the cached units are current. */
async function pullChanges(context: SyncContext, facilityId: string): Promise<boolean> {
  for (;;) {
    const state = await context.database.read((sql) => readPullState(sql, facilityId));
    const page = await context.api.request('get', '/facilities/{facilityId}/changes', {
      path: { facilityId },
      query: { cursor: state?.cursor },
    });
    // A version goes back only when the server's database is restored from a backup.
    if ((page.facilityVersion ?? Infinity) < (state?.version ?? 0)) {
      await commitChange(context, async (sql) => {
        await resetFacility(sql, facilityId);
        return { change: FULL_CHANGE };
      });
      continue;
    }
    await commitChange(context, (sql) => saveChangesPage(sql, page));
    const isLastPage = typeof page.facilityVersion === 'number';
    if (isLastPage) {
      return !page.permissionsChanged && page.groupsVersion <= (state?.unitsVersion ?? -1);
    }
  }
}

export async function pullFacility(context: SyncContext, facilityId: string): Promise<void> {
  const { database, services, store } = context;
  const hasCurrentUnits = await pullChanges(context, facilityId);
  if (!hasCurrentUnits) await pullUnits(context, facilityId);

  const pulledAt = services.clock.now().toISOString();
  await database.write((sql) =>
    sql.runAsync(
      'UPDATE pull_states SET units_version = version, pulled_at = ? WHERE facility_id = ?',
      [pulledAt, facilityId],
    ),
  );
  store.setState({ lastSyncedAt: pulledAt });
  await context.onDataChange({ topics: ['pullState'] });
}
