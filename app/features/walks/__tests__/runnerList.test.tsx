import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildGroupsWithUnits } from '@tests/support/builders';
import {
  findCurrentUnit,
  findUnitRow,
  getListedUnitNumbers,
  leaveRunner,
  openUnit,
  pressControl,
  searchUnits,
} from '@tests/support/walkSteps';
import { phoneWindow, setWindow, tabletWindow } from '@tests/support/window';
import { DeviceEventEmitter } from 'react-native';

import { buildOkChecks, getUnit, groupB, renderRunner } from './walkFixture';

describe('filters', () => {
  it.each([
    [['Unchecked'], ['103', '104', 'B-1', 'B-2']],
    [['Has issue'], ['102']],
    [['Delinquent'], ['104', 'B-2']],
    [['Overlocked'], ['B-1', 'B-2']],
    [['Delinquent', 'Overlocked'], ['B-2']],
    [['Status', 'Vacant', 'Done'], ['103']],
  ])('%j list %j', async (labels, expected) => {
    await renderRunner({ checks: { 101: { result: 'ok' }, 102: { result: 'issue' } } });
    for (const label of labels) await pressControl(label);
    expect(getListedUnitNumbers()).toEqual(expected);
  });

  it('decide which unit follows an OK', async () => {
    await renderRunner();
    await pressControl('Delinquent');
    await pressControl('OK');
    expect(await findCurrentUnit('B-2')).toBeOnTheScreen();
  });

  it('include a search that ignores case, spaces and hyphens', async () => {
    await renderRunner();
    await pressControl('Search');
    await searchUnits('b 2');
    expect(getListedUnitNumbers()).toEqual(['B-2']);
  });

  it('hide the action bar while a search is typed', async () => {
    await renderRunner();
    await pressControl('Search');
    await searchUnits('10');
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
    expect(screen.queryByLabelText('OK')).toBeNull();
  });

  it('leave the right badges after 600 rows become none and return', async () => {
    const data = buildGroupsWithUnits(15, 40);
    Object.assign(data.units[1], { delinquent: true, daysPastDue: 9, overlocked: true });
    await renderRunner({ data });
    await pressControl('Search');
    await searchUnits('no such unit');
    await pressControl('Clear filters');
    expect(await findUnitRow('2')).toHaveTextContent(/Occupied9 days late.*Overlocked/);
  });
});

describe('navigation', () => {
  it('lists only the groups of the walk', async () => {
    await renderRunner({ walk: { groupIds: [groupB.id] } });
    expect(getListedUnitNumbers()).toEqual(['B-1', 'B-2']);
  });

  it('reverses the walking direction', async () => {
    await renderRunner();
    await pressControl('Reverse walking direction');
    expect(getListedUnitNumbers()).toEqual(['B-2', 'B-1', '104', '103', '102', '101']);
  });

  it("jumps to a group's first unchecked unit", async () => {
    await renderRunner({ checks: buildOkChecks(['B-1']) });
    await pressControl('A (4), jump to a group');
    fireEvent.press(await screen.findByRole('button', { name: /1 of 2/ }));
    expect(await findCurrentUnit('B-2')).toBeOnTheScreen();
  });

  it('moves on after the current unit is checked in Unit detail', async () => {
    await renderRunner();
    await openUnit('101');
    await pressControl('OK');
    await screen.findByText('OK on this walk');
    await pressControl('Back');
    expect(await findCurrentUnit('102')).toBeOnTheScreen();
  });

  it('moves on after the FMS deletes the current unit', async () => {
    const app = await renderRunner();
    app.api.database.deleteRecord('units', getUnit('101').id);
    expect(await findCurrentUnit('102')).toBeOnTheScreen();
  });

  it('reports a walk that another device completed', async () => {
    const app = await renderRunner();
    app.api.database.putRecords({ walks: [{ ...app.walk, state: 'completed' }] });
    expect(await screen.findByText('This walk is no longer open')).toBeOnTheScreen();
  });
});

describe('the screen', () => {
  it('stays awake in the runner', async () => {
    const app = await renderRunner();
    expect(app.services.keepAwake.isActive()).toBe(true);
  });

  it('may sleep after the runner closes', async () => {
    const app = await renderRunner();
    await leaveRunner();
    await waitFor(() => expect(app.services.keepAwake.isActive()).toBe(false));
  });
});

describe('on a tablet', () => {
  beforeAll(() => setWindow(tabletWindow));
  afterAll(() => setWindow(phoneWindow));

  it('the second pane follows the current unit', async () => {
    await renderRunner();
    await pressControl('OK');
    expect(await screen.findByText('Unit 102')).toBeOnTheScreen();
  });

  it('a row makes its unit current', async () => {
    await renderRunner();
    await openUnit('104');
    expect(await findCurrentUnit('104')).toBeOnTheScreen();
  });
});
