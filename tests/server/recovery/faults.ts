import { registerCleanup } from '@tests/support/cleanup';
import { buildFacility, type Stack, type StackOptions, startStack } from '@tests/support/stack';
import type { SyncClient } from '@tests/support/SyncClient';
import { waitUntil } from '@tests/support/waitUntil';

import { startPrivatePostgres } from './privatePostgres';

export const UNIT_COUNT = 40;

export async function startRecoveryStack(options?: StackOptions) {
  const facilities = [buildFacility({ code: 'cedar-park', unitCount: UNIT_COUNT })];
  const stack = await startStack({ facilities, ...options });
  registerCleanup(stack.stop);
  return stack;
}

async function prepareBackendCrash() {
  const stack = await startRecoveryStack();
  return { stack, crashAndRestart: () => stack.backend.kill().then(stack.backend.start) };
}

async function prepareDatabaseCrash() {
  const { url, crashAndRestart, stop } = await startPrivatePostgres();
  registerCleanup(stop);
  return { stack: await startRecoveryStack({ databaseUrl: url }), crashAndRestart };
}

export const BACKEND_CRASH = { name: 'the backend is killed', prepareCrash: prepareBackendCrash };
export const DATABASE_CRASH = { name: 'PostgreSQL crashes', prepareCrash: prepareDatabaseCrash };

/**
 * Holds every transaction that causes `triggerEvent`, such as "INSERT ON notes": at that statement
 * if `timing` is IMMEDIATE, and inside its COMMIT if it is DEFERRED.
 */
export async function blockWrites(stack: Stack, triggerEvent: string, timing = 'IMMEDIATE') {
  await stack.query(`
    CREATE TABLE write_block AS SELECT;
    CREATE FUNCTION wait_for_unblock() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      WHILE EXISTS (SELECT FROM write_block) LOOP PERFORM pg_sleep(0.1); END LOOP;
      RETURN NULL;
    END $$;
    CREATE CONSTRAINT TRIGGER write_block AFTER ${triggerEvent} INITIALLY ${timing}
      FOR EACH ROW EXECUTE FUNCTION wait_for_unblock()`);

  const listBlockedConnections = () =>
    stack.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'",
    );
  return {
    waitUntilBlocked: () => waitUntil(async () => (await listBlockedConnections()).length > 0),
    unblockWrites: () => stack.query('DELETE FROM write_block'),
  };
}

/** Unlike `drainOutbox`, this requests no sync: only the engine's own retries empty the outbox. */
export function waitUntilOutboxIsEmpty(client: SyncClient) {
  return waitUntil(async () => (await client.readOutbox()).length === 0);
}
