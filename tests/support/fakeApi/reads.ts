import type { Schemas } from '@/api/types';

import type { FakeDatabase } from './FakeDatabase';

function getGroupUnits(database: FakeDatabase, groupId: string): Schemas['Unit'][] {
  return database.getRecords('units').filter((unit) => unit.groupId === groupId);
}

export function listGroups(database: FakeDatabase, facilityId: string): Schemas['UnitGroup'][] {
  return database
    .getRecords('groups')
    .filter((group) => group.facilityId === facilityId)
    .sort((left, right) => left.sortOrder - right.sortOrder)
    .map((group, index) => ({
      ...group,
      sortOrder: index + 1,
      unitCount: getGroupUnits(database, group.id).length,
      version: database.unitsVersion,
    }));
}

export function listUnits(
  database: FakeDatabase,
  groupId: string,
  page: number,
  size: number,
): Schemas['UnitPage'] {
  const units = getGroupUnits(database, groupId)
    .sort((left, right) => left.walkOrder - right.walkOrder)
    .map(({ delinquent, daysPastDue, ...unit }, walkOrder) => {
      const permissions = database.getRecord('facilities', unit.facilityId)?.permissions;
      return {
        ...unit,
        walkOrder,
        ...(permissions?.canDelinquency && { delinquent, daysPastDue }),
      };
    });
  return {
    units: units.slice((page - 1) * size, page * size),
    groupVersion: database.unitsVersion,
    hasMore: units.length > page * size,
  };
}

/** Answers in one page. Records without a `facilityId` go to every facility. */
export function listChanges(
  database: FakeDatabase,
  facility: Schemas['Facility'],
  cursor?: string,
): Schemas['ChangesPage'] {
  const permissions = Object.values(facility.permissions).join();
  const [cursorVersion = '0', cursorPermissions = permissions] = cursor?.split('/') ?? [];
  const permissionsChanged = cursorPermissions !== permissions;
  const afterVersion = permissionsChanged ? 0 : Number(cursorVersion);
  const isInFacility = (record: { facilityId: string }) => record.facilityId === facility.id;
  const { canTasks, canReports, canOverlock, canDelinquency } = facility.permissions;
  const isOwnerVisible = ({ owner }: { owner: Schemas['Owner'] }) =>
    ({ unitCheck: true, task: canTasks, delinquency: canDelinquency })[owner.type];
  return {
    facility,
    permissionsChanged,
    checklistTemplates: afterVersion < database.version ? database.checklistTemplates : null,
    reportSetting: canReports ? database.reportSetting : null,
    walks: database.getRecords('walks', afterVersion).filter(isInFacility),
    unitChecks: database.getRecords('unitChecks', afterVersion).map((check) => ({
      ...check,
      issueReasons: check.issueReasons.filter(
        (reason) => canDelinquency || reason !== 'paidStillOverlocked',
      ),
    })),
    notes: database.getRecords('notes', afterVersion).filter(isOwnerVisible),
    photos: database.getRecords('photos', afterVersion).filter(isOwnerVisible),
    deletedPhotoIds: database.getDeletedIds('photos', afterVersion),
    tasks: canTasks ? database.getRecords('tasks', afterVersion).filter(isInFacility) : [],
    delinquencyActions: database
      .getRecords('delinquencyActions', afterVersion)
      .filter(({ type }) => (/overlock/i.test(type) ? canOverlock : canDelinquency)),
    reportSends: canReports ? database.getRecords('reportSends', afterVersion) : [],
    cursor: `${database.version}/${permissions}`,
    facilityVersion: database.version,
    groupsVersion: database.unitsVersion,
  };
}
