import type { Schemas } from '@/api/types';
import { getUnitsInScope } from '@/features/walks/walkScope';

export interface LocalWalkRecords {
  walk: Schemas['Walk'];
  groups: readonly Schemas['UnitGroup'][];
  units: readonly Schemas['Unit'][];
  checksByUnitId: ReadonlyMap<string, Omit<Schemas['UnitCheck'], 'id'>>;
  notes: readonly Schemas['Note'][];
  photos: readonly Schemas['Photo'][];
}

function groupByUnit<Attachment extends { owner: Schemas['Owner'] }>(
  attachments: readonly Attachment[],
): Map<string, Attachment[]> {
  const attachmentsByUnitId = new Map<string, Attachment[]>();
  for (const attachment of attachments) {
    if (attachment.owner.type !== 'unitCheck') continue;
    const { unitId } = attachment.owner;
    attachmentsByUnitId.set(unitId, [...(attachmentsByUnitId.get(unitId) ?? []), attachment]);
  }
  return attachmentsByUnitId;
}

/** Builds from the device's records what the server returns once the walk has synced. */
export function buildCompletedWalk(records: LocalWalkRecords): Schemas['CompletedWalk'] {
  const groupNames = new Map(records.groups.map(({ id, name }) => [id, name]));
  const notesByUnitId = groupByUnit(records.notes);
  const photosByUnitId = groupByUnit(records.photos);
  const units = getUnitsInScope(records.walk, records.units).map((unit): Schemas['WalkUnit'] => {
    const check = records.checksByUnitId.get(unit.id);
    const result = check?.result ?? 'unchecked';
    return {
      ...unit,
      groupName: groupNames.get(unit.groupId) ?? '',
      result,
      issueReasons: check?.issueReasons ?? [],
      itemResults: check?.itemResults ?? {},
      checkedAt: result === 'unchecked' ? null : check?.checkedAt,
      notes: notesByUnitId.get(unit.id) ?? [],
      photos: photosByUnitId.get(unit.id) ?? [],
    };
  });
  const counts = {
    unitCount: units.length,
    checkedCount: units.filter(({ result }) => result !== 'unchecked').length,
    issueCount: units.filter(({ result }) => result === 'issue').length,
  };
  return { walk: records.walk, counts, units };
}
