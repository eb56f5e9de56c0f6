import { screen } from '@testing-library/react-native';
import { renderStackApp } from '@tests/support/renderStackApp';
import { type Stack, startStack } from '@tests/support/stack';
import { findUnitRow, openUnit, pressControl, startFullWalk } from '@tests/support/walkSteps';

const DELINQUENCY_TEXT = /delinquent|days? late|past due|paid/i;

// Unit 104 is 12 days late, and unit 109 is paid but overlocked.
const screenOpeners = {
  'Facility home': () => screen.findByText('612 units'),
  'the Units tab': () => pressControl('Units').then(() => findUnitRow('104')),
  'the runner': startFullWalk,
  'Unit detail': () => startFullWalk().then(() => openUnit('104')),
  'the issue sheet': async () => {
    await startFullWalk();
    await pressControl('Mark OK: unit 108');
    await pressControl('Issue');
    await screen.findByText('Issue saved for 109');
  },
  'Walk summary': async () => {
    await startFullWalk();
    await pressControl('Finish walk');
    await screen.findByLabelText('Complete walk');
  },
};

let stack: Stack;

beforeAll(async () => {
  stack = await startStack();
});
afterAll(() => stack.stop());

describe.each(Object.entries(screenOpeners))('%s', (_name, openScreen) => {
  async function countDelinquencyElements(login: string) {
    const app = await renderStackApp(stack, { login });
    // Offline, so that one test's walk does not reach the next test's device.
    app.setOffline(true);
    await openScreen();
    return (
      screen.queryAllByText(DELINQUENCY_TEXT).length +
      screen.queryAllByLabelText(DELINQUENCY_TEXT).length
    );
  }

  it('shows delinquency data to the staff login', async () => {
    expect(await countDelinquencyElements('staff')).toBeGreaterThan(0);
  });

  it('shows no delinquency chip, badge or count to the limited login', async () => {
    expect(await countDelinquencyElements('limited')).toBe(0);
  });
});
