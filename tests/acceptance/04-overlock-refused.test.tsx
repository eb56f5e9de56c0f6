import { screen } from '@testing-library/react-native';
import { renderStackApp } from '@tests/support/renderStackApp';
import { type Stack, startStack } from '@tests/support/stack';
import { openUnit, pressControl } from '@tests/support/walkSteps';

const FMS_MESSAGE = 'Balance was paid in full today.';

describe('an overlock of a delinquent unit that the FMS has just marked paid', () => {
  let stack: Stack;

  async function openDelinquentUnit() {
    await renderStackApp(stack);
    await pressControl('Units');
    await openUnit('104');
    await screen.findByText('Past due');
  }

  async function applyOverlock() {
    await pressControl('Overlock');
    await screen.findByText('Overlock unit 104?');
    await pressControl('Overlock');
    await screen.findByText('Overlock rejected for 104.');
  }

  beforeEach(async () => {
    stack = await startStack({ pollIntervalSeconds: 3600 });
    await openDelinquentUnit();
    stack.fmsA.markPaid('cedar-park', '104');
    await applyOverlock();
  });
  afterEach(() => stack.stop());

  it("shows the action as rejected in the unit's history", async () => {
    expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  });

  it("shows the FMS's message", () => {
    expect(screen.getAllByText(FMS_MESSAGE)[0]).toBeOnTheScreen();
  });

  it('no longer shows the unit as delinquent', async () => {
    await screen.findByText('Paid');
    expect(screen.queryByText('Past due')).toBeNull();
  });
});
