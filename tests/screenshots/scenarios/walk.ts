import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../runScenario';

async function captureRunner(app: AppDriver): Promise<void> {
  await app.pressControl('Start walk');
  await app.captureScreen('walk-start');
  await app.pressControl(/^Start walk · /);
  await app.captureScreen('walk-runner-first-unit');
  for (let tapCount = 0; tapCount < 7; tapCount++) await app.pressControl('OK');
  await app.waitForText('7 of 612');
  await app.captureScreen('walk-runner-paid-overlocked');
  await app.pressControl(/jump to a group/);
  await app.captureScreen('walk-jump-list');
  await app.pressControl(/^C 0 of/);
  await app.setOffline(true);
  await app.pressControl('OK');
  await app.pressControl('OK');
  await app.pressControl('Issue');
  await app.waitForText('10 of 612');
  await app.pressControl('Unexpected lock');
  await app.captureScreen('walk-issue-sheet');
  await app.pressControl('Next: 304');
  await app.pressControl('OK');
  await app.captureScreen('walk-runner-offline');
}

async function captureSearch(app: AppDriver): Promise<void> {
  await app.pressControl('Search');
  await app.fillField('Search units', '9999');
  await app.captureScreen('walk-runner-no-matches');
  await app.fillField('Search units', 'rv outdoor');
  await app.captureScreen('walk-runner-long-number');
  await app.pressControl('Close search');
  await app.captureScreen('walk-runner-search-closed');
}

async function captureSummary(app: AppDriver): Promise<void> {
  await app.pressControl('Finish walk');
  await app.captureScreen('walk-summary-in-progress');
  await app.pressControl(/still overlocked/);
  await app.captureScreen('walk-summary-paid-units');
  await app.pressControl('Close');
  await app.pressControl('Keep walking');
}

export const scenario: Scenario = {
  devices: ['phone', 'tablet'],
  async run(app) {
    await app.openFacility('staff', 'Cedar Park');
    await captureRunner(app);
    if (!app.isTablet) {
      await app.pressControl(/^Unit 305, /);
      await app.captureScreen('unit-detail-offline');
      await app.pressControl('Previous unit');
      await app.captureScreen('unit-detail-ok');
      await app.pressControl('Back');
    }
    await captureSearch(app);
    await captureSummary(app);
    await app.findControl('Keep walking').waitFor({ state: 'detached' });
    await app.pressControl('Back');
    await app.captureScreen('home-open-walk');
    await app.pressControl('Resume walk');
    await app.captureScreen('walk-runner-restored');
  },
};
