import type { AppDriver } from '../AppDriver';
import { rejectEveryItem } from '../apiFaults';
import type { Scenario } from '../runScenario';

async function completeWalk(app: AppDriver): Promise<void> {
  for (const control of [
    'Home',
    'Start walk',
    /^Start walk · /,
    'OK',
    'OK',
    'Finish walk',
    'Complete walk',
    'Complete',
  ]) {
    await app.pressControl(control);
  }
}

export const scenario: Scenario = {
  hasSampleWalks: false,
  async run(app) {
    await app.openFacility('staff', 'Cedar Park');
    await app.pressControl('History');
    await app.waitForText('No completed walks yet');
    await app.captureScreen('history-empty');

    await app.setOffline(true);
    await completeWalk(app);
    await app.waitForText('Needs connection');
    await app.captureScreen('report-unsynced');
    await app.pressControl('Back');
    await app.pressControl('History');
    await app.captureScreen('history-unsynced');
    await app.pressControl(/^Full walkthrough/);
    await app.captureScreen('completed-walk-no-issues');
    await app.pressControl('Audit trail');
    await app.captureScreen('completed-walk-unsynced-audit');

    await rejectEveryItem(app, 'facility_not_assigned');
    await app.setOffline(false);
    await app.waitForText("This walk wasn't sent.");
    await app.captureScreen('completed-walk-rejected');
    await app.pressControl('Report');
    await app.captureScreen('report-rejected');
  },
};
