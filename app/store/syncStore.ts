import { createStore, type StoreApi } from 'zustand/vanilla';

export interface OutboxCounts {
  /** Includes `pendingUploadCount`. */
  pendingCount: number;
  pendingUploadCount: number;
  failedCount: number;
}

export interface SyncStatus extends OutboxCounts {
  /** True while our API does not answer. */
  isOffline: boolean;
  /** True from a 401 until a new token arrives; nothing is sent meanwhile. */
  isSessionExpired: boolean;
  isPulling: boolean;
  /** Why the latest pull failed; null after one succeeds. */
  pullError: Error | null;
  /** Why the latest replay or upload has to be repeated; null after one succeeds. */
  sendError: Error | null;
  lastSyncedAt: string | null;
  uploadingItemIds: readonly string[];
  /** Photos uploaded since the upload queue was last empty. */
  uploadedCount: number;
}

export type SyncStore = StoreApi<SyncStatus>;

export function createSyncStore(
  storedStatus: OutboxCounts & Pick<SyncStatus, 'lastSyncedAt'>,
): SyncStore {
  return createStore<SyncStatus>(() => ({
    isOffline: false,
    isSessionExpired: false,
    isPulling: false,
    pullError: null,
    sendError: null,
    uploadingItemIds: [],
    uploadedCount: 0,
    ...storedStatus,
  }));
}
