import type { FailureCode } from '@/api/errorMessages';
import type { Schemas } from '@/api/types';

export type OutboxOperation = Schemas['OutboxOperation'];

/** The bytes of an acknowledged `photo.add`; sent through `POST /photos`, never replayed. */
interface PhotoUploadOperation {
  kind: 'photo.upload';
  payload: Schemas['PhotoAdd'];
}

export type LocalOperation = OutboxOperation | PhotoUploadOperation;

export type OutboxKind = LocalOperation['kind'];

export type OutboxState = 'pending' | 'failed' | 'acknowledged';

export type NewOutboxEntry = LocalOperation & { id: string; facilityId: string; deviceAt: string };

/** A row of the `outbox` table. */
export type OutboxEntry<Kind extends OutboxKind = OutboxKind> = Extract<
  NewOutboxEntry,
  { kind: Kind }
> & {
  state: OutboxState;
  attempts: number;
  errorCode: FailureCode | null;
  lastError: string | null;
  walkId: string | null;
  unitId: string | null;
  taskId: string | null;
  photoId: string | null;
};

export interface EntryFailure {
  id: string;
  code: FailureCode;
  message: string;
}
