import { screen, waitFor } from '@testing-library/react-native';
import { registerCleanup } from '@tests/support/cleanup';
import { renderStackApp, type StackApp } from '@tests/support/renderStackApp';
import { type Stack, startStack } from '@tests/support/stack';
import { findCurrentUnit, finishWalk, pressControl, startFullWalk } from '@tests/support/walkSteps';

describe('a walk completed offline', () => {
  let stack: Stack;
  let app: StackApp;

  async function completeWalkWithOneIssue() {
    app = await renderStackApp(stack);
    app.setOffline(true);
    await startFullWalk();
    await pressControl('Issue');
    await pressControl('Next: 102');
    await findCurrentUnit('102');
    await finishWalk();
    await screen.findByText('Walkthrough report');
  }

  describe('before reconnecting', () => {
    beforeAll(async () => {
      stack = await startStack();
    });
    afterAll(() => stack.stop());

    beforeEach(completeWalkWithOneIssue);

    it.each(['1 of 612 checked', '1 Issue', 'Unit 101, Issue'])(
      'has a report that shows "%s"',
      (label) => {
        expect(screen.getByLabelText(label)).toBeOnTheScreen();
      },
    );

    it.each(['Email now', 'Download PDF'])('has "%s" disabled', (label) => {
      expect(screen.getByLabelText(label)).toBeDisabled();
    });

    it("says that the report's actions need a connection", () => {
      expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    });

    it('is listed in history as not synced', async () => {
      await pressControl('Back');
      await pressControl('History');

      expect(await screen.findByRole('button', { name: 'Full walkthrough' })).toHaveTextContent(
        /1 of 612.*1 issue.*Pending/,
      );
    });
  });

  it('gives the unsent walk as the reason for its disabled actions after a rejection', async () => {
    stack = await startStack();
    registerCleanup(stack.stop);
    await completeWalkWithOneIssue();
    await stack.query("UPDATE users SET facility_codes = '{harbor-road}'");

    app.setOffline(false);

    expect(await screen.findByText('Walk not sent yet')).toBeOnTheScreen();
  });

  it('can be downloaded after reconnecting', async () => {
    stack = await startStack();
    registerCleanup(stack.stop);
    await completeWalkWithOneIssue();
    app.setOffline(false);
    await waitFor(() => expect(screen.getByLabelText('Download PDF')).toBeEnabled());

    await pressControl('Download PDF');

    await waitFor(() =>
      expect(app.services.pdf.sharedFiles).toEqual([
        {
          html: expect.stringContaining('Issues · 1'),
          fileName: expect.stringMatching(/^Cedar-Park-walk-/),
        },
      ]),
    );
  });
});
