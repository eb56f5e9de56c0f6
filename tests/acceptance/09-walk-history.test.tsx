import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildNoteAdd,
  buildUnitCheck,
  buildUnitOwner,
  buildWalkComplete,
} from '@tests/support/operations';
import { renderStackApp } from '@tests/support/renderStackApp';
import { type Stack, startStack } from '@tests/support/stack';
import { startStackClient } from '@tests/support/SyncClient';
import { pressControl } from '@tests/support/walkSteps';

const TEN_MINUTES_MS = 600_000;

describe('a completed walk of a facility in Chicago, opened from history', () => {
  let stack: Stack;

  async function createCompletedWalk() {
    const client = await startStackClient(stack);
    const { clock } = client.device.services;
    clock.setTime('2026-01-08T14:05:00Z');
    const walkId = await client.startWalk();
    for (const operation of [
      buildUnitCheck(walkId, client.unitIds[1], 'issue'),
      buildNoteAdd(buildUnitOwner(walkId, client.unitIds[1])),
      buildUnitCheck(walkId, client.unitIds[0]),
      buildWalkComplete(walkId),
    ]) {
      clock.advanceTime(TEN_MINUTES_MS);
      await client.enqueue(operation);
    }
    await client.drainOutbox();
  }

  function getLabels(role: string) {
    return screen
      .getAllByRole(role)
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  }

  beforeEach(async () => {
    stack = await startStack();
    await createCompletedWalk();
    await renderStackApp(stack, { login: 'manager' });
    await pressControl('History');
    fireEvent.press(await screen.findByText('Full walkthrough'));
    await screen.findByText('Completed · read-only');
  });
  afterEach(() => stack.stop());

  it("shows its start and end in the facility's timezone", () => {
    expect(screen.getByLabelText('Started: 8:05 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Finished: 8:45 AM')).toBeOnTheScreen();
  });

  it('offers no control that changes a unit', async () => {
    await pressControl('Unit 102, Issue');
    await screen.findByText('Unit 102');

    expect(getLabels('button')).toEqual(['Back', 'Report', 'Unit 102, Issue', 'Close']);
  });

  it('lists its audit trail in time order', async () => {
    await pressControl('Audit trail');
    await screen.findByText('Walk started');

    expect(getLabels('listitem').map((label) => label.split(', Synced ')[0])).toEqual([
      '8:05 AM, Walk started, All groups',
      '8:15 AM, Unit 102 checked, Issue',
      '8:25 AM, Note added to 102',
      '8:35 AM, Unit 101 checked, OK',
      '8:45 AM, Walk completed',
    ]);
  });
});
