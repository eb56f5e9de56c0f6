import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../runScenario';

async function captureCrash(app: AppDriver): Promise<void> {
  // The picker throws while rendering a facility without a name.
  await app.page.route('**/facilities', (route) => route.fulfill({ json: [{ id: 'invalid' }] }));
  await app.signIn('staff');
  await app.waitForText('Everything you saved is still on this phone');
  await app.captureScreen('crash');
}

export const scenario: Scenario = {
  hasSampleWalks: false,
  expectedError: /reading 'toLowerCase'/,
  run: captureCrash,
};
