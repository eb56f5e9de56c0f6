import { screen } from '@testing-library/react-native';

import { renderStackApp, type StackApp } from '@tests/support/renderStackApp';
import { signInAs } from '@tests/support/sessionSteps';
import { startSmallStack } from '@tests/support/smallStack';
import type { Stack } from '@tests/support/stack';
import { findCurrentUnit, pressControl } from '@tests/support/walkSteps';

import { NOTE_TEXT, queryNotes, queueNote, reconnectAfterExpiry } from './steps';

describe('a session that expires with a walk and a note in the outbox', () => {
  let stack: Stack;
  let app: StackApp;

  beforeEach(async () => {
    stack = await startSmallStack({ name: 'Cedar Park' });
    app = await renderStackApp(stack);
    await queueNote(app);
    await reconnectAfterExpiry(app, stack);
  });

  it('keeps the outbox and asks again after a restart', async () => {
    await app.restart();

    expect(await screen.findByText(/^2 changes are saved on this phone/)).toBeVisible();
  });

  it('lets the walk continue without signing in', async () => {
    await pressControl('Keep working offline');
    await screen.findByText(NOTE_TEXT);
    await pressControl('Back');
    await findCurrentUnit('1');

    await pressControl(/^OK/);

    expect(await screen.findByText('1 of 10 checked')).toBeVisible();
  });

  it('returns to the same screen after signing in again', async () => {
    await signInAs(app, stack, 'staff');

    expect(await screen.findByText(NOTE_TEXT)).toBeVisible();
  });

  it('sends the note once after signing in again', async () => {
    await signInAs(app, stack, 'staff');

    await app.waitUntilSynced();
    expect(await queryNotes(stack)).toEqual([{ text: NOTE_TEXT, author: 'Site Staff' }]);
  });

  it('keeps the outbox when the next sign-in is refused', async () => {
    await signInAs(app, stack, 'inactive');

    await screen.findByText('Your account is inactive or SSO is not enabled');
    expect(await app.querySqlite("SELECT id FROM outbox WHERE state = 'pending'")).toHaveLength(2);
  });
});
