import { setTimeout as delay } from 'node:timers/promises';

import { registerCleanup } from '@tests/support/cleanup';
import { createFakeServices } from '@tests/support/fakeServices';

import { openDatabase } from '../database';
import { readDraft, writeDraft } from '../drafts';
import { MIGRATIONS } from '../migrations';

const NAME = 'test.db';

function createSqlite() {
  const services = createFakeServices({ apiUrl: 'http://127.0.0.1' });
  registerCleanup(services.dispose);
  return services.sqlite;
}

/** Creates the database as an app with only the first `version` migrations left it. */
async function createOldDatabase(version: number) {
  const sqlite = createSqlite();
  const sql = await sqlite.openDatabase(NAME);
  await sql.execAsync(`${MIGRATIONS.slice(0, version).join('')}
    PRAGMA user_version = ${version};
    INSERT INTO outbox (id, facility_id, kind, payload, device_at)
    VALUES ('item', 'facility', 'note.add', '{"text":"Latch is bent"}', '2027-01-04T14:00:00Z');`);
  const outboxRows = await sql.getAllAsync('SELECT * FROM outbox', []);
  await sql.closeAsync();
  return { sqlite, outboxRows };
}

async function readOutboxRows(sqlite) {
  const database = await openDatabase(sqlite, NAME);
  return database.read((sql) => sql.getAllAsync('SELECT * FROM outbox', []));
}

it.each(MIGRATIONS.map((_, index) => index + 1))(
  'keeps the outbox when migrating from version %i',
  async (version) => {
    const { sqlite, outboxRows } = await createOldDatabase(version);
    expect(await readOutboxRows(sqlite)).toMatchObject(outboxRows);
  },
);

it('repeats a migration that a full disk interrupted', async () => {
  const { sqlite, outboxRows } = await createOldDatabase(1);
  sqlite.failStatements(/^COMMIT/);
  await expect(openDatabase(sqlite, NAME)).rejects.toThrow('disk is full');
  sqlite.failStatements(null);
  expect(await readOutboxRows(sqlite)).toMatchObject(outboxRows);
});

it('shows a reader nothing of a transaction that later fails', async () => {
  const database = await openDatabase(createSqlite(), NAME);
  const write = database.write(async (sql) => {
    await writeDraft(sql, 'note', 'uncommitted');
    await delay(20);
    throw new Error('simulated failure');
  });
  const [, read] = await Promise.allSettled([
    write,
    delay(5).then(() => database.read((sql) => readDraft(sql, 'note'))),
  ]);
  expect(read).toEqual({ status: 'fulfilled', value: null });
});

it('commits a queued write before it closes', async () => {
  const sqlite = createSqlite();
  const database = await openDatabase(sqlite, NAME);
  await Promise.all([database.write((sql) => writeDraft(sql, 'note', 'saved')), database.close()]);
  const reopened = await openDatabase(sqlite, NAME);
  expect(await reopened.read((sql) => readDraft(sql, 'note'))).toBe('saved');
});
