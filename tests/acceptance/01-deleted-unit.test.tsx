import { screen } from '@testing-library/react-native';
import { renderStackApp } from '@tests/support/renderStackApp';
import { type Stack, startStack } from '@tests/support/stack';
import { getListedUnitNumbers, startFullWalk } from '@tests/support/walkSteps';

describe('the walk runner, where group A has units 101 to 112 and 107 is deleted', () => {
  let stack: Stack;

  beforeAll(async () => {
    stack = await startStack();
  });
  afterAll(() => stack.stop());

  // Offline, so that one test's walk does not reach the next test's device.
  beforeEach(async () => {
    const app = await renderStackApp(stack);
    app.setOffline(true);
    await startFullWalk();
  });

  it('shows "A (11)"', () => {
    expect(screen.getByText('A (11)')).toBeOnTheScreen();
  });

  it('lists unit 108 directly after 106', () => {
    expect(getListedUnitNumbers().slice(5, 7)).toEqual(['106', '108']);
  });

  it("leaves the deleted unit out of the walk's total", () => {
    const { units } = stack.fmsA.getFacility('cedar-park');
    const unitCount = units.filter((unit) => !unit.deleted).length;
    expect(screen.getByText(`0 of ${unitCount} checked`)).toBeOnTheScreen();
  });
});
