import { createBackendProcess, findFreePort, type Stack, startStack } from '@tests/support/stack';
import { waitUntil } from '@tests/support/waitUntil';

import {
  expireDeliveryLeases,
  listDeliveredRecipients,
  queueReport,
  waitForSend,
} from './reportSends';

let stack: Stack;

describe('a delivered report', () => {
  beforeAll(async () => {
    stack = await startStack();
    await queueReport(stack);
    await waitForSend(stack);
  });
  afterAll(() => stack.stop());

  it('has an HTML part', () => {
    expect(stack.mail.messages).toMatchObject([
      { html: expect.stringContaining('Cedar Park</h1>') },
    ]);
  });

  it('has a plain-text part', () => {
    expect(stack.mail.messages).toMatchObject([
      { text: expect.stringContaining('0 of 612 checked') },
    ]);
  });

  it('has the CSV attached', () => {
    expect(stack.mail.messages[0].attachments).toMatchObject([
      { contentType: 'text/csv', fileName: expect.stringMatching(/^Cedar-Park-walk-.*\.csv$/) },
    ]);
  });
});

describe('an SMTP server that answers 250, 550 and 250', () => {
  beforeAll(async () => {
    stack = await startStack();
    await queueReport(stack, ['a@example.com', 'bounce@example.com', 'c@example.com']);
  });
  afterAll(() => stack.stop());

  it('receives one message for each accepted recipient', async () => {
    await waitForSend(stack);

    expect(listDeliveredRecipients(stack)).toEqual(['a@example.com', 'c@example.com']);
  });

  it('fails the send at once, with the refused recipient and the reply', async () => {
    expect(await waitForSend(stack)).toMatchObject({
      state: 'failed',
      attempts: 1,
      failed_recipients: ['bounce@example.com'],
      failure_reason: 'The mail server answered “550 No such mailbox”.',
    });
  });
});

describe('the mail job', () => {
  beforeEach(async () => {
    stack = await startStack();
  });
  afterEach(() => stack.stop());

  it.each([
    ['manager', false],
    ['staff', true],
  ])(
    'renders with the permissions of whoever saved the recipients, when %s lacks delinquency',
    async (login, expected) => {
      stack.identity.setClaims(login, { permissions: ['reports'] });

      await queueReport(stack);
      await waitForSend(stack);

      const [csv] = stack.mail.messages[0].attachments;
      expect(csv.content.includes('Days past due')).toBe(expected);
    },
  );

  it('keeps a send queued after a 451 reply', async () => {
    await queueReport(stack, ['defer@example.com']);

    expect(await waitForSend(stack, 'attempts > 0')).toMatchObject({ state: 'queued' });
  });

  it('delivers to each recipient once with two backend instances', async () => {
    const recipients = Array.from({ length: 10 }, (_, index) => `user${index}@example.com`);
    const address = `127.0.0.1:${await findFreePort()}`;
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
    await expireDeliveryLeases(stack);

    await stack.backend.start();
    await waitForSend(stack);

    expect(listDeliveredRecipients(stack)).toEqual(recipients);
  });
});
