import { screen, waitFor } from '@testing-library/react-native';
import { renderStackApp, type StackApp } from '@tests/support/renderStackApp';
import { type Stack, startStack } from '@tests/support/stack';
import { findCurrentUnit, pressControl, startFullWalk } from '@tests/support/walkSteps';

describe('a walk completed offline', () => {
  let stack: Stack;
  let app: StackApp;

  async function completeWalkWithOneIssue() {
    await startFullWalk();
    await pressControl('Issue');
    await pressControl('Next: 102');
    await findCurrentUnit('102');
    await pressControl('Finish walk');
    await pressControl('Complete walk');
    await pressControl('Complete');
    await screen.findByText('Walkthrough report');
  }

  beforeEach(async () => {
    stack = await startStack();
    app = await renderStackApp(stack);
    app.setOffline(true);
    await completeWalkWithOneIssue();
  });
  afterEach(() => stack.stop());

  it('has a report with the local counts and issues', () => {
    expect(screen.getAllByLabelText(/^(1 of 612 checked|1 Issue|Unit 101, Issue)$/)).toHaveLength(
      3,
    );
  });

  it("needs a connection for the report's actions", () => {
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email now')).toBeDisabled();
    expect(screen.getByLabelText('Download PDF')).toBeDisabled();
  });

  it('is listed in history as not synced', async () => {
    await pressControl('Back');
    await pressControl('History');

    expect(await screen.findByRole('button', { name: 'Full walkthrough' })).toHaveTextContent(
      /1 of 612.*1 issue.*Pending/,
    );
  });

  it('can be downloaded after reconnecting', async () => {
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
