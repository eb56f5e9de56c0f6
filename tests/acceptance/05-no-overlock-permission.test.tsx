import { screen } from '@testing-library/react-native';
import { renderStackApp } from '@tests/support/renderStackApp';
import { type Stack, startStack } from '@tests/support/stack';
import { openUnit, pressControl } from '@tests/support/walkSteps';

describe('Unit detail for a user whose profile has canOverlock=false', () => {
  let stack: Stack;

  beforeAll(async () => {
    stack = await startStack();
    stack.identity.setClaims('staff', { permissions: ['delinquency', 'tasks', 'reports'] });
  });
  afterAll(() => stack.stop());

  beforeEach(async () => {
    await renderStackApp(stack);
    await pressControl('Units');
  });

  it('shows no overlock button on a delinquent unit', async () => {
    await openUnit('104');
    expect(screen.queryByRole('button', { name: 'Overlock' })).toBeNull();
  });

  it('shows no removal button on an overlocked unit', async () => {
    await openUnit('106');
    expect(screen.queryByRole('button', { name: 'Remove overlock' })).toBeNull();
  });

  it('still shows that a unit is overlocked', async () => {
    await openUnit('106');
    expect(screen.getByText('Overlocked')).toBeOnTheScreen();
  });

  it('still offers a follow-up', async () => {
    await openUnit('104');
    expect(screen.getByRole('button', { name: 'Follow up' })).toBeOnTheScreen();
  });
});
