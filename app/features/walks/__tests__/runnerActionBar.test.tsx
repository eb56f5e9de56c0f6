import { act, fireEvent, screen } from '@testing-library/react-native';
import { findCurrentUnit, findUnitRow, openUnit, pressControl } from '@tests/support/walkSteps';
import { AccessibilityInfo } from 'react-native';

import { buildOkChecks, renderRunner } from './walkFixture';

/** Presses the buttons with no render or commit between the presses. */
async function pressInOneTick(labels: string[]) {
  const buttons = labels.map((label) => screen.getByLabelText(label));
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
}

describe('OK', () => {
  it('saves the current unit', async () => {
    const app = await renderRunner();
    await pressControl('OK');
    await screen.findByText('1 of 6 checked');
    expect(await app.getSentChecks()).toMatchObject([{ number: '101', result: 'ok' }]);
  });

  it('advances to the next unchecked unit', async () => {
    await renderRunner({ checks: buildOkChecks(['102']) });
    await pressControl('OK');
    expect(await findCurrentUnit('103')).toHaveTextContent(/No tenant lock/);
  });

  it('plays a stronger haptic when the next unit has no plain tenant lock', async () => {
    const app = await renderRunner();
    await pressInOneTick(['OK', 'OK']);
    expect(app.services.haptics.patterns).toEqual(['light', 'heavy']);
  });

  it('announces the result and the next unit', async () => {
    await renderRunner();
    await pressInOneTick(['OK']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Unit 101: OK. Next: 102. Tenant lock.',
    );
  });

  it('checks a different unit for each rapid tap', async () => {
    const app = await renderRunner();
    await pressInOneTick(Array(8).fill('OK'));
    await screen.findByText('6 of 6 checked');
    const numbers = (await app.getSentChecks()).map((check) => check.number);
    expect(numbers).toEqual(['101', '102', '103', '104', 'B-1', 'B-2']);
  });

  it('shows the unit as pending while offline', async () => {
    const app = await renderRunner();
    app.setOffline(true);
    await pressControl('OK');
    await screen.findByText('1 of 6 checked');
    expect(await findUnitRow('101')).toHaveAccessibleName(/OK, Pending$/);
  });

  it('shows the unit as not sent after the server rejects it', async () => {
    const app = await renderRunner();
    app.api.getRejection = () => 'facility_not_assigned';
    await pressControl('OK');
    expect(await screen.findByLabelText(/^Unit 101, .*Not sent$/)).toBeOnTheScreen();
  });
});

describe('OK with a full disk', () => {
  async function failTwoSaves() {
    const app = await renderRunner();
    app.services.sqlite.failStatements(/INSERT INTO outbox/);
    await pressInOneTick(['OK', 'OK']);
    return screen.findByText(/^Unit 102 wasn't saved\./);
  }

  it('shows an error that names the unit', async () => {
    expect(await failTwoSaves()).toBeOnTheScreen();
  });

  it('returns to the first unit that was not saved', async () => {
    await failTwoSaves();
    expect(await findCurrentUnit('101')).toBeOnTheScreen();
  });

  it('leaves the unit unchecked', async () => {
    await failTwoSaves();
    expect(await findUnitRow('101')).toHaveAccessibleName(/Not checked$/);
  });

  it('offers nothing to undo', async () => {
    await failTwoSaves();
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });
});

describe('Undo', () => {
  it('returns to the unit', async () => {
    await renderRunner();
    await pressControl('OK');
    await pressControl('Undo 101');
    expect(await findCurrentUnit('101')).toBeOnTheScreen();
  });

  it('queues a new check instead of removing the queued one', async () => {
    const app = await renderRunner();
    await pressControl('OK');
    await pressInOneTick(['Undo 101']);
    expect(await app.getSentChecks()).toMatchObject([{ result: 'ok' }, { result: 'unchecked' }]);
  });

  it('restores an issue with its reasons', async () => {
    await renderRunner({ checks: { 102: { result: 'issue', issueReasons: ['leak'] } } });
    await pressControl('Edit issue: unit 102');
    await pressControl('No issue, mark OK');
    await pressControl('Undo 102');
    expect(await findUnitRow('102')).toHaveAccessibleName(/Issue, .*Leak$/);
  });

  it.each([
    ['remains after the unit is viewed in Unit detail', [], 'Undo 101'],
    ['is withdrawn after the unit is changed in Unit detail', ['Issue', 'Close'], 'Undo'],
  ])('%s', async (_description, labels, expected) => {
    const app = await renderRunner();
    await pressControl('OK');
    await openUnit('101');
    for (const label of labels) await pressControl(label);
    await app.getSentChecks();
    await pressControl('Back');
    expect(await screen.findByLabelText(/^Undo/)).toHaveAccessibleName(expected);
  });

  it('lets OK in the same tick check the unit again', async () => {
    const app = await renderRunner();
    await pressControl('OK');
    await pressInOneTick(['Undo 101', 'OK']);
    expect((await app.getSentChecks()).at(-1)).toMatchObject({ number: '101', result: 'ok' });
  });
});

describe("a row's check button", () => {
  it('marks that unit OK', async () => {
    await renderRunner();
    await pressControl('Mark OK: unit 103');
    expect(await findUnitRow('103')).toHaveAccessibleName(/, OK/);
  });

  it('continues the walk from there', async () => {
    await renderRunner();
    await pressControl('Mark OK: unit 104');
    expect(await findCurrentUnit('B-1')).toHaveTextContent(/Paid up · overlock should come off/);
  });
});

describe('the end of the list', () => {
  it('counts the skipped units', async () => {
    await renderRunner();
    await pressControl('Mark OK: unit B-2');
    expect(await screen.findByText('5 units skipped')).toBeOnTheScreen();
  });

  it('leads to the first skipped unit', async () => {
    await renderRunner({ checks: buildOkChecks(['101']) });
    await pressControl('Mark OK: unit B-2');
    await pressControl('Go to skipped units');
    expect(await findCurrentUnit('102')).toBeOnTheScreen();
  });

  it('leads to the summary once every unit is checked', async () => {
    await renderRunner({ checks: buildOkChecks() });
    await screen.findByText('Every unit is checked');
    await pressControl('Finish walk');
    expect(await screen.findByText('Walk summary')).toBeOnTheScreen();
  });
});
