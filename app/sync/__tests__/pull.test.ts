import { readTasks } from '@/data/tasks';
import { readUnits } from '@/data/units';
import { readWalkChecks } from '@/data/walkChecks';
import { readOpenWalk } from '@/data/walks';
import {
  buildCheck,
  buildDelinquencyAction,
  buildFacility,
  buildGroupsWithUnits,
  buildNote,
  buildPhoto,
  buildTask,
  buildWalk,
  FACILITY_ID,
  NO_PERMISSIONS,
} from '@tests/support/builders';
import { listChanges } from '@tests/support/fakeApi/reads';
import { buildNoteAdd, buildTaskCreate } from '@tests/support/operations';
import { startFakeApiClient } from '@tests/support/SyncClient';
import { waitUntil } from '@tests/support/waitUntil';

import { RETAINED_WALK_COUNT } from '../cache/changesPage';
import { startSyncedWalk } from './walkSetup';

describe('units', () => {
  it('downloads every page, in walking order', async () => {
    const data = buildGroupsWithUnits(3, 120);
    const { client } = await startFakeApiClient(data);
    expect(client.unitIds).toEqual(data.units.map((unit) => unit.id));
  });

  it('requests no later group until those before the anchor have arrived', async () => {
    const { groups, units } = buildGroupsWithUnits(6, 2);
    const { api, client } = await startSyncedWalk({ groups, units });
    await client.storage.scrollAnchors.save(FACILITY_ID, { groupId: groups[2].id, unitIds: [] });
    api.interceptRequests(`/groups/${groups[1].id}/units`, () => null);
    api.database.putRecords({ units });
    await client.sync.refresh();
    const requestedIds = api.getRequests(/units$/).map(({ path }) => path.split('/')[2]);
    expect(new Set(requestedIds)).toEqual(new Set([groups[0].id, groups[1].id]));
  });

  it('downloads a group again if it changes between two pages', async () => {
    const { groups, units } = buildGroupsWithUnits(1, 60);
    const { api, client } = await startFakeApiClient({ groups, units });
    const removeInterceptor = api.interceptRequests(/units$/, async (_, forward) => {
      const firstPage = await forward();
      removeInterceptor();
      api.database.deleteRecord('units', units[0].id);
      return firstPage;
    });
    api.database.putRecords({ units });
    await client.sync.refresh();
    const cachedUnits = await client.readLocal(readUnits, FACILITY_ID);
    expect(cachedUnits.map((unit) => unit.id)).toEqual(client.unitIds.slice(1));
  });

  it('keeps a whole group when its second page fails', async () => {
    const { groups, units } = buildGroupsWithUnits(1, 60);
    const { api, client } = await startFakeApiClient({ groups, units });
    api.interceptRequests(/units$/, ({ query }, forward) =>
      query.page === '2' ? null : forward(),
    );
    api.database.putRecords({ units: units.map((unit) => ({ ...unit, status: 'vacant' })) });
    await client.sync.refresh();
    expect(await client.readLocal(readUnits, FACILITY_ID)).toEqual(units);
  });

  it('removes a deleted group with its units', async () => {
    const data = buildGroupsWithUnits(2, 3);
    const { api, client } = await startFakeApiClient(data);
    api.database.deleteRecord('groups', data.groups[0].id);
    await client.sync.refresh();
    expect(await client.device.querySqlite('SELECT id FROM units')).toHaveLength(3);
  });
});

