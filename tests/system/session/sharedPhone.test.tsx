import { screen, waitFor } from '@testing-library/react-native';

import { renderStackApp, type StackApp } from '@tests/support/renderStackApp';
import { openFacility, pressSignIn, signInAs, signOut } from '@tests/support/sessionSteps';
import { startSmallStack } from '@tests/support/smallStack';
import type { Stack } from '@tests/support/stack';

import { NOTE_TEXT, queryNotes, queueNote, reconnectAfterExpiry } from './steps';

let stack: Stack;
let app: StackApp;

beforeEach(async () => {
  stack = await startSmallStack({ name: 'Cedar Park' });
  app = await renderStackApp(stack);
});

describe("a second user who signs in after the first user's session expired with a queued note", () => {
  beforeEach(async () => {
    await queueNote(app);
    await reconnectAfterExpiry(app, stack);
    await signInAs(app, stack, 'manager');
    await openFacility('Cedar Park');
  });

  it("sees none of the first user's work", async () => {
    await screen.findByRole('button', { name: 'Start walk' });

    expect(await app.querySqlite('SELECT id FROM outbox')).toEqual([]);
  });

  it("sends none of the first user's work", async () => {
    expect(await stack.query('SELECT action FROM audit_events')).toEqual([]);
  });

  it('leaves the note to be sent as its author when the first user returns', async () => {
    await signOut();

    await signInAs(app, stack, 'staff');

    await screen.findByRole('button', { name: 'Resume walk' });
    await app.waitUntilSynced();
    expect(await queryNotes(stack)).toEqual([{ text: NOTE_TEXT, author: 'Site Staff' }]);
  });
});

describe('signing out', () => {
  beforeEach(signOut);

  it('ends the session on the server', async () => {
    await waitFor(async () => expect(await stack.query('SELECT id FROM sessions')).toEqual([]));
  });

  it('makes the provider ask the next user for credentials', async () => {
    const openSession = jest.spyOn(app.services.authBrowser, 'openSession');

    await pressSignIn();

    await waitFor(() =>
      expect(openSession).toHaveBeenCalledWith(expect.stringContaining('prompt=login')),
    );
  });
});
