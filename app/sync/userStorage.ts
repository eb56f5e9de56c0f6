import { type ApiClient, createApiClient } from '@/api/client';
import { type Database, openDatabase } from '@/database/database';
import type { Services } from '@/platform/types';
import { createSyncStore, type SyncStore } from '@/store/syncStore';

import { readLatestPullTime } from './cache/facilityCache';
import type { DataChange } from './dataChange';
import { readOutboxCounts } from './outbox/outboxTable';
import { createScrollAnchorStore, type ScrollAnchorStore } from './scrollAnchors';
import { SyncEngine } from './SyncEngine';

/** One user's local data on one server, and the engine that syncs it. */
export interface UserStorage {
  api: ApiClient;
  database: Database;
  sync: SyncEngine;
  store: SyncStore;
  /** Relative to the documents directory. */
  photoDirectory: string;
  scrollAnchors: ScrollAnchorStore;
  /** Stops syncing and closes the database; the data stays. */
  close(): Promise<void>;
  /** Closes, then deletes everything, including unsent work. */
  deleteLocalData(): Promise<void>;
}

interface UserStorageOptions {
  services: Services;
  userId: string;
  onDataChange(change: DataChange, database: Database): Promise<void>;
  onUnauthenticated(): void;
}

/** Is part of file names, so a change would orphan the unsent work of installed apps. */
function getStorageName(apiUrl: string, userId: string): string {
  return `${apiUrl.replace(/\W+/g, '-')}-${userId}`;
}

export async function openUserStorage(options: UserStorageOptions): Promise<UserStorage> {
  const { services } = options;
  const storageName = getStorageName(services.apiUrl, options.userId);
  const databaseName = `${storageName}.db`;
  const database = await openDatabase(services.sqlite, databaseName);
  const api = createApiClient({
    baseUrl: services.apiUrl,
    getToken: () => sync.getToken(),
    onReachability: (isReachable) => sync.handleReachability(isReachable),
    onUnauthenticated(refusedToken) {
      if (refusedToken === null || refusedToken !== sync.getToken()) return;
      sync.setToken(null);
      options.onUnauthenticated();
    },
  });
  const parts = {
    api,
    database,
    store: createSyncStore({
      ...(await database.read(readOutboxCounts)),
      lastSyncedAt: await database.read(readLatestPullTime),
    }),
    photoDirectory: `photos/${storageName}`,
    scrollAnchors: createScrollAnchorStore(services.keyValueStore, storageName),
  };
  const sync: SyncEngine = new SyncEngine({
    ...parts,
    services,
    onDataChange: (change) => options.onDataChange(change, database),
  });

  async function close(): Promise<void> {
    await sync.stop();
    await database.close();
  }

  async function deleteLocalData(): Promise<void> {
    await close();
    await services.sqlite.deleteDatabase(databaseName);
    await services.files.deleteDirectory(parts.photoDirectory);
    await parts.scrollAnchors.deleteAll();
  }

  return { ...parts, sync, close, deleteLocalData };
}
