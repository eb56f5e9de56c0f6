import type { Route } from 'playwright-core';

import { buildFacility } from '../../../dev/fms';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../runScenario';

const LONG_NAME = 'Northwest Industrial Parkway RV and Boat Storage';

async function capturePickerStates(app: AppDriver): Promise<void> {
  const pendingRoute = new Promise<Route>((resolve) => {
    void app.page.route('**/facilities', resolve);
  });
  await app.signIn('staff');
  const route = await pendingRoute;
  await app.waitForText('Your facilities');
  await app.captureScreen('picker-loading');

  await app.setOffline(true);
  await route.abort();
  await app.page.unrouteAll();
  await app.waitForText('Connect once to download');
  await app.captureScreen('picker-offline');
  await app.setOffline(false);

  await app.waitForText(LONG_NAME);
  await app.captureScreen('picker-long-name');
}

async function captureHomeStates(app: AppDriver): Promise<void> {
  await app.stack.query("UPDATE facilities SET fms_synced_at = now() - interval '3 hours'");
  await app.setOffline(true);
  await app.pressControl(new RegExp(`^${LONG_NAME}`));
  await app.waitForText('Connect once to download');
  await app.captureScreen('home-not-downloaded');
  for (const tabName of ['Units', 'History', 'Settings']) {
    await app.pressControl(tabName);
    await app.captureScreen(`${tabName.toLowerCase()}-not-downloaded`);
  }
  await app.pressControl('Home');

  await app.setOffline(false);
  await app.waitForText('FMS data is');
  await app.captureScreen('home-stale-fms');

  await app.stack.query("UPDATE users SET facility_codes = '{}'");
  await app.pressControl(/switch facility/);
  await app.waitForText('No facilities assigned');
  await app.captureScreen('picker-unassigned');
}

export const scenario: Scenario = {
  hasSampleWalks: false,
  expectedStatuses: [404],
  stackOptions: {
    facilities: [buildFacility({ code: 'cedar-park', name: LONG_NAME, unitCount: 40 })],
    pollIntervalSeconds: 3600,
  },
  async run(app) {
    await capturePickerStates(app);
    await captureHomeStates(app);
  },
};
