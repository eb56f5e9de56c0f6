import { screen } from '@testing-library/react-native';

import type { MountedApp } from '@tests/support/mountApp';
import type { Stack } from '@tests/support/stack';
import { addNote, openUnit, startFullWalk } from '@tests/support/walkSteps';

export const NOTE_TEXT = 'Hasp is loose.';

/** Starts a walk and adds a note, both offline, and stays on Unit detail. */
export async function queueNote(app: MountedApp): Promise<void> {
  app.setOffline(true);
  await startFullWalk();
  await openUnit('1');
  await addNote(NOTE_TEXT);
}

export async function reconnectAfterExpiry(app: MountedApp, stack: Stack): Promise<void> {
  await stack.query("UPDATE sessions SET expires_at = now() - interval '1 minute'");
  app.setOffline(false);
  await screen.findByText('Your session has expired');
}

export function queryNotes(stack: Stack) {
  return stack.query(
    'SELECT text, users.name AS author FROM notes JOIN users ON users.id = author_id',
  );
}
