import { buildWalkComplete } from '@tests/support/operations';
import type { Stack } from '@tests/support/stack';
import { startStackClient } from '@tests/support/SyncClient';
import { waitUntil } from '@tests/support/waitUntil';

/** The manager turns automatic email on, then staff complete a walk. */
export async function queueReport(stack: Stack, recipients = ['owner@example.com']) {
  const manager = await startStackClient(stack, 'manager');
  await manager.enqueue({ kind: 'reportSetting.update', payload: { autoEmail: true, recipients } });
  await manager.drainOutbox();
  const staff = await startStackClient(stack, 'staff');
  await staff.enqueue(buildWalkComplete(await staff.startWalk()));
  await staff.drainOutbox();
}

/** Returns the first row of `report_sends` that satisfies the SQL `condition`. */
export function waitForSend(stack: Stack, condition = "state <> 'queued'") {
  return waitUntil(
    async () => (await stack.query(`SELECT * FROM report_sends WHERE ${condition}`))[0],
  );
}

/** The backend runs on the system clock, so this moves its 60-second leases instead. */
export async function expireDeliveryLeases(stack: Stack) {
  await stack.query(
    "UPDATE report_deliveries SET next_attempt_at = next_attempt_at - interval '60 seconds'",
  );
}

export function listDeliveredRecipients(stack: Stack) {
  return stack.mail.messages.flatMap((message) => message.recipients).sort();
}
