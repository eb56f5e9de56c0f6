import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteService } from './types';

export const sqlite: SqliteService = {
  openDatabase: (name) => openDatabaseAsync(name),
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
