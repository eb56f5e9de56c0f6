import { getDenialKey } from '../../../dev/preview/protocol';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../runScenario';

async function captureFields(app: AppDriver): Promise<void> {
  await app.fillField('Description', 'Latch is bent and will not slide.');
  await app.pressControl('Unit');
  await app.fillField('Search units', '10');
  await app.captureScreen('tasks-form-unit-search');
  await app.pressControl('104');
  await app.pressControl('Choose a date');
  await app.captureScreen('tasks-form-date');
  await app.pressControl('Done');
  await app.pressControl('Tomorrow');
}

async function captureDeniedPermissions(app: AppDriver): Promise<void> {
  await app.page.evaluate(
    (keys) => keys.forEach((key) => localStorage.setItem(key, 'true')),
    [getDenialKey('camera'), getDenialKey('library')],
  );
  await app.pressControl('Choose from library');
  await app.captureScreen('photos-library-denied');
  await app.pressControl('Use the camera');
  await app.waitForText('Camera access is off');
  await app.captureScreen('photos-camera-denied');
  await app.pressControl('Allow camera in Settings');
}

async function takePhotos(app: AppDriver, firstNumber: number, lastNumber: number): Promise<void> {
  for (let number = firstNumber; number <= lastNumber; number += 1) {
    await app.pressControl('Take photo');
    await app.waitForText(`${number} of 10 photos`);
  }
}

export const scenario: Scenario = {
  devices: ['phone', 'tablet'],
  hasSampleWalks: false,
  async run(app) {
    await app.openFacility('staff', 'Cedar Park');
    await app.pressControl('Tasks');
    await app.pressControl('New task');
    await app.captureScreen('tasks-form');
    await captureFields(app);

    await captureDeniedPermissions(app);
    await takePhotos(app, 1, 1);
    await app.captureScreen('photos-camera');
    await app.pressControl('Done');
    await app.pressControl('Choose from library');
    await app.waitForText('Photos · 2 of 10');
    await app.pressControl('Create task');
    await app.waitForText('Enter a title.');
    await app.captureScreen('tasks-form-blank-title');

    await app.page.reload();
    await app.pressControl('Tasks');
    await app.pressControl('New task');
    await app.waitForText('Your draft is back.');
    await app.captureScreen('tasks-form-draft');

    await app.pressControl('Open camera');
    await takePhotos(app, 3, 10);
    await app.pressControl('Flashlight');
    await app.captureScreen('photos-camera-limit');
  },
};
