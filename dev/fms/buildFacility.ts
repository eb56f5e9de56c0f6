import { createHash } from 'node:crypto';

import type { FacilitySeed, UnitSeed } from './types';

type UnitSize = readonly [width: number, length: number];
type Tenancy = Pick<UnitSeed, 'status' | 'daysPastDue' | 'overlocked'>;

export interface GroupPlan {
  name: string;
  unitCount: number;
  firstNumber: number;
  numberPrefix?: string;
  sizes?: readonly UnitSize[];
}

export interface FacilityOptions extends Partial<Omit<FacilitySeed, 'units'>> {
  code: string;
  unitCount: number;
  groupCount?: number;
}

const DEFAULT_SIZE: UnitSize = [10, 10];
const STANDARD_SIZES: readonly UnitSize[] = [[5, 5], [5, 10], DEFAULT_SIZE, [10, 15], [10, 20]];

export const PAID_TENANCY: Tenancy = { status: 'occupied', daysPastDue: 0, overlocked: false };

/** Maps `key` to a uniformly distributed number in [0, 1). */
function hashToFraction(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}

function pickTenancy(key: string): Tenancy {
  const percentile = hashToFraction(`${key}:tenancy`) * 100;
  const dayOffset = Math.floor(hashToFraction(`${key}:days`) * 40);
  if (percentile < 11) return { ...PAID_TENANCY, status: 'vacant' };
  if (percentile < 14) return { ...PAID_TENANCY, status: 'reserved' };
  if (percentile < 16) return { ...PAID_TENANCY, status: 'unrentable' };
  if (percentile < 19) return { ...PAID_TENANCY, daysPastDue: 20 + dayOffset, overlocked: true };
  if (percentile < 19.7) return { ...PAID_TENANCY, daysPastDue: 6 + dayOffset };
  return PAID_TENANCY;
}

/** Generates the units of `groups`; the same `seed` gives the same units. */
export function buildUnits(groups: readonly GroupPlan[], seed = 1): UnitSeed[] {
  return groups.flatMap(({ sizes = STANDARD_SIZES, numberPrefix = '', ...group }, groupIndex) =>
    Array.from({ length: group.unitCount }, (_, unitIndex) => {
      const number = `${numberPrefix}${group.firstNumber + unitIndex}`;
      const key = `${seed}:${number}`;
      const [width, length] = sizes[Math.floor(hashToFraction(key) * sizes.length)] ?? DEFAULT_SIZE;
      return {
        number,
        groupName: group.name,
        groupOrder: groupIndex + 1,
        walkOrder: null,
        width,
        length,
        deleted: false,
        ...pickTenancy(key),
      };
    }),
  );
}

/** Generates a facility whose units, numbered from 1, are spread evenly over "Group 1" and on. */
export function buildFacility({
  unitCount,
  groupCount = 1,
  ...overrides
}: FacilityOptions): FacilitySeed {
  const getStartIndex = (groupIndex: number): number =>
    Math.floor((groupIndex * unitCount) / groupCount);
  const groups = Array.from({ length: groupCount }, (_, groupIndex) => ({
    name: `Group ${groupIndex + 1}`,
    unitCount: getStartIndex(groupIndex + 1) - getStartIndex(groupIndex),
    firstNumber: getStartIndex(groupIndex) + 1,
  }));
  return {
    name: overrides.code,
    fmsType: 'fmsA',
    timezone: 'America/Chicago',
    supportsOverlock: overrides.fmsType !== 'fmsB',
    supportsDelinquency: true,
    units: buildUnits(groups),
    ...overrides,
  };
}
