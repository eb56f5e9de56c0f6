import { act, screen, waitFor } from '@testing-library/react-native';
import { renderStackApp, type StackApp } from '@tests/support/renderStackApp';
import { startSmallStack } from '@tests/support/smallStack';
import type { Stack } from '@tests/support/stack';
import { waitUntil } from '@tests/support/waitUntil';

const WARNING = 'FMS data is 2 days old. You can keep walking.';

describe('Facility home, after the FMS has been down for two days', () => {
  let stack: Stack;
  let app: StackApp;

  /** A second request proves that the backend has finished the first poll that failed. */
  async function failNextPoll() {
    stack.fmsA.setFault('down', { facilityCode: 'cedar-park' });
    await waitUntil(() => stack.fmsA.faults.affectedRequestCount >= 2);
  }

  async function simulateOutage() {
    await failNextPoll();
    // The backend runs on the system clock, so the test moves the last successful poll instead.
    await stack.query("UPDATE facilities SET fms_synced_at = fms_synced_at - interval '48 hours'");
    await failNextPoll();
  }

  async function endOutage() {
    stack.fmsA.setFault(null);
    const sql = "SELECT FROM facilities WHERE fms_synced_at > now() - interval '1 hour'";
    await waitUntil(async () => (await stack.query(sql)).length > 0);
  }

  function resumeApp() {
    act(() => app.services.appState.setActive(true));
  }

  beforeEach(async () => {
    stack = await startSmallStack({}, { pollIntervalSeconds: 1 });
    app = await renderStackApp(stack);
    await simulateOutage();
    resumeApp();
  });

  it('shows the age of the FMS data', async () => {
    expect(await screen.findByText(WARNING)).toBeVisible();
  });

  it('removes the warning after the FMS has recovered', async () => {
    await screen.findByText(WARNING);

    await endOutage();
    resumeApp();

    await waitFor(() => expect(screen.queryByText(/^FMS data is/)).toBeNull());
  });
});
