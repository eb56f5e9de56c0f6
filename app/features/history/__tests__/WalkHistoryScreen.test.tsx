import { enableFakeSignIn, pressSignIn } from '@tests/support/sessionSteps';
import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildReportSend } from '@tests/support/builders';
import { buildErrorResponse } from '@tests/support/fakeApi';
import { renderApp } from '@tests/support/renderApp';
import { pressControl } from '@tests/support/walkSteps';

import { buildReport, buildWalkUnit, openHistory } from './historySteps';

const HISTORY_PATH = /^\/facilities\/.*\/walks$/;
const todaysWalk = buildReport({}, [
  buildWalkUnit({ result: 'issue' }),
  buildWalkUnit({ result: 'unchecked' }),
]);
const yesterdaysWalk = buildReport({
  type: 'checklist',
  templateName: 'Lock check',
  userId: randomUUID(),
  userName: 'Area Manager',
  startedAt: '2027-01-08T03:10:00Z',
  completedAt: '2027-01-08T03:38:00Z',
});

function getListedTitles() {
  return screen
    .queryAllByText(/^(Full walkthrough|Lock check)$/)
    .map((title) => title.props.children);
}

it("shows a walk's times, user, checked count and issue count", async () => {
  await openHistory([todaysWalk]);

  const card = await screen.findByRole('button', { name: 'Full walkthrough' });

  expect(card).toHaveTextContent(/8:05 – 8:47 AM · You.*1 of 2.*1 issue/);
});

it("groups walks by day in the facility's timezone", async () => {
  await openHistory([yesterdaysWalk]);

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

it.each([
  ['queued', 'Email queued'],
  ['sent', 'Report sent'],
  ['failed', 'Email failed'],
] as const)('shows a send that becomes %s as "%s"', async (state, label) => {
  const { api } = await openHistory([todaysWalk]);
  await screen.findByText('1 of 2');

  api.database.putRecords({
    reportSends: [buildReportSend({ walkId: todaysWalk.walk.id, state })],
  });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

describe.each([
  [['Date', 'Yesterday'], { from: '2027-01-07', to: '2027-01-07' }, 'Lock check'],
  [['Person', 'Area Manager'], { userId: yesterdaysWalk.walk.userId }, 'Lock check'],
  [['Type', 'Checklist walk'], { type: 'checklist' }, 'Lock check'],
  [['Has issues'], { hasIssues: 'true' }, 'Full walkthrough'],
])('the filter %j', (controls, expectedQuery, expectedTitle) => {
  async function applyFilter(isOffline: boolean) {
    const app = await openHistory([todaysWalk, yesterdaysWalk]);
    await screen.findByText('Lock check');
    app.setOffline(isOffline);
    for (const control of controls) await pressControl(control);
    return app;
  }

  it('is sent to the server', async () => {
    const { api } = await applyFilter(false);

    await waitFor(() =>
      expect(api.getRequests(HISTORY_PATH).map(({ query }) => query)).toContainEqual(expectedQuery),
    );
  });

  it('applies to the cached list while offline', async () => {
    await applyFilter(true);

    expect(getListedTitles()).toEqual([expectedTitle]);
  });
});

it('says that no walk matches a chosen day', async () => {
  await openHistory([todaysWalk]);
  await pressControl('Date');
  await pressControl('Choose a day');

  fireEvent.changeText(await screen.findByLabelText('Date picker'), '2026-12-24');

  expect(await screen.findByText('No matching walks')).toBeOnTheScreen();
});

it('appends the next page', async () => {
  await openHistory([], {
    prepareApi: (api) =>
      api.setRoute('get', '/facilities/{facilityId}/walks', ({ query }) =>
        query.cursor
          ? { entries: [yesterdaysWalk], users: [] }
          : { entries: [todaysWalk], users: [], nextCursor: todaysWalk.walk.id },
      ),
  });

  await pressControl('Load more');

  await waitFor(() => expect(getListedTitles()).toEqual(['Full walkthrough', 'Lock check']));
});

it('shows the cached list after an offline restart', async () => {
  const app = await openHistory([todaysWalk]);
  await waitFor(async () =>
    expect(await app.querySqlite('SELECT 1 FROM cached_responses')).toHaveLength(1),
  );
  app.setOffline(true);

  await app.restart();
  await pressControl('History');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

it('asks for a connection when nothing is cached', async () => {
  const app = await renderApp();
  app.setOffline(true);

  await pressControl('History');

  expect(await screen.findByText(/^Connect to load the full history/)).toBeOnTheScreen();
});

it('loads on "Try again" after a server error', async () => {
  let restoreRoute = () => {};
  await openHistory([todaysWalk], {
    prepareApi(api) {
      restoreRoute = api.interceptRequests(HISTORY_PATH, () => buildErrorResponse(500, 'internal'));
    },
  });
  await screen.findByText("Couldn't load the full history");
  restoreRoute();

  await pressControl('Try again');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

it('loads after a sign-in that it offers for an expired session', async () => {
  const app = await openHistory([todaysWalk], {
    prepareApi: (api) =>
      api.interceptRequests(HISTORY_PATH, ({ headers }, forward) =>
        headers.authorization === 'Bearer new-token'
          ? forward()
          : buildErrorResponse(401, 'unauthenticated'),
      ),
  });
  enableFakeSignIn(app);
  await pressControl('Keep working offline');

  await pressControl('Sign in');
  await pressSignIn();

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});
