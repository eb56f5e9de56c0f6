import { fireEvent, screen } from '@testing-library/react-native';
import { buildDelinquencyAction, buildNote } from '@tests/support/builders';
import { buildErrorResponse } from '@tests/support/fakeApi';
import { pressControl } from '@tests/support/walkSteps';

import { FOLLOW_UP_PATH, getRequestBodies, lateUnit, renderUnitDetail } from './delinquencyFixture';

const CONFIRMED_TITLE = 'Follow-up confirmed for 104.';

async function fillFollowUp(outcome: string, note = '') {
  await pressControl('Follow up');
  fireEvent.changeText(await screen.findByLabelText('Outcome'), outcome);
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
}

async function logFollowUp(outcome: string, note?: string) {
  await fillFollowUp(outcome, note);
  await pressControl('Log follow-up');
}

describe('the follow-up sheet', () => {
  it('sends the type with the cleaned outcome and note', async () => {
    const app = await renderUnitDetail('104');
    await fillFollowUp('  Will pay\non Friday ', 'Gate code changed\uFFFC');
    await pressControl('Visit');
    await pressControl('Log follow-up');
    await screen.findByText(CONFIRMED_TITLE);
    expect(getRequestBodies(app.api, FOLLOW_UP_PATH)).toMatchObject([
      { type: 'visit', outcome: 'Will pay on Friday', note: 'Gate code changed' },
    ]);
  });

  it('fills the outcome from a suggestion', async () => {
    await renderUnitDetail('104');
    await fillFollowUp('Typed text');
    await pressControl('Left message');
    expect(await screen.findByLabelText('Outcome')).toHaveDisplayValue('Left message');
  });

  it.each([
    ['blank', ' ', 'Enter an outcome, or choose one below.'],
    ['long', '🔒'.repeat(201), 'The limit is 200 characters. Remove 1.'],
  ])('refuses a %s outcome with an inline message', async (_name, outcome, expectedMessage) => {
    await renderUnitDetail('104');
    await logFollowUp(outcome);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('repeats the same request after an error', async () => {
    const { api } = await renderUnitDetail('104');
    const restoreRoute = api.interceptRequests(FOLLOW_UP_PATH, () =>
      buildErrorResponse(503, 'unavailable'),
    );
    await logFollowUp('No answer');
    await screen.findByText(/^The server isn't available/);
    restoreRoute();
    await pressControl('Log follow-up');
    await screen.findByText(CONFIRMED_TITLE);
    const [firstBody, secondBody] = getRequestBodies(api, FOLLOW_UP_PATH);
    expect(secondBody).toEqual(firstBody);
  });

  it('sends text that was typed during a failed request', async () => {
    const { api } = await renderUnitDetail('104');
    const restoreRoute = api.interceptRequests(FOLLOW_UP_PATH, () =>
      buildErrorResponse(503, 'unavailable'),
    );
    await fillFollowUp('No answer');
    fireEvent.press(screen.getByLabelText('Log follow-up'));
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Call after 5');
    await screen.findByText(/^The server isn't available/);
    restoreRoute();
    await pressControl('Log follow-up');
    await screen.findByText(CONFIRMED_TITLE);
    expect(getRequestBodies(api, FOLLOW_UP_PATH)[1]).toMatchObject({ note: 'Call after 5' });
  });

  it.each([
    ['applied', CONFIRMED_TITLE, ''],
    ['pending', 'Follow-up sent for 104.', ''],
    ['rejected', 'Follow-up rejected for 104.', 'Call after 5'],
  ] as const)(
    'after the result %s and "%s", reopens with the note "%s"',
    async (fmsState, title, expectedNote) => {
      await renderUnitDetail('104', { fmsResult: { fmsState } });
      await logFollowUp('No answer', 'Call after 5');
      await screen.findByText(title);
      await screen.findByText('Follow-up history');
      await pressControl('Follow up');
      expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue(expectedNote);
    },
  );

  it('keeps typed text when it is closed', async () => {
    const app = await renderUnitDetail('104');
    await fillFollowUp('Promised to pay');
    await pressControl('Close');
    await app.waitUntilSynced();
    await pressControl('Follow up');
    expect(await screen.findByLabelText('Outcome')).toHaveDisplayValue('Promised to pay');
  });

  it('cannot be submitted after the connection is lost', async () => {
    const app = await renderUnitDetail('104');
    await fillFollowUp('No answer');
    app.setOffline(true);
    expect(await screen.findByLabelText('Log follow-up')).toBeDisabled();
  });

  it('is not offered for a unit without a tenant', async () => {
    await renderUnitDetail('103');
    expect(screen.queryByLabelText('Follow up')).toBeNull();
  });
});

describe('the history card', () => {
  const delinquencyActions = [2, 4, 1, 3].map((day) =>
    buildDelinquencyAction({
      unitId: lateUnit.id,
      type: 'call',
      outcome: `Attempt ${day}`,
      createdAt: `2027-01-0${day}T14:00:00Z`,
    }),
  );

  async function findOutcomes() {
    return (await screen.findAllByText(/^Attempt /)).map((text) => text.props.children);
  }

  it('shows the three newest actions', async () => {
    await renderUnitDetail('104', { data: { delinquencyActions } });
    expect(await findOutcomes()).toEqual(['Attempt 4', 'Attempt 3', 'Attempt 2']);
  });

  it('shows the rest on request', async () => {
    await renderUnitDetail('104', { data: { delinquencyActions } });
    await pressControl('Show all 4');
    expect(await findOutcomes()).toHaveLength(4);
  });

  it("shows a follow-up's note", async () => {
    const note = buildNote({ owner: { type: 'delinquency', actionId: delinquencyActions[0]!.id } });
    await renderUnitDetail('104', { data: { delinquencyActions, notes: [note] } });
    expect(await screen.findByText(note.text)).toBeOnTheScreen();
  });

  it("does not show another unit's actions", async () => {
    await renderUnitDetail('104', { data: { delinquencyActions } });
    await findOutcomes();
    await pressControl('Next unit');
    await screen.findByText('Unit 106');
    expect(screen.queryByText('Follow-up history')).toBeNull();
  });
});
