/** Runs `cargo test`, which also builds the binary that the tests in tests/ start. */
import { runInBackend } from '../stack/backendProcess';
import { DEV_DATABASE_URL, ensureDatabase } from '../stack/database';

async function testBackend(): Promise<void> {
  // `#[sqlx::test]` connects to this database to create one for each test.
  await ensureDatabase(DEV_DATABASE_URL);
  await runInBackend({
    env: { DATABASE_URL: DEV_DATABASE_URL },
  })`cargo test --locked ${process.argv.slice(2)}`;
}

void testBackend();
