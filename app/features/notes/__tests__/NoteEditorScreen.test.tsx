import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildNote } from '@tests/support/builders';
import { buildTaskOwner } from '@tests/support/operations';
import {
  enterText,
  getAppliedOperations,
  openTask,
  pressButton,
  renderTaskDetail,
} from '@tests/support/taskSteps';
import { pressControl } from '@tests/support/walkSteps';

async function renderEditor(text: string) {
  const app = await renderTaskDetail();
  await pressControl('Add note');
  await enterText('Note', text);
  return app;
}

async function saveNote() {
  await pressButton('Save note');
  await screen.findByLabelText('Add note');
}

describe('saving a note', () => {
  it('removes the placeholder that dictation leaves', async () => {
    const app = await renderEditor('door bent\uFFFC');
    await saveNote();
    expect(await getAppliedOperations(app)).toMatchObject([
      { kind: 'note.add', text: 'door bent' },
    ]);
  });

  it('saves once when Save is pressed twice in one tick', async () => {
    const app = await renderEditor('door bent');
    const button = screen.getByLabelText('Save note');
    act(() => [button, button].forEach((element) => fireEvent.press(element)));
    await screen.findByLabelText('Add note');
    expect(await getAppliedOperations(app)).toHaveLength(1);
  });

  it('refuses a blank note', async () => {
    await renderEditor(' \n');
    await pressControl('Save note');
    expect(await screen.findByText('Enter a note.')).toBeOnTheScreen();
  });

  it('accepts 2,000 emoji', async () => {
    const app = await renderEditor('🔒'.repeat(2000));
    await saveNote();
    expect(await getAppliedOperations(app)).toMatchObject([{ text: '🔒'.repeat(2000) }]);
  });

  it('refuses 2,001 emoji', async () => {
    await renderEditor('🔒'.repeat(2001));
    await pressControl('Save note');
    expect(await screen.findByText('The limit is 2,000 characters. Remove 1.')).toBeOnTheScreen();
  });

  it('marks a rejected note as not sent', async () => {
    const app = await renderEditor('door bent');
    app.api.getRejection = () => 'permission_denied';
    await saveNote();
    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  });
});

it('writes nothing back to the input during a sync', async () => {
  const app = await renderEditor('door bent');
  const note = buildNote({ owner: buildTaskOwner(app.task.id), text: 'From another device' });
  app.api.database.putRecords({ notes: [note] });
  await screen.findByText(note.text, { includeHiddenElements: true });
  const { value, defaultValue } = screen.getByLabelText('Note').props;
  expect({ value, defaultValue }).toEqual({ value: undefined, defaultValue: '' });
});

describe('with a full disk', () => {
  async function failSave() {
    const app = await renderEditor('door bent');
    app.services.sqlite.failStatements(/INSERT|REPLACE/);
    await pressControl('Save note');
    await screen.findByText(/Couldn't save on this phone/);
    return app;
  }

  it('keeps the text in the form', async () => {
    await failSave();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('door bent');
  });

  it('saves once there is space again', async () => {
    const app = await failSave();
    app.services.sqlite.failStatements(null);
    await saveNote();
    expect(await getAppliedOperations(app)).toMatchObject([{ text: 'door bent' }]);
  });
});

describe('a draft', () => {
  it('is back in the editor after a restart', async () => {
    const app = await renderEditor('door be');
    await app.restart();
    await openTask();
    await pressControl('Draft: door be');
    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('door be');
  });

  it('is not recreated by text that the keyboard commits after Save', async () => {
    const app = await renderEditor('door bent');
    fireEvent.press(screen.getByLabelText('Save note'));
    fireEvent.changeText(screen.getByLabelText('Note'), 'door bent.');
    await screen.findByLabelText('Add note');
    expect(await app.querySqlite('SELECT key FROM drafts')).toEqual([]);
  });
});
