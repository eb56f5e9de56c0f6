import type { Scenario } from '../runScenario';

export const scenario: Scenario = {
  devices: ['phone', 'tablet'],
  async run(app) {
    await app.signIn('manager');
    await app.waitForText('Northfield');
    await app.captureScreen('picker');

    await app.fillField('Search facilities', 'Lakeside');
    await app.captureScreen('picker-no-matches');
    await app.pressControl('Clear search');

    await app.pressControl('Settings');
    await app.captureScreen('settings-from-picker');
    await app.pressControl('Back');

    await app.pressControl(/^Cedar Park/);
    await app.waitForText('Ready offline');
    await app.captureScreen('home');

    await app.pressControl('Settings');
    await app.captureScreen('settings');
    await app.pressControl(/^Appearance/);
    await app.captureScreen('settings-appearance');
    await app.pressControl('Dark');
    await app.captureScreen('settings-always-dark');
    await app.pressControl(/^Appearance/);
    await app.pressControl('System');

    await app.pressControl('Sign out');
    await app.captureScreen('settings-sign-out');
    await app.pressControl('Sign out');
    await app.waitForText('Every door checked');
    if (app.isTablet) await app.captureScreen('sign-in');

    await app.openFacility('limited', 'Harbor Road');
    await app.captureScreen('home-limited');
  },
};
