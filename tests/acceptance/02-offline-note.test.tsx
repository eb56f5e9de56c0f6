import { screen, waitFor } from '@testing-library/react-native';
import { renderStackApp, type StackApp } from '@tests/support/renderStackApp';
import { type Stack, startStack } from '@tests/support/stack';
import { addNote, openUnit, startFullWalk } from '@tests/support/walkSteps';

const NOTE_TEXT = 'Latch is bent and will not slide.';

describe('a note added to unit 104 in airplane mode', () => {
  let stack: Stack;
  let app: StackApp;

  async function reconnectDevice() {
    app.setOffline(false);
    await app.waitUntilSynced();
  }

  beforeEach(async () => {
    stack = await startStack();
    app = await renderStackApp(stack);
    await startFullWalk();
    app.setOffline(true);
    await openUnit('104');
    await addNote(NOTE_TEXT);
  });
  afterEach(() => stack.stop());

  it('shows as pending', async () => {
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('is no longer pending after reconnecting', async () => {
    await reconnectDevice();
    await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  });

  it('is stored once after reconnecting', async () => {
    await reconnectDevice();
    const notes = await stack.query(
      'SELECT text, number FROM notes JOIN units ON units.id = unit_id',
    );
    expect(notes).toEqual([{ text: NOTE_TEXT, number: '104' }]);
  });

  it('has one note.added audit event after reconnecting', async () => {
    await reconnectDevice();
    const events = await stack.query("SELECT id FROM audit_events WHERE action = 'note.added'");
    expect(events).toHaveLength(1);
  });
});
