import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { buildWalk, FACILITY_ID, USER_ID } from '@tests/support/builders';
import type { FakeApi } from '@tests/support/fakeApi';
import { renderApp, type RenderAppOptions } from '@tests/support/renderApp';
import { pressControl } from '@tests/support/walkSteps';

import type { Schemas } from '@/api/types';

export const NOW = '2027-01-08T18:00:00Z';

export function buildWalkUnit(overrides: Partial<Schemas['WalkUnit']> = {}): Schemas['WalkUnit'] {
  return {
    id: randomUUID(),
    groupName: 'A',
    number: '101',
    size: '10x10',
    status: 'occupied',
    overlocked: false,
    result: 'ok',
    issueReasons: [],
    itemResults: {},
    notes: [],
    photos: [],
    ...overrides,
  };
}

/** By default a walk from 8:05 to 8:47 AM on the day of `NOW`, in Chicago. */
export function buildReport(
  walk: Partial<Schemas['Walk']> = {},
  units = [buildWalkUnit()],
): Schemas['Report'] {
  return {
    facilityName: 'Cedar Park',
    walk: buildWalk({
      state: 'completed',
      startedAt: '2027-01-08T14:05:00Z',
      completedAt: '2027-01-08T14:47:00Z',
      ...walk,
    }),
    counts: {
      unitCount: units.length,
      checkedCount: units.filter(({ result }) => result !== 'unchecked').length,
      issueCount: units.filter(({ result }) => result === 'issue').length,
    },
    units,
  };
}

export function buildAuditEvent(
  overrides: Partial<Schemas['AuditEvent']> = {},
): Schemas['AuditEvent'] {
  return {
    id: randomUUID(),
    sequenceNumber: 1,
    facilityId: FACILITY_ID,
    walkId: randomUUID(),
    userId: USER_ID,
    userName: 'Site Staff',
    action: 'walk.started',
    targetId: randomUUID(),
    unitNumber: '104',
    details: {},
    at: NOW,
    deviceAt: NOW,
    ...overrides,
  };
}

/** The history route ignores filters, and takes each walk's latest send from `api.database`. */
function serveReports(api: FakeApi, reports: Schemas['Report'][]) {
  const listReports = () =>
    reports.map((report) => ({
      ...report,
      latestSend: api.database
        .getRecords('reportSends')
        .findLast(({ walkId }) => walkId === report.walk.id),
    }));
  const findReport = ({ path }: { path: { walkId: string } }) =>
    listReports().find(({ walk }) => walk.id === path.walkId)!;
  const users = new Map(
    reports.map(({ walk }) => [walk.userId, { id: walk.userId, name: walk.userName }]),
  );
  api.setRoute('get', '/facilities/{facilityId}/walks', () => ({
    entries: listReports(),
    users: [...users.values()],
  }));
  api.setRoute('get', '/walks/{walkId}', findReport);
  api.setRoute('get', '/walks/{walkId}/report', findReport);
  api.setRoute('get', '/walks/{walkId}/audit', () => ({ events: [buildAuditEvent()] }));
}

export async function openHistory(reports: Schemas['Report'][], options: RenderAppOptions = {}) {
  const app = await renderApp({
    ...options,
    prepareServices: (services) => services.clock.setTime(NOW),
    prepareApi(api) {
      serveReports(api, reports);
      options.prepareApi?.(api);
    },
  });
  await pressControl('History');
  return app;
}

export async function openListedWalk(title = 'Full walkthrough') {
  fireEvent.press(await screen.findByText(title));
}
