import { listDeliveredRecipients, queueReport, waitForSend } from '../mail/reportSends';
import { BACKEND_CRASH, blockWrites, DATABASE_CRASH } from './faults';

const RECIPIENTS = ['a@example.com', 'b@example.com', 'c@example.com'];

// The SMTP server has accepted a message whose outcome is not recorded, so it may arrive twice.
it.each([BACKEND_CRASH, DATABASE_CRASH])(
  'reaches every recipient when $name while a delivery is being recorded',
  async ({ prepareCrash }) => {
    const { stack, crashAndRestart } = await prepareCrash();
    const block = await blockWrites(stack, 'UPDATE ON report_sends');
    await queueReport(stack, RECIPIENTS);
    await block.waitUntilBlocked();

    await crashAndRestart();
    await block.unblockWrites();
    // Ends the 60-second leases, which run on the system clock.
    await stack.query('UPDATE report_deliveries SET next_attempt_at = now()');

    expect(await waitForSend(stack)).toMatchObject({ state: 'sent' });
    expect([...new Set(listDeliveredRecipients(stack))]).toEqual(RECIPIENTS);
  },
);
