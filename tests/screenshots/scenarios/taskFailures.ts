import type { Route } from 'playwright-core';

import type { Schemas } from '../../../app/api/types';
import { CAMERA_FAILURE_KEY } from '../../../dev/preview/protocol';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../runScenario';

const CHANGES_URL = /\/changes/;

async function rejectItems(route: Route): Promise<void> {
  const { items }: Schemas['ReplayRequest'] = route.request().postDataJSON();
  const error = { code: 'permission_denied', message: 'simulated rejection' };
  const results = items.map(({ id }) => ({ id, status: 'rejected', error }));
  await route.fulfill({ json: { facilityVersion: 0, results } });
}

async function captureFirstDownload(app: AppDriver): Promise<void> {
  const heldRoutes: Route[] = [];
  await app.page.route(CHANGES_URL, (route) => heldRoutes.push(route));
  await app.signIn('staff');
  await app.pressControl(/^Cedar Park/);
  await app.pressControl('Tasks');
  await app.captureScreen('tasks-loading');
  await app.setOffline(true);
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await app.page.unroute(CHANGES_URL);
  await app.waitForText("You're offline");
  await app.captureScreen('tasks-offline-no-cache');
  await app.setOffline(false);
  await app.waitForText('No open tasks');
}

async function capturePastDueDate(app: AppDriver): Promise<void> {
  await app.pressControl('Choose a date');
  await app.page.getByLabel('Date picker').fill('2026-01-05');
  await app.pressControl('Done');
  await app.pressControl('Create task');
  await app.captureScreen('tasks-form-past-date');
  await app.pressControl('Today');
}

async function captureCameraFailure(app: AppDriver): Promise<void> {
  await app.page.evaluate((key) => localStorage.setItem(key, 'true'), CAMERA_FAILURE_KEY);
  await app.pressControl('Open camera');
  await app.waitForText("The camera didn't start");
  await app.captureScreen('photos-camera-failed');
  await app.pressControl('Done');
}

export const scenario: Scenario = {
  hasSampleWalks: false,
  async run(app) {
    await captureFirstDownload(app);
    await app.page.route('**/outbox/replay', rejectItems);
    await app.pressControl('New task');
    await app.fillField('Title', 'Replace bent latch');
    await app.pressControl('Choose from library');
    await app.waitForText('Photos · 1 of 10');
    await captureCameraFailure(app);
    await capturePastDueDate(app);
    await app.pressControl('Create task');

    await app.pressControl(/^Replace bent latch.*not sent$/);
    await app.pressControl('Add note');
    await app.fillField('Note', 'The hasp is bent too.');
    await app.pressControl('Save note');
    await app.pressControl('Photo 1, not sent');
    await app.captureScreen('photos-viewer-failed');
    await app.pressControl('Close photo');
    await app.captureScreen('tasks-detail-failed');
    await app.pressControl('Back');
    await app.captureScreen('tasks-list-failed');
  },
};
