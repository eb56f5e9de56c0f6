export function SyncStatusBadge(): null {
  return null;
}
