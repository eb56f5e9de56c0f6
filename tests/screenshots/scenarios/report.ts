import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../runScenario';

async function captureEmail(app: AppDriver): Promise<void> {
  await app.pressControl('Email now');
  await app.captureScreen('report-email');
  await app.fillField('Email addresses', 'owner@example.com; office@example');
  await app.pressControl('Send report');
  await app.captureScreen('report-email-invalid');
  await app.fillField('Email addresses', 'owner@example.com; bounce@example.com');
  await app.pressControl('Send report');
  await app.scrollToText('1 other recipient got it');
  await app.captureScreen('report-email-failed');
  await app.pressControl(/Send again$/);
  await app.captureScreen('report-email-again');
  await app.fillField('Email addresses', 'defer@example.com');
  await app.pressControl('Send report');
  await app.waitForText('Email delayed');
  await app.captureScreen('report-email-delayed');
}

async function captureSettings(app: AppDriver): Promise<void> {
  await app.pressControl('Settings');
  await app.pressControl('Email report automatically');
  await app.captureScreen('report-settings-add');
  await app.fillField(
    'Email addresses',
    'Owner <owner@example.com>\nregional.operations.reports@summit-storage.example.com',
  );
  await app.pressControl('Close');
  await app.captureScreen('report-settings-discard');
  await app.pressControl('Keep editing');
  await app.setOffline(true);
  await app.pressControl('Save recipients');
  await app.waitForText('2 of 10');
  await app.captureScreen('report-settings-pending');
  await app.setOffline(false);
  await app.waitForText('Up to date');
  await app.captureScreen('report-settings');
}

export const scenario: Scenario = {
  devices: ['phone', 'tablet'],
  async run(app) {
    await app.openFacility('manager', 'Cedar Park');
    await app.pressControl('History');
    await app.pressControl(/4 issues/);
    await app.pressControl('Report');
    await app.waitForText('Sent to 1 recipient');
    await app.captureScreen('report');
    await app.scrollToText('Not checked · 3');
    await app.captureScreen('report-sections');
    await captureEmail(app);
    await app.pressControl('Back');
    await app.page.getByText('Download PDF').waitFor({ state: 'detached' });
    await app.pressControl('Back');
    await captureSettings(app);
  },
};
