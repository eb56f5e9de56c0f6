import { screen } from '@testing-library/react-native';
import { findCurrentUnit, findUnitRow, pressControl } from '@tests/support/walkSteps';

import { checklistWalk, renderRunner } from './walkFixture';

describe('Issue', () => {
  async function reportIssue(options = {}) {
    const app = await renderRunner(options);
    await pressControl('Issue');
    await screen.findByText('1 of 6 checked');
    return app;
  }

  it('saves the unit before any reason is chosen', async () => {
    const app = await reportIssue();
    expect(await app.getSentChecks()).toMatchObject([{ number: '101', result: 'issue' }]);
  });

  it('accepts several reasons', async () => {
    await reportIssue();
    await pressControl('Leak');
    await pressControl('Pests');
    expect(await findUnitRow('101')).toHaveAccessibleName(/Leak, Pests$/);
  });

  it('continues with the next unit', async () => {
    await reportIssue();
    await pressControl('Next: 102');
    expect(await findCurrentUnit('102')).toBeOnTheScreen();
  });

  it('is undone in one step, with its reasons', async () => {
    await reportIssue();
    await pressControl('Leak');
    await pressControl('Next: 102');
    await pressControl('Undo 101');
    expect(await findUnitRow('101')).toHaveAccessibleName(/Not checked/);
  });

  it('offers no OK button that would overwrite it after the sheet closes', async () => {
    await reportIssue();
    await pressControl('Close');
    expect(screen.queryByLabelText('OK')).toBeNull();
  });

  it('prefills a task with its reasons', async () => {
    await reportIssue();
    await pressControl('Door or latch');
    await pressControl('Task');
    expect(await screen.findByDisplayValue('Door or latch')).toBeOnTheScreen();
  });

  it('counts the task that was created from it', async () => {
    await reportIssue();
    await pressControl('Leak');
    await pressControl('Task');
    await pressControl('Create task');
    expect(await screen.findByLabelText('Task · 1')).toBeOnTheScreen();
  });

  it('reopens its sheet after the note editor', async () => {
    await reportIssue();
    await pressControl('Note');
    await pressControl('Back');
    expect(await screen.findByText('Issue saved for 101')).toBeOnTheScreen();
  });

  it('offers no task without the tasks permission', async () => {
    await reportIssue({ permissions: { canTasks: false } });
    expect(screen.queryByLabelText('Task')).toBeNull();
  });
});

describe('on a checklist walk', () => {
  it('All pass passes every item', async () => {
    const app = await renderRunner({ walk: checklistWalk });
    await pressControl('All pass');
    await screen.findByText('1 of 6 checked');
    expect(await app.getSentChecks()).toMatchObject([
      { result: 'ok', itemResults: { lock: 'pass', floor: 'pass' } },
    ]);
  });

  it('a failed item makes the unit an issue', async () => {
    await renderRunner({ walk: checklistWalk });
    await pressControl('Checklist');
    await pressControl('Swept and dry: Fail');
    await pressControl('Pass the rest');
    expect(await findUnitRow('101')).toHaveAccessibleName(/Issue, .*Failed: Swept and dry$/);
  });

  it('Next is disabled while a required item is unanswered', async () => {
    await renderRunner({ walk: checklistWalk });
    await pressControl('Checklist');
    await pressControl('Swept and dry: Pass');
    expect(await screen.findByLabelText('Next: 102')).toBeDisabled();
  });
});
