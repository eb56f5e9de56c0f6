import type { SqlConnection, SqliteService } from '@/platform/types';

import { MIGRATIONS } from './migrations';
import { StorageError } from './StorageError';

type DatabaseTask<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * Runs tasks one at a time, in call order, on a single connection. A task must not await another
 * task or the network.
 */
export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction; rejects with a `StorageError` after rolling back. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Closes the connection after the tasks that are already queued. */
  close(): Promise<void>;
}

async function runTransaction<Result>(
  sql: SqlConnection,
  task: DatabaseTask<Result>,
): Promise<Result> {
  try {
    await sql.execAsync('BEGIN IMMEDIATE');
    const result = await task(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back already, and ROLLBACK then fails.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw new StorageError(error);
  }
}

async function applyMigrations(sql: SqlConnection): Promise<void> {
  const row = await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (let index = row?.user_version ?? 0; index < MIGRATIONS.length; index += 1) {
    await runTransaction(sql, () =>
      sql.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}

export async function openDatabase(sqlite: SqliteService, name: string): Promise<Database> {
  const sql = await sqlite.openDatabase(name);
  try {
    // FULL syncs the log at each commit, so a saved check survives a dead battery.
    await sql.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
    await applyMigrations(sql);
  } catch (error) {
    await sql.closeAsync();
    throw error;
  }

  let lastTask: Promise<unknown> = Promise.resolve();
  let closing: Promise<void> | undefined;

  function queueTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    if (closing) return Promise.reject(new Error(`database ${name} is closed`));
    const result = lastTask.then(() => task(sql));
    lastTask = result.catch(() => undefined);
    return result;
  }

  return {
    read: queueTask,
    write: (task) => queueTask(() => runTransaction(sql, task)),
    close() {
      closing ??= lastTask.then(() => sql.closeAsync());
      return closing;
    },
  };
}
