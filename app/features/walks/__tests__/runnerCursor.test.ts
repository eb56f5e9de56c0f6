import { buildUnit } from '@tests/support/builders';

import { NO_FILTERS } from '@/features/units/unitFilters';

import * as cursors from '../runner/runnerCursor';

const units = ['1', '2', '3', '10', '11'].map((number) =>
  buildUnit({ id: number, number, overlocked: number === '1' || number === '10' }),
);
const overlockedFilter = { ...NO_FILTERS, isOverlocked: true };
const createResultGetter =
  (...checkedIds: string[]) =>
  (unit: { id: string }) =>
    checkedIds.includes(unit.id) ? 'ok' : 'unchecked';
const getUncheckedResult = createResultGetter();

function createCursorAt(currentUnitId: string) {
  return cursors.createCursor(units, { currentUnitId }, getUncheckedResult);
}

function getCurrentId(cursor: cursors.RunnerCursor) {
  return cursors.getCurrentUnit(cursor)?.id;
}

describe('createCursor', () => {
  it('passes a saved position that has been checked since', () => {
    const cursor = cursors.createCursor(units, { currentUnitId: '2' }, createResultGetter('2'));
    expect(getCurrentId(cursor)).toBe('3');
  });

  it('starts at the first unchecked unit if the saved one is deleted', () => {
    const cursor = cursors.createCursor(units, { currentUnitId: '7' }, createResultGetter('1'));
    expect(getCurrentId(cursor)).toBe('2');
  });
});

describe('moveToNextUnchecked', () => {
  it('skips checked units', () => {
    const cursor = cursors.moveToNextUnchecked(createCursorAt('1'), createResultGetter('2', '3'));
    expect(getCurrentId(cursor)).toBe('10');
  });

  it('stops at the end of the list instead of wrapping', () => {
    const cursor = cursors.moveToNextUnchecked(createCursorAt('11'), getUncheckedResult);
    expect(getCurrentId(cursor)).toBeUndefined();
  });

  it('reads one result when the next unit is unchecked', () => {
    const getResult = jest.fn(getUncheckedResult);
    cursors.moveToNextUnchecked(createCursorAt('2'), getResult);
    expect(getResult).toHaveBeenCalledTimes(1);
  });
});

describe('applyFilters', () => {
  const filtered = cursors.applyFilters(createCursorAt('2'), overlockedFilter, getUncheckedResult);

  it('selects the next match in the walking direction', () => {
    expect(getCurrentId(filtered)).toBe('10');
  });

  it('returns to the earlier position when they are cleared', () => {
    expect(getCurrentId(cursors.applyFilters(filtered, NO_FILTERS, getUncheckedResult))).toBe('2');
  });

  it('prefers the unit whose number equals the query', () => {
    const filters = { ...NO_FILTERS, query: '1' };
    const cursor = cursors.applyFilters(createCursorAt('2'), filters, getUncheckedResult);
    expect(getCurrentId(cursor)).toBe('1');
  });

  it('is undone by a move to a hidden unit', () => {
    expect(cursors.moveToUnit(filtered, '3').filters).toEqual(NO_FILTERS);
  });
});

describe('reverseDirection', () => {
  it.each([
    ['1', '11'],
    ['2', '2'],
  ])('at unit %s continues with unit %s', (unitId, expected) => {
    const cursor = cursors.reverseDirection(createCursorAt(unitId), getUncheckedResult);
    expect(getCurrentId(cursor)).toBe(expected);
  });
});

describe('replaceUnits', () => {
  it.each([
    [['1'], '3'],
    [['2', '3'], '10'],
  ])('at unit 3, without units %j, continues with unit %s', (deletedIds, expected) => {
    const remaining = units.filter((unit) => !deletedIds.includes(unit.id));
    const cursor = cursors.replaceUnits(createCursorAt('3'), remaining, getUncheckedResult);
    expect(getCurrentId(cursor)).toBe(expected);
  });

  it('keeps a current unit that no longer matches the filters', () => {
    const filtered = cursors.applyFilters(
      createCursorAt('1'),
      overlockedFilter,
      getUncheckedResult,
    );
    const unlocked = units.map((unit) => ({ ...unit, overlocked: false }));
    expect(getCurrentId(cursors.replaceUnits(filtered, unlocked, getUncheckedResult))).toBe('1');
  });
});
