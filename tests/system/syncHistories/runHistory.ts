import type { Schemas } from '@/api/types';
import { getWalkId, resolveWalkId } from '@/sync/outbox/startedWalks';
import type { OutboxEntry } from '@/sync/outbox/types';
import { NO_PERMISSIONS } from '@tests/support/builders';
import { runWithCleanup } from '@tests/support/cleanup';
import { startProxy } from '@tests/support/network/proxy';
import type { Stack } from '@tests/support/stack';
import { SyncClient } from '@tests/support/SyncClient';
import { createTestDevice } from '@tests/support/testDevice';
import { setUserAccess } from '@tests/support/userAccess';

import type { Action, Step } from './history';
import { type SavedOperation, SimulatedDevice } from './SimulatedDevice';
import { readDeviceSnapshot, readServerSnapshot, type SnapshotRow } from './snapshots';

const START_TIME_MS = Date.parse('2027-01-04T14:00:00Z');
const MAX_RECOVERY_ROUNDS = 4;
const ACCESS_LEVELS = {
  full: {},
  noPermissions: NO_PERMISSIONS,
  unassigned: { isAssigned: false },
};

export interface AuditEvent {
  action: Schemas['AuditAction'];
  targetId: string;
  walkId: string | null;
  /** Identifies the step that caused the event. */
  deviceAt: string;
}

export interface DeviceOutcome {
  userId: string;
  /** `walkId` is the server's id for the walk that the user was in. */
  saved: (SavedOperation & { walkId: string | null })[];
  outbox: OutboxEntry[];
  snapshot: SnapshotRow[];
}

export interface Outcome {
  devices: DeviceOutcome[];
  server: SnapshotRow[];
  /** Most recently completed first, after the open ones. */
  walks: Pick<Schemas['Walk'], 'id' | 'userId' | 'state'>[];
  auditEvents: AuditEvent[];
}

/** Kills the app after the backend has committed a batch and before the reply arrives. */
async function restartDuringSend(client: SyncClient): Promise<void> {
  let removeInterceptor = () => {};
  const committed = new Promise((resolve) => {
    removeInterceptor = client.device.network.interceptRequests('/outbox/replay', (_, forward) =>
      forward()
        .then(resolve)
        .then(() => null),
    );
  });
  await Promise.race([committed, client.sync.refresh()]);
  removeInterceptor();
  await client.restart();
}

async function performAction(stack: Stack, device: SimulatedDevice, action: Action): Promise<void> {
  const { client } = device;
  switch (action.type) {
    case 'sync':
      return client.sync.refresh();
    case 'resolveFailures':
      return device.resolveFailures();
    case 'setNetwork':
      return device.setNetworkMode(action.mode);
    case 'setAccess':
      return setUserAccess(stack, client.session.user.id, ACCESS_LEVELS[action.access]);
    case 'restart':
      return client.restart();
    case 'restartDuringSend':
      return restartDuringSend(client);
    case 'expireSession':
    case 'renewSession':
      return device.setSessionValid(action.type === 'renewSession');
    default:
      return device.performUserAction(action);
  }
}

/** Ends every fault, then lets each user sync and take the actions that Sync status offers. */
async function recoverDevices(stack: Stack, devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) {
    await setUserAccess(stack, device.client.session.user.id);
    device.setNetworkMode('healthy');
    device.setSessionValid(true);
  }
  for (const device of devices) {
    await device.client.drainOutbox();
    for (
      let round = 0;
      round < MAX_RECOVERY_ROUNDS && device.client.status.failedCount > 0;
      round += 1
    ) {
      await device.resolveFailures();
      await device.client.drainOutbox();
    }
  }
  await Promise.all(devices.map(({ client }) => client.sync.refresh()));
}

async function readDeviceOutcome({ client, saved }: SimulatedDevice): Promise<DeviceOutcome> {
  const resolved = saved.map(async (operation) => {
    const localId = getWalkId(operation);
    return { ...operation, walkId: localId && (await client.readLocal(resolveWalkId, localId)) };
  });
  return {
    userId: client.session.user.id,
    saved: await Promise.all(resolved),
    outbox: await client.readOutbox(),
    snapshot: await readDeviceSnapshot(client),
  };
}

/** Deletes the records of the previous history, and returns the end of the append-only audit. */
async function resetServer(stack: Stack): Promise<string> {
  await stack.query(`DELETE FROM walk_tasks; DELETE FROM notes; DELETE FROM photos; DELETE FROM tasks;
    DELETE FROM unit_checks; DELETE FROM walk_units; DELETE FROM walks; DELETE FROM report_settings`);
  const [audit] = await stack.query(
    'SELECT coalesce(max(sequence_number), 0) AS last FROM audit_events',
  );
  return audit?.last;
}

async function readAuditEvents(stack: Stack, afterSequence: string): Promise<AuditEvent[]> {
  const events = await stack.query<AuditEvent>(
    `SELECT action, target_id AS "targetId", walk_id AS "walkId", device_at AS "deviceAt"
     FROM audit_events WHERE sequence_number > $1 ORDER BY sequence_number`,
    [afterSequence],
  );
  return events.map((event) => ({ ...event, deviceAt: new Date(event.deviceAt).toISOString() }));
}

/** Runs `steps` on new devices, one for each of `grants`. */
export function runHistory(
  stack: Stack,
  grants: Schemas['SessionGrant'][],
  steps: Step[],
): Promise<Outcome> {
  return runWithCleanup(async () => {
    const lastAuditSequence = await resetServer(stack);
    const devices = await Promise.all(
      grants.map(async (grant) => {
        const device = createTestDevice(await startProxy(stack.apiUrl));
        return new SimulatedDevice(
          await SyncClient.start(device, grant, grant.user.facilityIds[0]!),
        );
      }),
    );
    for (const [index, { deviceIndex, action }] of steps.entries()) {
      const device = devices[deviceIndex]!;
      device.client.device.services.clock.setTime(new Date(START_TIME_MS + index * 1000));
      await performAction(stack, device, action);
    }
    await recoverDevices(stack, devices);
    return {
      devices: await Promise.all(devices.map(readDeviceOutcome)),
      server: await readServerSnapshot(stack),
      walks: await stack.query(
        'SELECT id, user_id AS "userId", state FROM walks ORDER BY completed_at DESC',
      ),
      auditEvents: await readAuditEvents(stack, lastAuditSequence),
    };
  });
}
