import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../runScenario';

async function captureNoteDraft(app: AppDriver): Promise<void> {
  await app.pressControl('Issue');
  await app.pressControl('Note');
  await app.fillField('Note', 'Hasp is loose.');
  await app.pressControl('Back');
  await app.waitForText('Note draft');
  await app.captureScreen('walk-issue-sheet-note-draft');
  await app.pressControl('Close');
  await app.pressControl('Finish walk');
  await app.waitForText('is still a draft');
  await app.captureScreen('walk-summary-note-draft');
}

export const scenario: Scenario = {
  hasSampleWalks: false,
  async run(app) {
    await app.page.route(/\/units\?page=2/, (route) => route.abort());
    await app.signIn('staff');
    await app.pressControl(/^Cedar Park/);
    await app.pressControl('Units');
    await app.pressControl(/^Unit 101, /);
    await app.setOffline(true);
    await app.pressControl(/^Start a walk to add/);
    await app.pressControl(/^Start walk · /);
    await app.findControl('Finish walk').waitFor();
    await app.waitForText("Some units aren't on this phone yet");
    await app.captureScreen('walk-runner-partial-download');
    await captureNoteDraft(app);
  },
};
