import { screen } from '@testing-library/react-native';
import { buildGroupsWithUnits } from '@tests/support/builders';
import {
  findCurrentUnit,
  getListedUnitNumbers,
  leaveRunner,
  pressControl,
  resumeWalk,
  scrollToUnit,
} from '@tests/support/walkSteps';

import { renderRunner } from './walkFixture';

const data = buildGroupsWithUnits(4, 20);

async function leaveAtUnit(unitNumber: string) {
  const app = await renderRunner({ data });
  scrollToUnit(unitNumber);
  await leaveRunner();
  return app;
}

describe('the runner reopens', () => {
  it('at its scroll position after a cold start with no network', async () => {
    const app = await leaveAtUnit('45');
    app.setOffline(true);
    await app.restart();
    await resumeWalk();
    expect(getListedUnitNumbers()[0]).toBe('45');
  });

  it('at the next unit if the anchor unit and the one before it are deleted', async () => {
    const app = await leaveAtUnit('45');
    for (const unit of data.units.slice(43, 45)) app.api.database.deleteRecord('units', unit.id);
    await screen.findByText(/^0 of 78 checked/);
    await resumeWalk();
    expect(getListedUnitNumbers()[0]).toBe('46');
  });

  it('at the same position after a scroll event at offset 0 during the restore', async () => {
    await leaveAtUnit('45');
    await resumeWalk();
    scrollToUnit('1');
    await leaveRunner();
    await resumeWalk();
    expect(getListedUnitNumbers()[0]).toBe('45');
  });

  it('with its current unit and walking direction', async () => {
    await renderRunner({ data });
    await pressControl('Reverse walking direction');
    await pressControl('Mark OK: unit 78');
    await leaveRunner();
    await resumeWalk();
    await pressControl('OK');
    expect(await findCurrentUnit('76')).toBeOnTheScreen();
  });
});
