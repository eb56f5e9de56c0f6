/** A synced record has no label. */
export const SYNC_STATE_LABELS = { pending: 'Pending', failed: 'Not sent', synced: undefined };
