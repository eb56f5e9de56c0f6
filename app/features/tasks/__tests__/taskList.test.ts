import { buildTask } from '@tests/support/builders';

import { DEFAULT_TASK_FILTER, filterTasks, groupTasks, sortTasks } from '../taskList';

const TODAY = '2027-03-10';
const TIME_ZONE = 'America/Chicago';
const DUE_DATES = [null, '2027-03-18', '2027-03-17', TODAY, '2027-03-09'];
const tasks = DUE_DATES.map((dueDate) => buildTask({ dueDate }));

it.each([
  ['any', DUE_DATES],
  ['overdue', ['2027-03-09']],
  ['today', [TODAY]],
  ['week', ['2027-03-17', TODAY]],
  ['none', [null]],
] as const)('the due filter %s selects %j', (due, expected) => {
  const matches = filterTasks(tasks, { ...DEFAULT_TASK_FILTER, due }, TODAY);
  expect(matches.map((task) => task.dueDate)).toEqual(expected);
});

it('groups open tasks by urgency', () => {
  const titles = groupTasks(tasks, TODAY, TIME_ZONE).map((section) => section.title);
  expect(titles).toEqual(['Overdue', 'Today', 'Later', 'No due date']);
});

it("groups complete tasks by their day in the facility's time zone", () => {
  const completeTasks = ['2027-03-10T05:59:00Z', '2027-03-10T06:00:00Z'].map((completedAt) =>
    buildTask({ state: 'complete', completedAt }),
  );
  const titles = groupTasks(completeTasks, TODAY, TIME_ZONE).map((section) => section.title);
  expect(titles).toEqual(['Today', 'Yesterday']);
});

it('sorts tasks with the same due date by priority', () => {
  const unsorted = (['low', 'high', 'normal'] as const).map((priority) => buildTask({ priority }));
  expect(sortTasks(unsorted).map((task) => task.priority)).toEqual(['high', 'normal', 'low']);
});

it('sorts open tasks before complete ones', () => {
  const unsorted = [buildTask({ state: 'complete', dueDate: TODAY }), buildTask()];
  expect(sortTasks(unsorted).map((task) => task.state)).toEqual(['open', 'complete']);
});
