import { screen } from '@testing-library/react-native';
import { buildDelinquencyAction, buildUnit } from '@tests/support/builders';
import {
  findUnitRow,
  getListedUnitNumbers,
  openUnit,
  pressControl,
} from '@tests/support/walkSteps';

import { lateUnit, renderHome, renderOverlocksScreen } from './delinquencyFixture';

it('has a Home tile with both counts', async () => {
  await renderHome();
  expect(await screen.findByLabelText('Overlocks, 2 to review · 1 to remove')).toBeOnTheScreen();
});

it('lists paid units and then past-due units, each in walking order', async () => {
  await renderOverlocksScreen();
  await findUnitRow('104');
  expect(getListedUnitNumbers()).toEqual(['109', '110', '104']);
});

it('counts the locks to carry after an offline restart', async () => {
  const app = await renderHome();
  app.setOffline(true);
  await app.restart();
  await pressControl(/^Overlocks, /);
  expect(await screen.findByText('Past due, no overlock · 2')).toBeOnTheScreen();
});

it('disables its buttons offline', async () => {
  const app = await renderOverlocksScreen();
  app.setOffline(true);
  expect(await screen.findByLabelText('Overlock unit 104')).toBeDisabled();
});

it('drops a unit once its overlock is confirmed', async () => {
  await renderOverlocksScreen();
  await pressControl('Overlock unit 104');
  await pressControl('Overlock');
  await screen.findByText('Past due, no overlock · 1');
  expect(getListedUnitNumbers()).toEqual(['109', '110']);
});

it("shows the FMS's message after a rejection", async () => {
  const fmsMessage = 'This tenant is still in the grace period.';
  await renderOverlocksScreen({ fmsResult: { fmsState: 'rejected', fmsMessage } });
  await pressControl('Overlock unit 110');
  await pressControl('Overlock');
  expect(await screen.findByText(fmsMessage)).toBeOnTheScreen();
});

it.each([
  ['pending', '2027-01-01T14:00:00Z', 'Unit 104, A · 12 days late, Waiting for FMS'],
  ['rejected', '2027-01-04T14:00:00Z', 'Unit 104, A · 12 days late, Rejected'],
  ['rejected', '2027-01-04T05:00:00Z', 'Unit 104, A · 12 days late'],
] as const)(
  'on January 4 in Chicago, labels an overlock that is %s since %s "%s"',
  async (fmsState, createdAt, expectedLabel) => {
    const app = await renderOverlocksScreen({
      data: {
        delinquencyActions: [buildDelinquencyAction({ unitId: lateUnit.id, fmsState, createdAt })],
      },
      prepareServices: ({ clock }) => clock.setTime('2027-01-04T15:00:00Z'),
    });
    await app.waitUntilSynced();
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

it('shows the age of stale FMS data', async () => {
  await renderOverlocksScreen({
    prepareServices: ({ clock }) => clock.setTime('2027-01-04T14:40:00Z'),
  });
  await findUnitRow('104');
  expect(screen.getByText(/^FMS data is 40 minutes old/)).toBeOnTheScreen();
});

it('opens Unit detail from a row', async () => {
  await renderOverlocksScreen();
  await openUnit('109');
  expect(screen.getByLabelText('Remove overlock')).toBeOnTheScreen();
});

it('says when no lock needs changing', async () => {
  await renderOverlocksScreen({ data: { units: [buildUnit()] } });
  expect(await screen.findByText('No locks to change')).toBeOnTheScreen();
});
