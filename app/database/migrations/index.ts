import { CREATE_LOCAL_TABLES } from './0001-local-tables';
import { CREATE_CACHE_TABLES } from './0002-cache-tables';

/**
 * Append only: `PRAGMA user_version` counts the applied entries. No migration may change or delete
 * the rows of the local tables, which exist nowhere else.
 */
export const MIGRATIONS: readonly string[] = [CREATE_LOCAL_TABLES, CREATE_CACHE_TABLES];
