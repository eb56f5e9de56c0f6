import { screen } from '@testing-library/react-native';
import { renderStackApp, type StackApp } from '@tests/support/renderStackApp';
import { startSmallStack } from '@tests/support/smallStack';
import type { Stack } from '@tests/support/stack';
import { enterText, openTask, openTaskForm } from '@tests/support/taskSteps';
import { pressControl } from '@tests/support/walkSteps';

const TITLE = 'Replace bent latch';
const NOTE_TEXT = 'New latch fitted.';

describe('an open task marked complete with a note', () => {
  let stack: Stack;
  let app: StackApp;

  async function createOpenTask() {
    await openTaskForm();
    await enterText('Title', TITLE);
    await pressControl('Create task');
    await openTask(TITLE);
    await app.waitUntilSynced();
  }

  async function completeTaskWithNote() {
    await pressControl('Mark complete');
    await enterText('Note (optional)', NOTE_TEXT);
    await pressControl('Complete task');
    await screen.findByLabelText(/^Completed: /);
    await app.waitUntilSynced();
  }

  beforeEach(async () => {
    stack = await startSmallStack();
    app = await renderStackApp(stack);
    await createOpenTask();
    await completeTaskWithNote();
  });

  it('is complete, with completedBy and completedAt set', async () => {
    const tasks = await stack.query('SELECT state, completed_by, completed_at FROM tasks');
    expect(tasks).toEqual([
      { state: 'complete', completed_by: app.grant.user.id, completed_at: expect.anything() },
    ]);
  });

  it('stores the note on the task', async () => {
    const notes = await stack.query(
      'SELECT text, title FROM notes JOIN tasks ON tasks.id = task_id',
    );
    expect(notes).toEqual([{ text: NOTE_TEXT, title: TITLE }]);
  });

  it('shows who completed it and when', () => {
    expect(screen.getByLabelText(/^Completed: You · .*\d:\d\d [AP]M$/)).toBeOnTheScreen();
  });
});
