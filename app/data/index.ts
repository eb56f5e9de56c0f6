export type { OutboxOperation } from '@/sync/outbox/types';
export type { LocalCheck } from '@/sync/overlay/checks';
export type { LocalNote } from '@/sync/overlay/notes';
export type { LocalPhoto } from '@/sync/overlay/photos';
export type { LocalReportSetting } from '@/sync/overlay/reportSetting';
export type { SyncState } from '@/sync/overlay/syncState';
export type { LocalTask } from '@/sync/overlay/tasks';
export type { LocalWalk } from '@/sync/overlay/walks';
export type { ScrollAnchor } from '@/sync/scrollAnchors';

export {
  type AttachmentCounts,
  useAttachmentCounts,
  useNotes,
  usePhotos,
  useUnitAttachmentCounts,
} from './attachments';
export {
  type CachedPagesResult,
  type CachedQueryResult,
  useCachedPages,
  useCachedQuery,
} from './cachedResponses';
export { useGetWalkChecks, useUnitCheck, useWalkChecks } from './checks';
export { useDelinquencyActions } from './delinquencyActions';
export { useChecklistTemplates, useFacilities, useFacilityDownload } from './facilities';
export { useReportSetting } from './reports';
export { useFailedItemCount, useRefresh, useSyncStatus } from './syncStatus';
export { useTasks } from './tasks';
export { useGroups, useUnits } from './units';
export { useDraft } from './useDraft';
export { useEnqueue } from './useEnqueue';
export type { WalkChecks } from './walkChecks';
export { useOpenWalk, useWalk, useWalks } from './walks';
