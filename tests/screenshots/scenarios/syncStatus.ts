import { simulateOutage } from '../apiFaults';
import type { AppDriver } from '../AppDriver';
import { replayFromOtherDevice } from '../otherDevice';
import type { Scenario } from '../runScenario';

const TOAST_DURATION_MS = 4_000;

async function queueOfflineWork(app: AppDriver): Promise<void> {
  await app.setOffline(true);
  await app.pressControl('Resume walk');
  for (let tapCount = 0; tapCount < 3; tapCount += 1) await app.pressControl('OK');
  await app.pressControl('Back');

  await app.pressControl('Tasks');
  await app.pressControl('New task');
  await app.fillField('Title', 'Replace bent latch');
  await app.pressControl('Unit');
  await app.fillField('Search units', 'rv outdoor');
  await app.pressControl(/^RV-Outdoor/);
  await app.pressControl('Open camera');
  for (let number = 1; number <= 5; number += 1) {
    await app.pressControl('Take photo');
    await app.waitForText(`${number} of 10 photos`);
  }
  await app.pressControl('Done');
  await app.pressControl('Create task');
  await app.pressControl('Home');
  await app.page.waitForTimeout(TOAST_DURATION_MS);
}

async function captureFailures(app: AppDriver): Promise<void> {
  const [walk] = await app.stack.query('SELECT id FROM walks');
  await replayFromOtherDevice(app.stack, { kind: 'walk.complete', payload: { walkId: walk?.id } });
  await app.stack.query('UPDATE users SET can_tasks = false');
  await simulateOutage(app, '**/outbox/replay');
  await app.setOffline(false);
  await app.waitForText('Waiting for the server');
  await app.captureScreen('sync-server-down');

  await app.page.unroute('**/outbox/replay');
  await app.pressControl('Sync now');
  await app.waitForText('Task not sent');
  await app.findControl('Sync now').click({ trial: true, timeout: 120_000 });
  await app.captureScreen('sync-failed');
  await app.pressControl('Discard');
  await app.captureScreen('sync-discard');
  await app.pressControl('Keep');
  await app.pressControl('Back');
  await app.captureScreen('sync-banner-failed');
  await app.pressControl(/not sent/);
}

async function captureUploads(app: AppDriver): Promise<void> {
  let releaseUploads = (): void => {};
  const released = new Promise<void>((resolve) => (releaseUploads = resolve));
  let uploadCount = 0;
  await app.page.route('**/api/photos', async (route) => {
    uploadCount += 1;
    if (uploadCount > 2) await released;
    await route.continue();
  });
  await app.stack.query('UPDATE users SET can_tasks = true');
  await app.pressControl('Try again');
  await app.scrollToText('2 of 5 sent');
  await app.captureScreen('sync-sending-photos');
  releaseUploads();
}

export const scenario: Scenario = {
  devices: ['phone', 'tablet'],
  hasSampleWalks: false,
  expectedStatuses: [401, 503],
  async run(app) {
    await app.openFacility('staff', 'Cedar Park');
    await app.pressControl('Start walk');
    await Promise.all([
      app.page.waitForResponse('**/outbox/replay'),
      app.pressControl(/^Start walk · /),
    ]);
    await app.waitForText('You should see');
    await app.pressControl('Back');
    await queueOfflineWork(app);
    await app.captureScreen('sync-banner-offline');
    await app.pressControl(/^Offline/);
    await app.captureScreen('sync-offline');

    await captureFailures(app);
    await captureUploads(app);
    await app.pressControl('Save as a separate walk');
    await app.waitForText('Everything is synced');
    await app.captureScreen('sync-synced');

    await app.stack.query('DELETE FROM sessions');
    await app.page.reload();
    await app.pressControl('Keep working offline');
    await app.captureScreen('sync-banner-expired');
    await app.pressControl('Settings');
    await app.pressControl(/^Sync status/);
    await app.captureScreen('sync-expired');
  },
};
