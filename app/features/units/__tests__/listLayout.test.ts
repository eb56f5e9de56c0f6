import { createAnchor, findAnchorIndex } from '../list/listAnchor';
import { findRowIndex, getRevealOffset, getRowMetrics, getRowOffsets } from '../list/listLayout';

const units = ['a1', 'a2', 'b1', 'b2', 'b3'].map((id) => ({ id, groupId: id[0] }));
const offsets = getRowOffsets(units, { rowHeight: 70, groupHeaderHeight: 40, isStacked: false });

it('getRowOffsets leaves room for a header between groups', () => {
  expect(offsets).toEqual([0, 70, 180, 250, 320, 390]);
});

it('getRowMetrics fits a number and two badge lines at 200% font size', () => {
  expect(getRowMetrics(2).rowHeight).toBeGreaterThanOrEqual(2 * 26 + 2 * (6 + 2 * 16));
});

it.each([
  [-20, 0],
  [179, 1],
  [180, 2],
  [900, 4],
])('findRowIndex maps offset %i to row %i', (offset, expected) => {
  expect(findRowIndex(offsets, offset)).toBe(expected);
});

it.each([
  ['keeps the offset for a visible row', 16, 1000],
  ['puts a row above the viewport at its top', 10, 700],
  ['shows two rows after a row below the viewport', 30, 1820],
])('getRevealOffset %s', (_description, index, expected) => {
  const rowOffsets = Array.from({ length: 50 }, (_, rowIndex) => rowIndex * 70);
  expect(getRevealOffset(rowOffsets, index, 70, { offset: 1000, height: 500 })).toBe(expected);
});

it.each([
  [[], 'b2'],
  [['b1', 'b2'], 'b3'],
  [['b2', 'b3'], 'b1'],
  [['b1', 'b2', 'b3'], 'a1'],
])('an anchor at b2 resolves, after deleting %j, to %s', (deletedIds: string[], expected) => {
  const remaining = units.filter((unit) => !deletedIds.includes(unit.id));
  expect(remaining[findAnchorIndex(remaining, createAnchor(units, 3))].id).toBe(expected);
});
