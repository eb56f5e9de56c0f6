import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/latchwalk_dev';

// The backend and psql default to the account's name; `pg` alone reads $USER, which may be unset.
pg.defaults.user = userInfo().username;

export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Creates the database of `databaseUrl` unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  try {
    const rows = await queryDatabase(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [
      name,
    ]);
    if (rows.length === 0) {
      await queryDatabase(maintenanceUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    }
  } catch (cause) {
    throw new Error(
      `Cannot create database "${name}": set DATABASE_URL to a running PostgreSQL server and a role with CREATEDB`,
      { cause },
    );
  }
}

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty database on the PostgreSQL server of `serverUrl`. */
export async function createTemporaryDatabase(
  serverUrl: string = DEV_DATABASE_URL,
): Promise<TemporaryDatabase> {
  const name = `latchwalk_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(serverUrl, name);
  await ensureDatabase(url);
  return {
    url,
    drop: async () => {
      await queryDatabase(
        replaceDatabaseName(serverUrl, 'postgres'),
        `DROP DATABASE ${name} WITH (FORCE)`,
      );
    },
  };
}
