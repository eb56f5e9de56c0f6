import { crypto } from '@/platform/crypto';
import { sqlite as expoSqlite } from '@/platform/sqlite';
import type { SqliteService } from '@/platform/types';

/** The browser build of expo-sqlite limits a path to 64 characters. */
async function shortenName(name: string): Promise<string> {
  return (await crypto.computeSha256(name)).slice(0, 16);
}

export const sqlite: SqliteService = {
  openDatabase: async (name) => expoSqlite.openDatabase(await shortenName(name)),
  deleteDatabase: async (name) => expoSqlite.deleteDatabase(await shortenName(name)),
};
