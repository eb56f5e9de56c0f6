import type { DeviceOutcome, Outcome } from './runHistory';
import type { SnapshotRow } from './snapshots';

type Saved = DeviceOutcome['saved'][number];

function findRow({ server }: Outcome, type: SnapshotRow['type'], id: string | null) {
  return server.find((row) => row.type === type && row.id === id);
}

function findEventIndex({ auditEvents }: Outcome, { kind, deviceAt }: Saved): number {
  const action = kind === 'unit.check' ? 'unit.checked' : 'reportSetting.updated';
  return auditEvents.findIndex((event) => event.action === action && event.deviceAt === deviceAt);
}

/** Identifies the record of an operation that replaces that record's whole value. */
function getReplacedRecord({ kind, payload, walkId }: Saved): string | null {
  if (kind === 'unit.check') return `${walkId}/${payload.unitId}`;
  return kind === 'reportSetting.update' ? kind : null;
}

function getLaterEdits({ saved }: DeviceOutcome, operation: Saved): Saved[] {
  const record = getReplacedRecord(operation);
  return saved.filter(
    (other) => record && getReplacedRecord(other) === record && other.deviceAt > operation.deviceAt,
  );
}

function isAppliedOnServer(outcome: Outcome, operation: Saved): boolean {
  switch (operation.kind) {
    case 'walk.start':
      return findRow(outcome, 'walk', operation.walkId) !== undefined;
    case 'walk.complete':
      return findRow(outcome, 'walk', operation.walkId)?.value === 'completed';
    case 'unit.check':
    case 'reportSetting.update':
      return findEventIndex(outcome, operation) !== -1;
    case 'note.add':
      return findRow(outcome, 'note', operation.payload.noteId) !== undefined;
    case 'photo.add': {
      const { photoId } = operation.payload;
      const isDeleted = outcome.devices
        .flatMap((device) => device.saved)
        .some(({ kind, payload }) => kind === 'photo.delete' && payload.photoId === photoId);
      return isDeleted || Boolean(findRow(outcome, 'photo', photoId)?.value);
    }
    case 'photo.delete': {
      // A walk that another device completed first keeps its photos.
      const photo = findRow(outcome, 'photo', operation.payload.photoId);
      return !photo || findRow(outcome, 'walk', photo.walkId)?.value === 'completed';
    }
    case 'task.create':
      return findRow(outcome, 'task', operation.payload.taskId) !== undefined;
    case 'task.complete':
      return findRow(outcome, 'task', operation.payload.taskId)?.value === 'complete';
  }
}

export function findLostOperations(outcome: Outcome): Saved[] {
  return outcome.devices.flatMap((device) =>
    device.saved.filter(
      (operation) =>
        !isAppliedOnServer(outcome, operation) && getLaterEdits(device, operation).length === 0,
    ),
  );
}

/** A separate walk's start takes the time of its first item, and has its own target. */
export function findDuplicateEvents({ auditEvents }: Outcome): string[] {
  const keys = auditEvents.map(
    ({ action, targetId, deviceAt }) => `${action} ${targetId} ${deviceAt}`,
  );
  return keys.filter((key, index) => keys.indexOf(key) !== index);
}

export function findReorderedEdits(outcome: Outcome): Saved[] {
  return outcome.devices.flatMap((device) =>
    device.saved.filter((operation) =>
      getLaterEdits(device, operation)
        .map((later) => findEventIndex(outcome, later))
        .some((index) => index !== -1 && index < findEventIndex(outcome, operation)),
    ),
  );
}

/** Returns each start that joined a walk of another user or scope, or one its device had completed. */
export function findMergedWalks({ devices }: Outcome): Saved[] {
  const starts = devices.flatMap((device) =>
    device.saved.flatMap((operation) =>
      operation.kind === 'walk.start'
        ? [{ device, operation, identity: `${device.userId}/${operation.payload.groupIds}` }]
        : [],
    ),
  );
  return starts
    .filter(
      ({ device, operation: { walkId, deviceAt }, identity }) =>
        starts.some((other) => other.operation.walkId === walkId && other.identity !== identity) ||
        device.saved.some(
          (other) =>
            other.kind === 'walk.complete' && other.walkId === walkId && other.deviceAt < deviceAt,
        ),
    )
    .map(({ operation }) => operation);
}

/**
 * Compares the shared records and the user's own walks. A device may lack a whole walk only if a
 * first pull omits it: one that is neither open nor the last completed.
 */
export function findDivergentRows({ devices, server, walks }: Outcome): string[] {
  const lastCompletedWalk = walks.find(({ state }) => state === 'completed');
  return devices.flatMap(({ userId, snapshot }, deviceIndex) => {
    const ownWalks = walks
      .filter((walk) => walk.userId === userId)
      .filter(
        (walk) =>
          walk.state === 'inProgress' ||
          walk === lastCompletedWalk ||
          snapshot.some(({ id }) => id === walk.id),
      );
    const serializeRows = (rows: SnapshotRow[]) =>
      rows
        .filter(({ walkId }) => walkId === null || ownWalks.some(({ id }) => id === walkId))
        .map(({ type, id, walkId, value }) => `${type} ${id} in walk ${walkId} = ${value}`);
    const [expected, actual] = [serializeRows(server), serializeRows(snapshot)];
    return [
      ...expected
        .filter((row) => !actual.includes(row))
        .map((row) => `device ${deviceIndex} lacks ${row}`),
      ...actual
        .filter((row) => !expected.includes(row))
        .map((row) => `only device ${deviceIndex} has ${row}`),
    ];
  });
}
