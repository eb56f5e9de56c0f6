import { act, screen } from '@testing-library/react-native';
import { buildTask, buildUnit } from '@tests/support/builders';
import { renderApp } from '@tests/support/renderApp';
import { enterText, getAppliedOperations, openTask } from '@tests/support/taskSteps';
import { pressControl } from '@tests/support/walkSteps';
import { phoneWindow, setWindow, tabletWindow } from '@tests/support/window';

const unit = buildUnit({ number: '104' });
const tasks = [
  buildTask({ title: 'Sweep', dueDate: '2027-03-10' }),
  buildTask({
    title: 'Fix latch',
    description: 'It is bent.',
    dueDate: '2027-03-09',
    unitId: unit.id,
  }),
  buildTask({ title: 'Paint', state: 'complete', completedAt: '2027-03-08T15:00:00Z' }),
];

function renderHome() {
  return renderApp({
    data: { units: [unit], tasks },
    // March 10 at the facility.
    prepareServices: ({ clock }) => clock.setTime('2027-03-11T02:00:00Z'),
  });
}

async function renderList() {
  const app = await renderHome();
  await pressControl('Tasks');
  await screen.findByText('Sweep');
  return app;
}

function getListedTitles() {
  return screen
    .queryAllByRole('checkbox')
    .map((checkbox) => checkbox.props.accessibilityLabel.replace('Mark complete: ', ''));
}

beforeEach(() => setWindow(phoneWindow));

it("counts open and overdue tasks on Home by the facility's date", async () => {
  await renderHome();
  expect(await screen.findByText('2 open · 1 overdue')).toBeOnTheScreen();
});

it('lists open tasks with the most urgent first', async () => {
  await renderList();
  expect(getListedTitles()).toEqual(['Fix latch', 'Sweep']);
});

it.each([
  [['Complete'], ['Paint']],
  [['Unit', '104'], ['Fix latch']],
  [['Due date', 'Due today'], ['Sweep']],
])('filters by %j', async (labels, expectedTitles) => {
  await renderList();
  for (const label of labels) await pressControl(label);
  expect(getListedTitles()).toEqual(expectedTitles);
});

it('offers to clear filters that match nothing', async () => {
  await renderList();
  await pressControl('Due date');
  await pressControl('No due date');
  await pressControl('Clear filters');
  expect(getListedTitles()).toHaveLength(2);
});

it('marks a task as overdue when the app resumes on the next day', async () => {
  const { services } = await renderList();
  services.clock.setTime('2027-03-11T14:00:00Z');
  act(() => services.appState.setActive(true));
  expect(await screen.findByLabelText(/^Sweep, .*overdue/)).toBeOnTheScreen();
});

it('completes a task from its checkbox without a note', async () => {
  const app = await renderList();
  await pressControl('Mark complete: Sweep');
  await pressControl('Complete task');
  await screen.findByText('Task completed');
  expect(await getAppliedOperations(app)).toEqual([{ kind: 'task.complete', taskId: tasks[0].id }]);
});

it('keeps a typed completion note when a colleague completes the task first', async () => {
  const app = await renderList();
  await pressControl('Mark complete: Sweep');
  await enterText('Note (optional)', 'Swept twice');
  app.api.database.putRecords({ tasks: [{ ...tasks[0], state: 'complete' }] });
  await screen.findByText('1 open at Cedar Park');
  await pressControl('Complete');
  await openTask('Sweep');
  expect(await screen.findByLabelText('Draft: Swept twice')).toBeOnTheScreen();
});

it('offers to create the first task', async () => {
  await renderApp();
  await pressControl('Tasks');
  await pressControl('Create task');
  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

it('asks for a connection before the first download', async () => {
  await renderApp({
    waitsForDownload: false,
    prepareApi: (api) => api.interceptRequests(/\/(groups|changes)$/, () => null),
  });
  await pressControl('Tasks');
  expect(await screen.findByLabelText('Try again')).toBeOnTheScreen();
});

it('shows the first task beside the list on a tablet', async () => {
  setWindow(tabletWindow);
  await renderList();
  expect(await screen.findByText('It is bent.')).toBeOnTheScreen();
});
