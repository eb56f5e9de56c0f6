import { subDays } from 'date-fns';

import { buildWalkComplete, buildWalkStart } from '../../support/operations';
import { replayFromOtherDevice } from '../otherDevice';
import { rejectEveryItem } from '../apiFaults';
import type { Scenario } from '../runScenario';

const USER = { login: 'limited', facilityCode: 'harbor-road' };

export const scenario: Scenario = {
  hasSampleWalks: false,
  async run(app) {
    const walkStart = buildWalkStart();
    await replayFromOtherDevice(app.stack, walkStart, {
      ...USER,
      deviceAt: subDays(new Date(), 2),
    });
    await app.openFacility(USER.login, 'Harbor Road');
    await app.waitForText('Finish it and start a new walk');
    await app.captureScreen('home-walk-from-earlier-day');

    await rejectEveryItem(app, 'unit_not_found');
    await app.pressControl('Resume walk');
    await app.pressControl('OK');
    await app.findControl(/^Unit .*Not sent/).waitFor();
    await app.captureScreen('walk-runner-limited-failed');
    await app.pressControl('Finish walk');
    await app.waitForText("1 change couldn't be sent");
    await app.captureScreen('walk-summary-limited-failed');
    await app.pressControl('Keep walking');
    await app.pressControl(/^Unit .*Not sent/);
    await app.captureScreen('unit-detail-limited-failed');
    await app.pressControl('Back');

    await replayFromOtherDevice(app.stack, buildWalkComplete(walkStart.payload.walkId), USER);
    await app.waitForText('This walk is no longer open');
    await app.captureScreen('walk-no-longer-open');
  },
};
