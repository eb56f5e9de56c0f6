import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import {
  buildCheck,
  buildFacility,
  buildNote,
  buildTemplate,
  buildUnit,
} from '@tests/support/builders';
import type { RenderAppOptions } from '@tests/support/renderApp';
import { getListedUnitNumbers, pressControl, searchUnits } from '@tests/support/walkSteps';

import {
  buildAuditEvent,
  buildReport,
  buildWalkUnit,
  NOW,
  openHistory,
  openListedWalk,
} from './historySteps';

const report = buildReport({ checklistItems: buildTemplate().items }, [
  buildWalkUnit({ number: 'A-11', itemResults: { lock: 'pass' } }),
  buildWalkUnit({
    number: 'A-12',
    result: 'issue',
    issueReasons: ['leak'],
    itemResults: { lock: 'fail' },
    notes: [buildNote({ text: 'Water under the door' })],
  }),
]);

async function openCompletedWalk(options?: RenderAppOptions) {
  await openHistory([report], options);
  await openListedWalk();
  await screen.findByText('Completed · read-only');
}

it('shows an issue with its reason, failed item and note', async () => {
  await openCompletedWalk();

  expect(screen.getByLabelText('Unit A-12, Leak')).toHaveTextContent(
    /Failed: Correct lock.*Water under the door/,
  );
});

it('lists every unit on the Units tab', async () => {
  await openCompletedWalk();

  await pressControl('Units');

  expect(getListedUnitNumbers()).toEqual(['A-11', 'A-12']);
});

it('finds a unit by its number', async () => {
  await openCompletedWalk();
  await pressControl('Units');

  await searchUnits('a 11');

  expect(getListedUnitNumbers()).toEqual(['A-11']);
});

it("shows a unit's whole checklist", async () => {
  await openCompletedWalk();
  await pressControl('Units');

  await pressControl('Unit A-11, OK');

  expect(
    screen.getAllByLabelText(/^(Correct lock: Pass|Swept and dry: Not answered)$/),
  ).toHaveLength(2);
});

it("names a colleague and a late sync on the audit trail's event", async () => {
  const event = buildAuditEvent({
    action: 'note.added',
    userId: randomUUID(),
    userName: 'Area Manager',
    deviceAt: '2027-01-08T14:07:00Z',
  });
  await openCompletedWalk({
    prepareApi: (api) => api.setRoute('get', '/walks/{walkId}/audit', () => ({ events: [event] })),
  });

  await pressControl('Audit trail');

  expect(
    await screen.findByLabelText('8:07 AM, Note added to 104, Area Manager, Synced 12:00 PM'),
  ).toBeOnTheScreen();
});

it('has no link to the report without the reports permission', async () => {
  await openCompletedWalk({ permissions: { canReports: false } });

  expect(screen.queryByLabelText('Report')).toBeNull();
});

describe("a colleague's last walk, first opened offline", () => {
  beforeEach(async () => {
    const { walk, counts } = buildReport({ userId: randomUUID() });
    const unit = buildUnit({ number: '104' });
    const app = await openHistory([], {
      data: {
        facilities: [buildFacility({ lastWalk: { id: walk.id, completedAt: NOW, ...counts } })],
        units: [unit, buildUnit({ number: '105' })],
        walks: [walk],
        unitChecks: [buildCheck({ walkId: walk.id, unitId: unit.id, result: 'issue' })],
      },
    });
    app.setOffline(true);
    await openListedWalk();
    await screen.findByText('Completed · read-only');
  });

  it('shows its issues', () => {
    expect(getListedUnitNumbers()).toEqual(['104']);
  });

  it('asks for a connection for the units whose checks the phone lacks', async () => {
    await pressControl('Units');

    expect(await screen.findByText(/^Connect to load this walk/)).toBeOnTheScreen();
  });
});
