import { readTasks } from '@/data/tasks';
import { buildTaskCreate } from '@tests/support/operations';
import { startSmallStack } from '@tests/support/smallStack';
import type { Stack } from '@tests/support/stack';
import { startStackClient, type SyncClient } from '@tests/support/SyncClient';
import { waitUntil } from '@tests/support/waitUntil';

/** Shorter than the poll interval, so that a poll cannot be what delivers the change. */
const TIMEOUT_MS = 40_000;

let stack: Stack;
let watcher: SyncClient;
let writer: SyncClient;

beforeEach(async () => {
  stack = await startSmallStack();
  writer = await startStackClient(stack, 'manager');
  watcher = await startStackClient(stack);
  await waitUntil(() => watcher.device.network.countWebSockets() === 1);
});

async function createTask() {
  await writer.enqueue(buildTaskCreate({ title: 'Sweep hallway' }));
  await writer.drainOutbox();
}

function waitForTask() {
  return waitUntil(
    async () => (await watcher.readLocal(readTasks, watcher.facilityId))[0],
    TIMEOUT_MS,
  );
}

it("shows a colleague's change without a refresh", async () => {
  await createTask();
  expect(await waitForTask()).toMatchObject({ title: 'Sweep hallway' });
});

it('shows a change whose frame was dropped once the app resumes', async () => {
  watcher.device.network.stallWebSockets();
  await createTask();
  watcher.device.services.appState.setActive(false);
  watcher.device.services.appState.setActive(true);
  expect(await waitForTask()).toMatchObject({ title: 'Sweep hallway' });
});

it('reconnects after a backend restart', async () => {
  await stack.backend.kill();
  await stack.backend.start();
  await createTask();
  expect(await waitForTask()).toMatchObject({ title: 'Sweep hallway' });
});
