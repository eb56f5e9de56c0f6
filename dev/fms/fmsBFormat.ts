import type { FacilityRecord, UnitRecord } from './types';

const MILLISECONDS_PER_DAY = 86_400_000;
const PREPAID_DAY_COUNT = 14;

/** Returns today's date at the facility as YYYY-MM-DD. */
export function getBusinessDate(facility: FacilityRecord): string {
  return new Date().toLocaleDateString('sv-SE', { timeZone: facility.timezone });
}

function getPaidThroughDate(unit: UnitRecord, businessDate: string): string {
  const dayOffset = unit.daysPastDue > 0 ? -unit.daysPastDue : PREPAID_DAY_COUNT;
  return new Date(Date.parse(businessDate) + dayOffset * MILLISECONDS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

export function formatSite(facility: FacilityRecord): object {
  return {
    SiteCode: facility.code,
    SiteName: facility.name,
    TimeZone: facility.timezone,
    LedgerEnabled: facility.supportsDelinquency,
  };
}

export function formatUnit(unit: UnitRecord, businessDate: string): object {
  const isRented = unit.status === 'occupied';
  return {
    UnitId: unit.id,
    UnitName: unit.number,
    Width: unit.width,
    Length: unit.length,
    AreaId: `G${unit.groupOrder}`,
    AreaName: unit.groupName,
    AreaOrder: unit.groupOrder,
    WalkOrder: unit.walkOrder ?? undefined,
    Rented: isRented,
    Reserved: unit.status === 'reserved',
    Rentable: unit.status !== 'unrentable',
    PaidThrough: isRented ? getPaidThroughDate(unit, businessDate) : undefined,
    Overlocked: unit.overlocked,
    Modified: unit.updatedAt,
  };
}
