import { readNotes } from '@/data/attachments';
import { readChecks } from '@/data/walkChecks';
import type { FakeData } from '@tests/support/fakeApi';
import { buildUnitOwner } from '@tests/support/operations';
import { startFakeApiClient } from '@tests/support/SyncClient';

/** A client of the fake API whose open walk has synced, and readers for the first unit. */
export async function startSyncedWalk(data?: FakeData) {
  const { api, client } = await startFakeApiClient(data);
  const walkId = await client.startWalk();
  await client.drainOutbox();
  api.requests.length = 0;
  api.appliedItems.length = 0;
  const unitId = client.unitIds[0]!;
  const owner = buildUnitOwner(walkId, unitId);
  return {
    api,
    client,
    walkId,
    unitId,
    owner,
    readCheck: async () =>
      (await client.storage.database.read((sql) => readChecks(sql, walkId))).get(unitId),
    readUnitNotes: () => client.readLocal(readNotes, owner),
    getBatchSizes: () => api.getRequests('/outbox/replay').map(({ body }) => body.items.length),
  };
}
