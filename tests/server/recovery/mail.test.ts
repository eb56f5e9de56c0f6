import type { Stack } from '@tests/support/stack';

import {
  expireDeliveryLeases,
  listDeliveredRecipients,
  queueReport,
  waitForSend,
} from '../mail/reportSends';
import { blockWrites } from './blockWrites';
import { BACKEND_CRASH, DATABASE_CRASH } from './crashes';

const RECIPIENTS = ['a@example.com', 'b@example.com', 'c@example.com'];

describe.each([BACKEND_CRASH, DATABASE_CRASH])(
  'when $name while a delivery is being recorded',
  ({ prepareCrash }) => {
    let stack: Stack;

    beforeAll(async () => {
      const crash = await prepareCrash();
      stack = crash.stack;
      const block = await blockWrites(stack, 'UPDATE ON report_sends');
      await queueReport(stack, RECIPIENTS);
      await block.waitUntilBlocked();

      await crash.crashAndRestart();
      await block.unblockWrites();
      await expireDeliveryLeases(stack);
      await waitForSend(stack);
    });

    it('marks the report as sent', async () => {
      expect(await stack.query('SELECT state FROM report_sends')).toEqual([{ state: 'sent' }]);
    });

    // The SMTP server has accepted a message whose outcome is not recorded, so it may arrive twice.
    it('delivers to every recipient at least once', () => {
      expect([...new Set(listDeliveredRecipients(stack))]).toEqual(RECIPIENTS);
    });
  },
);
