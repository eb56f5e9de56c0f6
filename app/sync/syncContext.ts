import type { ApiClient } from '@/api/client';
import type { Database } from '@/database/database';
import type { Services } from '@/platform/types';
import type { SyncStore } from '@/store/syncStore';

import type { DataChange } from './dataChange';
import type { ScrollAnchorStore } from './scrollAnchors';

/** What the parts of the sync engine share. All of it belongs to one user. */
export interface SyncContext {
  services: Services;
  api: ApiClient;
  database: Database;
  store: SyncStore;
  photoDirectory: string;
  scrollAnchors: ScrollAnchorStore;
  /** Resolves once the readers of the changed data hold its new value. */
  onDataChange(change: DataChange): Promise<void>;
}
