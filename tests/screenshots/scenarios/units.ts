import type { Scenario } from '../runScenario';

export const scenario: Scenario = {
  devices: ['phone', 'tablet'],
  async run(app) {
    await app.openFacility('staff', 'Cedar Park');
    await app.pressControl('Units');
    await app.captureScreen('units');
    await app.pressControl('Status');
    await app.pressControl('Occupied');
    await app.captureScreen('units-status-filter');
    await app.pressControl('Done');
    await app.fillField('Search units', '9999');
    await app.captureScreen('units-no-matches');
    await app.pressControl('Clear filters');
    await app.pressControl('Overlocked');
    await app.captureScreen('units-filtered');
    await app.pressControl(/^Unit 109, /);
    await app.captureScreen('unit-detail-outside-walk');
  },
};
