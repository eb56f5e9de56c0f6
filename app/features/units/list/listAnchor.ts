import type { Schemas } from '@/api/types';

type AnchorUnit = Pick<Schemas['Unit'], 'id' | 'groupId'>;

export interface ListAnchor {
  groupId: string;
  /** The top visible unit and its successors, which replace it if it is deleted. */
  unitIds: string[];
}

const ANCHOR_UNIT_COUNT = 10;

export function createAnchor(units: readonly AnchorUnit[], topIndex: number): ListAnchor | null {
  const anchorUnits = units.slice(topIndex, topIndex + ANCHOR_UNIT_COUNT);
  const [topUnit] = anchorUnits;
  return topUnit ? { groupId: topUnit.groupId, unitIds: anchorUnits.map(({ id }) => id) } : null;
}

/** The first anchor unit that still exists, else the start of the anchor's group, else 0. */
export function findAnchorIndex(units: readonly AnchorUnit[], anchor: ListAnchor | null): number {
  if (!anchor) return 0;
  for (const unitId of anchor.unitIds) {
    const index = units.findIndex((unit) => unit.id === unitId);
    if (index >= 0) return index;
  }
  const groupIndex = units.findIndex((unit) => unit.groupId === anchor.groupId);
  return Math.max(groupIndex, 0);
}
