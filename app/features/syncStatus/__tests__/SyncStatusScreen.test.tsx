import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { buildTask, buildWalk, FACILITY_ID } from '@tests/support/builders';
import { buildErrorResponse, type FakeApi } from '@tests/support/fakeApi';
import { mountApp } from '@tests/support/mountApp';
import {
  buildNoteAdd,
  buildReportSettingUpdate,
  buildTaskComplete,
  buildTaskCreate,
  buildUnitCheck,
  buildUnitOwner,
} from '@tests/support/operations';
import { startFakeApiClient, type SyncClient } from '@tests/support/SyncClient';
import { pressControl } from '@tests/support/walkSteps';

const walk = buildWalk();

/** Queues work offline in an earlier run of the app, then renders Facility home. */
async function renderWithOutbox(
  queueWork: (client: SyncClient, api: FakeApi) => Promise<unknown>,
  { isOffline = false } = {},
) {
  const { api, client } = await startFakeApiClient({ walks: [walk] });
  api.setOffline(true);
  await queueWork(client, api);
  await client.storage.close();
  api.setOffline(isOffline);
  const facility = { id: FACILITY_ID, name: 'Cedar Park' };
  return { ...(await mountApp(client.device, { ...client.session, facility }, {})), api };
}

function queueCheckAndNote(client: SyncClient) {
  const [unitId] = client.unitIds;
  return client.enqueue(
    buildUnitCheck(walk.id, unitId),
    buildNoteAdd(buildUnitOwner(walk.id, unitId)),
  );
}

describe('offline with pending work', () => {
  async function openSyncStatus() {
    const app = await renderWithOutbox(queueCheckAndNote, { isOffline: true });
    await pressControl('Offline. Saved on this phone. 2 pending');
    return app;
  }

  it('lists the pending changes', async () => {
    await openSyncStatus();
    expect(await screen.findAllByText(/^(Check of|Note on) unit 101$/)).toHaveLength(2);
  });

  it('sends them on "Sync now"', async () => {
    const { api } = await openSyncStatus();
    api.setOffline(false);
    await pressControl('Sync now');
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

it('shows the progress of photo uploads', async () => {
  await renderWithOutbox(async (client, api) => {
    const owner = buildUnitOwner(walk.id, client.unitIds[0]);
    const [firstId] = [
      await client.addPhoto(owner),
      await client.addPhoto(owner),
      await client.addPhoto(owner),
    ];
    api.interceptRequests('/photos', ({ rawBody }, forward) =>
      rawBody.includes(firstId) ? forward() : new Promise(() => {}),
    );
  });
  await pressControl('Sending photos… 2 pending');
  expect(await screen.findByText('1 of 3 sent · checks and notes are in')).toBeOnTheScreen();
});

describe('a task rejected for lack of permission', () => {
  async function openSyncStatus() {
    const app = await renderWithOutbox((client, api) => {
      api.getRejection = () => 'permission_denied';
      return client.enqueue(buildTaskCreate({ unitId: client.unitIds[0] }));
    });
    await pressControl('1 change not sent. Review');
    await screen.findByText('Task not sent');
    return app;
  }

  it.each(['You no longer have access to tasks.', 'Replace bent latch · Unit 101'])(
    'shows "%s"',
    async (text) => {
      await openSyncStatus();
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('is sent on "Try again" once access has returned', async () => {
    const { api } = await openSyncStatus();
    api.getRejection = () => undefined;
    await pressControl('Try again');
    await screen.findByText('Everything is synced');
    expect(api.database.getRecords('tasks')).toHaveLength(1);
  });

  it('is deleted after "Discard" is confirmed', async () => {
    const app = await openSyncStatus();
    await pressControl('Discard');
    await screen.findByText('Discard this change?');
    await pressControl('Discard');
    await screen.findByText('Everything is synced');
    expect(await app.querySqlite('SELECT id FROM outbox')).toEqual([]);
  });

  it('is kept if the confirmation is declined', async () => {
    const app = await openSyncStatus();
    await pressControl('Discard');
    await pressControl('Keep');
    expect(await app.querySqlite('SELECT state FROM outbox')).toEqual([{ state: 'failed' }]);
  });
});

describe('"Try all again"', () => {
  const rejectionsByKind: Partial<Record<string, Schemas['ErrorCode']>> = {
    'task.create': 'permission_denied',
    'unit.check': 'walk_completed',
    'task.complete': 'task_completed',
    'reportSetting.update': 'facility_not_assigned',
  };

  async function retryAllFailures() {
    const app = await renderWithOutbox((client, api) => {
      api.getRejection = ({ kind }) => rejectionsByKind[kind];
      return client.enqueue(
        buildTaskCreate(),
        buildUnitCheck(walk.id, client.unitIds[0]),
        buildTaskComplete(buildTask().id),
        buildReportSettingUpdate(['owner@example.com']),
      );
    });
    await pressControl('4 changes not sent. Review');
    app.api.getRejection = () => undefined;
    await pressControl('Try all again');
    await screen.findByText('Trying again.');
    await app.waitUntilSynced();
    return app;
  }

  it('resends the items that were refused for lack of access', async () => {
    const { api } = await retryAllFailures();
    expect(api.appliedItems.map((item) => item.kind)).toEqual([
      'task.create',
      'reportSetting.update',
    ]);
  });

  it('leaves the items of a completed walk or task failed', async () => {
    const app = await retryAllFailures();
    expect(await app.querySqlite('SELECT kind, state FROM outbox ORDER BY kind')).toEqual([
      { kind: 'task.complete', state: 'failed' },
      { kind: 'unit.check', state: 'failed' },
    ]);
  });
});

it('saves the changes to a completed walk as a separate walk', async () => {
  const app = await renderWithOutbox((client, api) => {
    api.getRejection = (item) =>
      JSON.stringify(item).includes(walk.id) ? 'walk_completed' : undefined;
    return queueCheckAndNote(client);
  });
  await pressControl('2 changes not sent. Review');
  await screen.findByText('1 check · 1 note Note on unit 101: Latch is bent');
  await pressControl('Save as a separate walk');
  await screen.findByText('Everything is synced');
  expect(app.api.appliedItems.map((item) => item.kind)).toEqual([
    'walk.start',
    'unit.check',
    'note.add',
    'walk.complete',
  ]);
});

it.each([
  [401, 'unauthenticated', 'Session expired. Sign in to sync. 2 pending'],
  [503, 'unavailable', 'Trying again. Saved on this phone. 2 pending'],
])('explains a %i in the banner', async (status, code, label) => {
  await renderWithOutbox((client, api) => {
    api.interceptRequests('/outbox/replay', () => buildErrorResponse(status, code));
    return queueCheckAndNote(client);
  });
  expect(await screen.findByLabelText(label, { includeHiddenElements: true })).toBeOnTheScreen();
});
