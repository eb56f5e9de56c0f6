import type { Scenario } from '../runScenario';

export const scenario: Scenario = {
  hasSampleWalks: false,
  async run(app) {
    await app.openFacility('staff', 'Cedar Park');
    await app.pressControl('Start walk');
    await app.pressControl('Checklist walk');
    await app.captureScreen('walk-checklist-chooser');
    await app.pressControl(/^Vacant/);
    await app.pressControl('Selected groups');
    await app.pressControl('A');
    await app.captureScreen('walk-start-selected-groups');
    await app.pressControl(/^Start walk · /);

    await app.pressControl('Mark OK: unit 102');
    await app.captureScreen('walk-runner-checklist');
    await app.pressControl('Checklist');
    await app.pressControl(/: Fail$/);
    await app.captureScreen('walk-checklist-sheet');
    await app.pressControl('Close');
    await app.pressControl(/^Unit 103, /);
    await app.captureScreen('unit-detail-checklist');
    await app.pressControl('Back');
    await app.captureScreen('walk-runner-issue');

    await app.pressControl('Next');
    for (let tapCount = 0; tapCount < 8; tapCount++) await app.pressControl('All pass');
    await app.waitForText('10 of 11');
    await app.captureScreen('walk-runner-skipped');
    await app.pressControl('Finish walk');
    await app.captureScreen('walk-summary');
    await app.pressControl('Complete walk');
    await app.captureScreen('walk-summary-confirm');
    await app.pressControl('Cancel');
    await app.pressControl(/^Unit 101, /);
    await app.pressControl('All pass');
    await app.waitForText('11 of 11');
    await app.captureScreen('walk-runner-all-checked');
    await app.pressControl('Finish walk');
    await app.captureScreen('walk-summary-all-checked');
    await app.pressControl('Complete walk');
    await app.captureScreen('walk-summary-all-checked-confirm');
  },
};
