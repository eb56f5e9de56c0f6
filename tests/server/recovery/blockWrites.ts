import type { Stack } from '@tests/support/stack';
import { waitUntil } from '@tests/support/waitUntil';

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
