import { rmSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import type { SqlConnection, SqliteService, SqlValue } from '@/platform/types';

export interface FakeSqlite extends SqliteService {
  /** Makes each statement that matches `pattern` fail like a full disk; null restores writes. */
  failStatements(pattern: RegExp | null): void;
}

// better-sqlite3 rejects booleans and binds every number as a float.
function toBinding(value: SqlValue): string | number | bigint | null {
  if (typeof value === 'boolean') return BigInt(value);
  return typeof value === 'number' && Number.isInteger(value) ? BigInt(value) : value;
}

export function createFakeSqlite(directory: string): FakeSqlite {
  const databases = new Map<string, Database.Database>();
  let failurePattern: RegExp | null = null;

  async function executeStatement<Result>(sql: string, execute: () => Result): Promise<Result> {
    if (failurePattern?.test(sql)) throw new Error('database or disk is full');
    try {
      return execute();
    } catch (error) {
      // Native errors belong to another realm, so `instanceof Error` is false for them in Jest.
      throw new Error(`${(error as Error).message} in: ${sql}`);
    }
  }

  async function openDatabase(name: string): Promise<SqlConnection> {
    const database = new Database(join(directory, name));
    // expo-sqlite leaves foreign keys off by default; better-sqlite3 does not.
    database.pragma('foreign_keys = OFF');
    database.pragma('synchronous = OFF');
    databases.set(name, database);
    const bindStatement = (sql: string, params: SqlValue[]): Database.Statement =>
      database.prepare(sql).bind(params.map(toBinding));

    return {
      execAsync: (sql) => executeStatement(sql, () => void database.exec(sql)),
      runAsync: (sql, params) => executeStatement(sql, () => bindStatement(sql, params).run()),
      getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
        executeStatement(sql, () => bindStatement(sql, params).all() as Row[]),
      getFirstAsync: <Row>(sql: string, params: SqlValue[]) =>
        executeStatement(sql, () => (bindStatement(sql, params).get() as Row | undefined) ?? null),
      closeAsync: async () => void database.close(),
    };
  }

  return {
    openDatabase,
    async deleteDatabase(name) {
      if (databases.get(name)?.open) throw new Error(`Cannot delete open database ${name}`);
      rmSync(join(directory, name));
    },
    failStatements(pattern) {
      failurePattern = pattern;
    },
  };
}
