import type { Route } from 'playwright-core';

import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../runScenario';

const HISTORY_URL = /\/api\/facilities\/[^/]+\/walks/;

async function captureFailedLoad(app: AppDriver): Promise<void> {
  const request = new Promise<Route>((resolve) => {
    void app.page.route(HISTORY_URL, resolve, { times: 1 });
  });
  await app.pressControl('History');
  await app.captureScreen('history-loading');
  const error = { code: 'internal', message: 'simulated fault' };
  await (await request).fulfill({ status: 500, json: { error } });
  await app.waitForText('Something went wrong');
  await app.captureScreen('history-error');
  await app.pressControl('Try again');
}

async function captureFilters(app: AppDriver): Promise<void> {
  await app.pressControl('Person');
  await app.captureScreen('history-person-filter');
  await app.pressControl('Area Manager');
  await app.pressControl('Date');
  await app.captureScreen('history-date-filter');
  await app.pressControl('Today');
  await app.waitForText('No matching walks');
  await app.captureScreen('history-no-matches');
  await app.pressControl('Clear filters');
}

async function captureCompletedWalk(app: AppDriver): Promise<void> {
  await app.pressControl(/4 issues/);
  await app.waitForText('Brass padlock');
  await app.captureScreen('completed-walk-issues');
  await app.pressControl('Back');

  await app.pressControl(/^Vacant unit check/);
  await app.pressControl(/^Unit 103, /);
  await app.captureScreen('completed-walk-unit');
  await app.pressControl('Close');
  await app.pressControl('Units');
  await app.captureScreen('completed-walk-units');
  await app.fillField('Search units', '9999');
  await app.captureScreen('completed-walk-no-matches');
  await app.pressControl('Audit trail');
  await app.waitForText('Walk started');
  await app.captureScreen('completed-walk-audit');
  await app.pressControl('Back');
}

export const scenario: Scenario = {
  devices: ['phone', 'tablet'],
  expectedStatuses: [500],
  async run(app) {
    await app.openFacility('staff', 'Cedar Park');
    await captureFailedLoad(app);
    await app.waitForText('Email failed');
    await app.captureScreen('history');
    await captureFilters(app);
    await captureCompletedWalk(app);

    await app.setOffline(true);
    await app.pressControl(/2 issues/);
    await app.waitForText('Connect to load this walk');
    await app.captureScreen('completed-walk-offline');
    await app.pressControl('Back');
    await app.captureScreen('history-offline');
    await app.pressControl(/^Vacant unit check/);
    await app.pressControl('Report');
    await app.waitForText('Connect to load this report');
    await app.captureScreen('report-offline');
  },
};
