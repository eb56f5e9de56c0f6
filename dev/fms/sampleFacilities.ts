import { buildUnits, PAID_TENANCY, type GroupPlan } from './buildFacility';
import type { FacilitySeed, UnitSeed } from './types';

const DRIVE_UP_SIZES = [
  [10, 20],
  [10, 25],
  [10, 30],
] as const;
const PARKING_SIZES = [
  [12, 30],
  [12, 40],
] as const;

const CEDAR_PARK_GROUPS: GroupPlan[] = [
  { name: 'A', unitCount: 12, firstNumber: 101 },
  { name: 'B', unitCount: 48, firstNumber: 201 },
  { name: 'C', unitCount: 52, firstNumber: 301 },
  { name: 'D', unitCount: 40, firstNumber: 401 },
  { name: 'E', unitCount: 36, firstNumber: 501 },
  { name: 'F', unitCount: 36, firstNumber: 601 },
  { name: 'G', unitCount: 44, firstNumber: 701 },
  { name: 'H', unitCount: 32, firstNumber: 801 },
  { name: 'J', unitCount: 28, firstNumber: 901 },
  { name: 'Climate, 1st floor', unitCount: 96, firstNumber: 1101 },
  { name: 'Climate, 2nd floor', unitCount: 88, firstNumber: 2101 },
  { name: 'Lockers', unitCount: 24, firstNumber: 1, numberPrefix: 'L-', sizes: [[4, 4]] },
  {
    name: 'Drive-up north',
    unitCount: 27,
    firstNumber: 1,
    numberPrefix: 'N-',
    sizes: DRIVE_UP_SIZES,
  },
  {
    name: 'Drive-up south',
    unitCount: 25,
    firstNumber: 1,
    numberPrefix: 'S-',
    sizes: DRIVE_UP_SIZES,
  },
  {
    name: 'RV and boat parking',
    unitCount: 25,
    firstNumber: 1,
    numberPrefix: 'RV-',
    sizes: PARKING_SIZES,
  },
];

/** The units that tests and screenshots address by number. */
const CEDAR_PARK_OVERRIDES: Record<string, Partial<UnitSeed>> = {
  101: PAID_TENANCY,
  102: PAID_TENANCY,
  103: { ...PAID_TENANCY, status: 'vacant' },
  104: { ...PAID_TENANCY, daysPastDue: 12 },
  105: PAID_TENANCY,
  106: { ...PAID_TENANCY, daysPastDue: 47, overlocked: true },
  107: { ...PAID_TENANCY, status: 'vacant', deleted: true },
  108: { ...PAID_TENANCY, status: 'reserved' },
  109: { ...PAID_TENANCY, overlocked: true },
  110: PAID_TENANCY,
  111: { ...PAID_TENANCY, status: 'unrentable' },
  112: PAID_TENANCY,
  221: { ...PAID_TENANCY, daysPastDue: 23 },
  240: { ...PAID_TENANCY, overlocked: true },
  303: { ...PAID_TENANCY, status: 'vacant' },
  305: { ...PAID_TENANCY, daysPastDue: 34, overlocked: true },
  318: { ...PAID_TENANCY, daysPastDue: 41 },
  402: { ...PAID_TENANCY, daysPastDue: 3 },
  410: { ...PAID_TENANCY, status: 'vacant', overlocked: true },
  'RV-25': { ...PAID_TENANCY, number: 'RV-Outdoor-1024B', daysPastDue: 15 },
};

function planBuildings(unitCounts: number[]): GroupPlan[] {
  return unitCounts.map((unitCount, index) => {
    const letter = String.fromCharCode('A'.charCodeAt(0) + index);
    return { name: `Building ${letter}`, unitCount, firstNumber: 1, numberPrefix: `${letter}-` };
  });
}

export const sampleFacilities: FacilitySeed[] = [
  {
    code: 'cedar-park',
    name: 'Cedar Park',
    fmsType: 'fmsA',
    timezone: 'America/Chicago',
    supportsOverlock: true,
    supportsDelinquency: true,
    units: buildUnits(CEDAR_PARK_GROUPS, 1).map((unit) => ({
      ...unit,
      ...CEDAR_PARK_OVERRIDES[unit.number],
    })),
  },
  {
    code: 'harbor-road',
    name: 'Harbor Road',
    fmsType: 'fmsB',
    timezone: 'America/New_York',
    supportsOverlock: false,
    supportsDelinquency: true,
    units: buildUnits(planBuildings([36, 42, 42, 28]), 2),
  },
  {
    code: 'mesa-gateway',
    name: 'Mesa Gateway',
    fmsType: 'fmsA',
    timezone: 'America/Phoenix',
    supportsOverlock: true,
    supportsDelinquency: true,
    // The route goes up the odd-numbered side of each corridor and back down the even side.
    units: buildUnits(planBuildings([60, 60, 48, 32, 24]), 3).map((unit, index, units) => ({
      ...unit,
      walkOrder: index % 2 === 0 ? index : 2 * units.length - index,
    })),
  },
  {
    code: 'northfield',
    name: 'Northfield',
    fmsType: 'fmsB',
    timezone: 'America/Denver',
    supportsOverlock: false,
    supportsDelinquency: false,
    units: buildUnits(planBuildings([40, 32, 24]), 4),
  },
];
