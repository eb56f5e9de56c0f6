import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../runScenario';

async function captureFollowUp(app: AppDriver) {
  await app.pressControl('Follow up');
  await app.pressControl('Log follow-up');
  await app.captureScreen('follow-up-blank-outcome');
  await app.fillField('Outcome', 'Promised to pay on Friday');
  await app.fillField('Note (optional)', 'Asked us to call the work number next time.');
  await app.captureScreen('follow-up-sheet');
  await app.pressControl('Log follow-up');
  await app.waitForText('Follow-up confirmed for 104.');
  await app.waitForText('Follow-up history');
  await app.captureScreen('follow-up-confirmed');
}

async function captureHistory(app: AppDriver) {
  app.stack.fmsA.markPaid('cedar-park', '104');
  await app.pressControl('Overlock');
  await app.waitForText('Overlock unit 104?');
  await app.pressControl('Overlock');
  await app.waitForText('Overlock rejected for 104.');
  await app.waitForText(/^Paid$/);
  await app.captureScreen('follow-up-unit-overlock-rejected');
  await app.scrollToText('Asked us to call the work number next time.');
  await app.captureScreen('follow-up-history');
}

export const scenario: Scenario = {
  devices: ['phone', 'tablet'],
  hasSampleWalks: false,
  stackOptions: { pollIntervalSeconds: 3600 },
  async run(app) {
    await app.openFacility('staff', 'Cedar Park');
    await app.pressControl('Units');
    await app.pressControl(/^Unit 104, /);
    await captureFollowUp(app);
    await captureHistory(app);
    await app.setOffline(true);
    await app.pressControl('Next unit');
    await app.pressControl('Next unit');
    await app.waitForText('Needs connection');
    await app.captureScreen('follow-up-offline');
  },
};