describe('changes', () => {
  it('is the only request of a refresh when nothing has changed', async () => {
    const { api, client } = await startSyncedWalk();
    await client.sync.refresh();
    expect(api.requests.filter(({ path }) => !path.endsWith('/changes'))).toEqual([]);
  });

  it('confirms a write without requesting the groups', async () => {
    const { api, client, owner } = await startSyncedWalk();
    await client.enqueue(buildNoteAdd(owner));
    await client.drainOutbox();
    expect(api.getRequests(/groups/)).toEqual([]);
  });

  it('keeps an acknowledged item until the last page', async () => {
    const { api, client, owner } = await startSyncedWalk();
    api.setRoute('get', '/facilities/{facilityId}/changes', ({ query }) =>
      query.cursor === 'second-page'
        ? new Promise(() => {})
        : {
            ...listChanges(api.database, buildFacility()),
            cursor: 'second-page',
            facilityVersion: null,
          },
    );
    await client.enqueue(buildNoteAdd(owner));
    await waitUntil(() => api.requests.some(({ query }) => query.cursor === 'second-page'));
    expect(await client.readOutbox()).toMatchObject([{ state: 'acknowledged' }]);
  });

  it('accepts a check before its walk', async () => {
    const { api, client } = await startFakeApiClient();
    const walk = buildWalk();
    for (const records of [
      { unitChecks: [buildCheck({ walkId: walk.id, unitId: client.unitIds[0] })] },
      { walks: [walk] },
    ]) {
      api.database.putRecords(records);
      await client.sync.refresh();
    }
    const checks = await client.storage.database.read((sql) => readWalkChecks(sql, walk.id));
    expect(checks.checkedCount).toBe(1);
  });

  it('keeps the current walk when a second open walk arrives', async () => {
    const { api, client } = await startFakeApiClient();
    api.interceptRequests('/outbox/replay', () => null);
    const walkId = await client.startWalk();
    api.database.putRecords({ walks: [buildWalk()] });
    await client.sync.refresh();
    expect(await client.readLocal(readOpenWalk, FACILITY_ID)).toMatchObject({ id: walkId });
  });

  it('keeps the checks of only the latest completed walks', async () => {
    const walks = Array.from({ length: RETAINED_WALK_COUNT + 5 }, (_, index) =>
      buildWalk({ state: 'completed', completedAt: `2027-01-${10 + index}T12:00:00Z` }),
    );
    const { client } = await startFakeApiClient({
      walks,
      unitChecks: walks.map(({ id }) => buildCheck({ walkId: id })),
    });
    const rows = await client.device.querySqlite(
      'SELECT walk_id AS id FROM unit_checks ORDER BY rowid',
    );
    expect(rows).toEqual(walks.slice(5).map(({ id }) => ({ id })));
  });

  it("drops the records that a server's restored backup does not have", async () => {
    const { api, client, walkId } = await startSyncedWalk();
    api.database.deleteRecord('walks', walkId);
    api.database.version = 1;
    await client.sync.refresh();
    expect(await client.readLocal(readOpenWalk, FACILITY_ID)).toBeNull();
  });
});

describe.each([
  [
    'every permission is revoked',
    (database) =>
      database.putRecords({ facilities: [buildFacility({ permissions: NO_PERMISSIONS })] }),
  ],
  ['the facility is unassigned', (database) => database.deleteRecord('facilities', FACILITY_ID)],
])('after %s', (_, revokeAccess) => {
  async function pullRevocation() {
    const { api, client } = await startFakeApiClient({
      tasks: [buildTask()],
      notes: [buildNote()],
      photos: [buildPhoto()],
      unitChecks: [buildCheck({ result: 'issue', issueReasons: ['paidStillOverlocked', 'leak'] })],
      delinquencyActions: [buildDelinquencyAction(), buildDelinquencyAction({ type: 'call' })],
      reportSetting: { autoEmail: true, recipients: ['manager@example.com'] },
    });
    api.interceptRequests(/replay$|units$/, () => null);
    await client.enqueue(buildTaskCreate({ title: 'Unsent task' }));
    revokeAccess(api.database);
    await client.sync.refresh();
    return client;
  }

  it.each(['tasks', 'notes', 'photos', 'delinquency_actions', 'report_settings'])(
    'the %s table is empty',
    async (table) => {
      const { device } = await pullRevocation();
      expect(await device.querySqlite(`SELECT data FROM ${table}`)).toEqual([]);
    },
  );

  it('no delinquency data is left, even before the units are downloaded again', async () => {
    const { device } = await pullRevocation();
    const rows = await device.querySqlite(
      'SELECT data FROM units UNION ALL SELECT data FROM unit_checks',
    );
    expect(JSON.stringify(rows)).not.toMatch(/delinquent|daysPastDue|paidStillOverlocked/);
  });

  it('unsent work is kept', async () => {
    const client = await pullRevocation();
    expect(await client.readLocal(readTasks, FACILITY_ID)).toMatchObject([
      { title: 'Unsent task' },
    ]);
  });
});
