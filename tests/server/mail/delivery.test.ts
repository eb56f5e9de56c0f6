import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { createBackendProcess, type Stack, startStack } from '@tests/support/stack';
import { waitUntil } from '@tests/support/waitUntil';

import { listDeliveredRecipients, queueReport, waitForSend } from './reportSends';

let stack: Stack;

async function getFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

beforeEach(async () => {
  stack = await startStack();
});
afterEach(() => stack.stop());

it('delivers an HTML part, a plain-text part and the CSV', async () => {
  await queueReport(stack);
  await waitForSend(stack);

  expect(stack.mail.messages).toMatchObject([
    {
      html: expect.stringContaining('Cedar Park</h1>'),
      text: expect.stringContaining('0 of 612 checked'),
      attachments: [
        { contentType: 'text/csv', fileName: expect.stringMatching(/^Cedar-Park-walk-.*\.csv$/) },
      ],
    },
  ]);
});

it.each([
  ['manager', false],
  ['staff', true],
])(
  'renders with the permissions of whoever saved the recipients, when %s lacks delinquency',
  async (login, expected) => {
    stack.identity.setClaims(login, { permissions: ['reports'] });

    await queueReport(stack);
    await waitForSend(stack);

    expect(stack.mail.messages[0].attachments[0].content.includes('Days past due')).toBe(expected);
  },
);

describe('an SMTP server that answers 250, 550 and 250', () => {
  beforeEach(async () => {
    stack.mail.refuseRecipient('b@example.com', 550);
    await queueReport(stack, ['a@example.com', 'b@example.com', 'c@example.com']);
  });

  it('receives one message for each accepted recipient', async () => {
    await waitForSend(stack);

    expect(listDeliveredRecipients(stack)).toEqual(['a@example.com', 'c@example.com']);
  });

  it('fails the send at once, with the refused recipient and the reply', async () => {
    expect(await waitForSend(stack)).toMatchObject({
      state: 'failed',
      attempts: 1,
      failed_recipients: ['b@example.com'],
      failure_reason: 'The mail server answered “550 No such mailbox”.',
    });
  });
});

it('keeps a send queued after a 451 reply', async () => {
  stack.mail.refuseRecipient('owner@example.com', 451);

  await queueReport(stack);

  expect(await waitForSend(stack, 'attempts > 0')).toMatchObject({ state: 'queued' });
});

it('delivers to each recipient once with two backend instances', async () => {
  const recipients = Array.from({ length: 10 }, (_, index) => `user${index}@example.com`);
  const address = `127.0.0.1:${await getFreePort()}`;
  const environment = { ...stack.environment, LATCHWALK_LISTEN_ADDRESS: address };
  const secondBackend = createBackendProcess({ apiUrl: `http://${address}`, environment });
  await secondBackend.start();

  try {
    await queueReport(stack, recipients);
    await waitForSend(stack);
  } finally {
    // A graceful stop waits for any duplicate that is still being delivered.
    await Promise.all([secondBackend.stop(), stack.backend.stop()]);
  }

  expect(listDeliveredRecipients(stack)).toEqual(recipients);
});

it('delivers every message once after the backend is killed during delivery', async () => {
  const recipients = ['a@example.com', 'b@example.com', 'c@example.com'];
  stack.mail.setStalled(true);
  await queueReport(stack, recipients);
  await waitUntil(() => stack.mail.attemptedRecipients.length > 0);
  await stack.backend.kill();
  stack.mail.setStalled(false);
  // The backend runs on the system clock, so the test moves the 60-second leases instead.
  await stack.query(
    "UPDATE report_deliveries SET next_attempt_at = next_attempt_at - interval '60 seconds'",
  );

  await stack.backend.start();
  await waitForSend(stack);

  expect(listDeliveredRecipients(stack)).toEqual(recipients);
});
