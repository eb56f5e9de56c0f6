import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from '@tests/support/renderApp';
import { pressControl } from '@tests/support/walkSteps';

import type { Schemas } from '@/api/types';

const SWITCH_LABEL = 'Email report automatically';

async function openSettings(reportSetting?: Schemas['ReportSetting']) {
  const app = await renderApp({ data: { reportSetting } });
  await pressControl('Settings');
  return app;
}

async function saveRecipients(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Email addresses'), text);
  await pressControl('Save recipients');
}

function expectServerSetting({ api }: RenderedApp, autoEmail: boolean, recipients: string[]) {
  return waitFor(() => expect(api.database.reportSetting).toEqual({ autoEmail, recipients }));
}

it('turns automatic email on once it has a recipient', async () => {
  const app = await openSettings();
  await pressControl(SWITCH_LABEL);

  await saveRecipients('Owner <Owner@Example.com>');

  await expectServerSetting(app, true, ['owner@example.com']);
});

it('adds pasted recipients without turning automatic email on', async () => {
  const app = await openSettings({ autoEmail: false, recipients: ['a@example.com'] });
  await pressControl('Add recipient');

  await saveRecipients('b@example.com;\nc@example.com');

  await expectServerSetting(app, false, ['a@example.com', 'b@example.com', 'c@example.com']);
});

it('keeps the recipients when automatic email is turned off', async () => {
  const app = await openSettings({ autoEmail: true, recipients: ['a@example.com'] });

  await pressControl(SWITCH_LABEL);

  await expectServerSetting(app, false, ['a@example.com']);
});

it('turns automatic email off when the last recipient is removed', async () => {
  const app = await openSettings({ autoEmail: true, recipients: ['a@example.com'] });

  await pressControl('Remove a@example.com');

  await expectServerSetting(app, false, []);
});

it('names an invalid address in the open sheet', async () => {
  await openSettings();
  await pressControl('Add recipient');

  await saveRecipients('a@example.com, office@example');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "“office@example” isn't a valid email address.",
  );
});

it('asks before it discards typed addresses', async () => {
  await openSettings();
  await pressControl('Add recipient');
  fireEvent.changeText(await screen.findByLabelText('Email addresses'), 'a@example.com');

  await pressControl('Close');

  expect(screen.getByText('Discard these addresses?')).toBeOnTheScreen();
});

it('offers no eleventh recipient', async () => {
  const recipients = Array.from({ length: 10 }, (_, index) => `user${index}@example.com`);

  await openSettings({ autoEmail: true, recipients });
  await screen.findByText('10 of 10');

  expect(screen.queryByLabelText('Add recipient')).toBeNull();
});

it('shows an offline change as pending', async () => {
  const app = await openSettings({ autoEmail: false, recipients: ['a@example.com'] });
  app.setOffline(true);

  await pressControl(SWITCH_LABEL);

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});
