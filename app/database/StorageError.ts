/** A write transaction did not commit, typically because the disk is full. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(`SQLite write transaction failed: ${String(cause)}`, { cause });
    this.name = 'StorageError';
  }
}
