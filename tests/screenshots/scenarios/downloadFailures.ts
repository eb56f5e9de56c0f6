import type { Scenario } from '../runScenario';

const SERVER_ERROR = {
  status: 500,
  json: { error: { code: 'internal', message: 'internal server error' } },
};

export const scenario: Scenario = {
  hasSampleWalks: false,
  expectedStatuses: [401, 500],
  async run(app) {
    await app.page.route('**/changes', (route) => route.fulfill(SERVER_ERROR));
    await app.signIn('staff');
    await app.pressControl(/^Cedar Park/);
    await app.waitForText("Latchwalk couldn't download");
    await app.captureScreen('home-download-failed');

    await app.stack.query('DELETE FROM sessions');
    await app.page.unrouteAll();
    await app.pressControl('Keep working offline');
    await app.waitForText('Sign in to continue');
    await app.captureScreen('home-download-session-expired');
  },
};
