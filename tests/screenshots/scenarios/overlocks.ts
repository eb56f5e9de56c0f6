import { simulateOutage } from '../apiFaults';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../runScenario';

async function captureRejection(app: AppDriver) {
  app.stack.fmsA.markPaid('cedar-park', '221');
  await app.pressControl('Overlock unit 221');
  await app.captureScreen('overlocks-confirm');
  await app.pressControl('Overlock');
  await app.waitForText('Overlock rejected for 221.');
  await app.waitForText('Past due, no overlock · 7');
  await app.captureScreen('overlocks-rejected');
}

async function captureSlowFms(app: AppDriver) {
  app.stack.fmsA.setFault('slow');
  await app.pressControl('Remove overlock from unit 109');
  await app.captureScreen('overlocks-confirm-removal');
  await app.pressControl('Remove');
  await app.captureScreen('overlocks-sending');
  await app.waitForText('Overlock removal sent for 109.');
  await app.captureScreen('overlocks-waiting');
  app.stack.fmsA.setFault(null);
  await app.waitForText('Overlock removal confirmed for 109.');
  await app.waitForText('Paid up, still overlocked · 1');
  await app.captureScreen('overlocks-confirmed');
}

async function captureServerError(app: AppDriver) {
  await simulateOutage(app, '**/overlock');
  await app.pressControl(/Hide$/);
  await app.pressControl('Overlock unit 104');
  await app.pressControl('Overlock');
  await app.findControl('Overlock').click({ trial: true });
  await app.captureScreen('overlocks-confirm-failed');
  await app.pressControl('Cancel');
}

async function captureOffline(app: AppDriver) {
  await app.setOffline(true);
  await app.waitForText('Needs connection');
  await app.captureScreen('overlocks-offline');
}

async function captureStaleData(app: AppDriver) {
  await app.stack.query(
    "UPDATE facilities SET fms_synced_at = now() - interval '3 hours' WHERE code = 'cedar-park'",
  );
  await app.setOffline(false);
  await app.waitForText('FMS data is');
  await app.captureScreen('overlocks-stale-fms');
}

async function captureEmptyList(app: AppDriver) {
  await app.pressControl('Back');
  await app.pressControl(/^Cedar Park, /);
  await app.pressControl(/^Mesa Gateway/);
  await app.pressControl(/^Overlocks, /);
  await app.waitForText('No locks to change');
  await app.captureScreen('overlocks-empty');
}

export const scenario: Scenario = {
  devices: ['phone', 'tablet'],
  hasSampleWalks: false,
  expectedStatuses: [503],
  stackOptions: { pollIntervalSeconds: 3600 },
  async run(app) {
    await app.openFacility('manager', 'Cedar Park');
    await app.pressControl(/^Overlocks, /);
    await app.captureScreen('overlocks');
    if (app.isTablet) return;
    await captureRejection(app);
    await captureSlowFms(app);
    await captureServerError(app);
    await captureOffline(app);
    await captureStaleData(app);
    await captureEmptyList(app);
  },
};
