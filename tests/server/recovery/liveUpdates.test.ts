import { buildTaskCreate } from '@tests/support/operations';
import type { Stack } from '@tests/support/stack';
import { startStackClient, type SyncClient } from '@tests/support/SyncClient';
import { waitUntil } from '@tests/support/waitUntil';

import { readTasks } from '@/data/tasks';

import { DATABASE_CRASH } from './crashes';

/** Longer than the backend's 30-second heartbeat, and shorter than the app's 60-second poll. */
const HEARTBEAT_TIMEOUT_MS = 40_000;
/** Shorter than the heartbeat, which would deliver a change without any notification. */
const NOTIFICATION_TIMEOUT_MS = 15_000;

describe('an open WebSocket, after PostgreSQL has crashed and restarted', () => {
  let stack: Stack;
  let watcher: SyncClient;
  let writer: SyncClient;

  async function createTask(title: string) {
    await writer.enqueue(buildTaskCreate({ title }));
    await writer.drainOutbox();
  }

  function waitForTask(title: string, timeoutMs: number) {
    return waitUntil(async () => {
      const tasks = await watcher.readLocal(readTasks, watcher.facilityId);
      return tasks.find((task) => task.title === title);
    }, timeoutMs);
  }

  function waitUntilBackendListens() {
    const sql = "SELECT FROM pg_stat_activity WHERE state = 'idle' AND query LIKE 'LISTEN %'";
    return waitUntil(async () => (await stack.query(sql)).length > 0);
  }

  beforeAll(async () => {
    const crash = await DATABASE_CRASH.prepareCrash();
    stack = crash.stack;
    writer = await startStackClient(stack, 'manager');
    watcher = await startStackClient(stack);
    await waitUntil(() => watcher.device.network.countWebSockets() === 1);
    await crash.crashAndRestart();
  });

  // The backend may not be listening again yet, in which case the notification is lost.
  it('delivers a change that is made at once', async () => {
    await createTask('Sweep hallway');

    expect(await waitForTask('Sweep hallway', HEARTBEAT_TIMEOUT_MS)).toMatchObject({
      state: 'open',
    });
  });

  it('delivers a later change without waiting for a heartbeat', async () => {
    await waitUntilBackendListens();

    await createTask('Oil the door');

    expect(await waitForTask('Oil the door', NOTIFICATION_TIMEOUT_MS)).toMatchObject({
      state: 'open',
    });
  });
});
