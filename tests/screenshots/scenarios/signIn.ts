import type { Scenario } from '../runScenario';

export const scenario: Scenario = {
  hasSampleWalks: false,
  expectedStatuses: [401, 403],
  async run(app) {
    await app.waitForText('Every door checked');
    await app.captureScreen('sign-in');

    await app.signIn('inactive');
    await app.waitForText('Your account is inactive');
    await app.captureScreen('sign-in-inactive');

    await app.signIn('unassigned');
    await app.waitForText('No facilities assigned');
    await app.captureScreen('sign-in-unassigned');

    await app.setOffline(true);
    await app.pressControl(/^Sign in/);
    await app.waitForText('Connect to sign in');
    await app.captureScreen('sign-in-offline');
    await app.setOffline(false);

    await app.openFacility('staff', 'Cedar Park');
    await app.stack.query('DELETE FROM sessions');
    await app.pressControl(/switch facility/);
    await app.waitForText('Your session has expired');
    await app.captureScreen('sign-in-session-expired');

    await app.pressControl('Keep working offline');
    await app.pressControl('Back');
    await app.pressControl('Start walk');
    await app.pressControl(/^Start walk · /);
    await app.waitForText('You should see');
    await app.pressControl('Back');
    await app.waitForText('Resume walk');
    await app.captureScreen('home-session-expired');

    await app.pressControl('Settings');
    await app.pressControl('Sign out');
    await app.waitForText('Signing out deletes');
    await app.captureScreen('settings-sign-out-warning');
  },
};
