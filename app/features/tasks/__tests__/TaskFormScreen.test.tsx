import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTask, buildUnit, buildWalk } from '@tests/support/builders';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@tests/support/renderApp';
import {
  enterText,
  getAppliedOperations,
  openTaskForm,
  pressButton,
} from '@tests/support/taskSteps';
import { openUnit, pressControl, resumeWalk } from '@tests/support/walkSteps';

async function renderForm(data?: RenderAppOptions['data']) {
  const app = await renderApp({ data });
  // March 10 at the facility.
  app.services.clock.setTime('2027-03-11T02:00:00Z');
  await openTaskForm();
  await enterText('Title', 'Fix latch');
  return app;
}

async function createTask(app: RenderedApp) {
  await pressButton('Create task');
  await screen.findByText('Task created');
  return getAppliedOperations(app);
}

async function addPhoto() {
  await pressControl('Choose from library');
  await screen.findByText('Photos · 1 of 10');
}

it('sends the cleaned text and the priority', async () => {
  const app = await renderForm();
  await enterText('Title', '  Fix \n latch\uFFFC');
  await enterText('Description', 'Bent\r\nand rusty ');
  await pressControl('High');
  expect(await createTask(app)).toMatchObject([
    { title: 'Fix latch', description: 'Bent\nand rusty', priority: 'high' },
  ]);
});

it('selects the exact match of a unit search', async () => {
  const units = ['A-120', 'A-12'].map((number, walkOrder) => buildUnit({ number, walkOrder }));
  const app = await renderForm({ units });
  await pressControl('Unit');
  await enterText('Search units', 'a 12');
  fireEvent(screen.getByLabelText('Search units'), 'submitEditing');
  expect(await createTask(app)).toMatchObject([{ unitId: units[1].id }]);
});

it.each([
  ['Today', '2027-03-10'],
  ['Tomorrow', '2027-03-11'],
])("takes %s from the facility's calendar", async (label, dueDate) => {
  const app = await renderForm();
  await pressControl(label);
  expect(await createTask(app)).toMatchObject([{ dueDate }]);
});

it('takes a due date from the date picker', async () => {
  const app = await renderForm();
  await pressControl('Choose a date');
  await enterText('Date picker', '2027-04-01');
  expect(await createTask(app)).toMatchObject([{ dueDate: '2027-04-01' }]);
});

it('creates one task when the button is pressed twice in one tick', async () => {
  const app = await renderForm();
  const button = screen.getByLabelText('Create task');
  act(() => [button, button].forEach((element) => fireEvent.press(element)));
  await screen.findByText('Task created');
  expect(await getAppliedOperations(app)).toHaveLength(1);
});

it('lists a task created offline as pending', async () => {
  const app = await renderForm();
  app.setOffline(true);
  await addPhoto();
  await pressButton('Create task');
  expect(
    await screen.findByLabelText(/^Fix latch, No unit, 1 photo, .*pending$/),
  ).toBeOnTheScreen();
});

describe.each([
  ['a blank title', 'Enter a title.', () => enterText('Title', '  ')],
  [
    'a long title',
    'The limit is 120 characters. Remove 1.',
    () => enterText('Title', 'x'.repeat(121)),
  ],
  [
    'a due date that has passed while the form was open',
    "The due date can't be in the past.",
    async (app: RenderedApp) => {
      await pressControl('Today');
      app.services.clock.setTime('2027-03-11T06:00:00Z');
    },
  ],
])('%s', (_name, expectedMessage, enterInvalidValue) => {
  beforeEach(async () => {
    const app = await renderForm();
    await enterText('Description', 'It is bent.');
    await enterInvalidValue(app);
    await pressButton('Create task');
  });

  it('gets an inline message', async () => {
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("keeps the form's content", async () => {
    await screen.findByText(expectedMessage);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('It is bent.');
  });
});

describe('a draft with a photo, after a restart', () => {
  async function restoreDraft() {
    const app = await renderForm();
    await addPhoto();
    await app.restart();
    await openTaskForm();
    return app;
  }

  it('creates the task and then its photo', async () => {
    const [task, photo] = await createTask(await restoreDraft());
    expect([task, photo]).toMatchObject([
      { kind: 'task.create', title: 'Fix latch' },
      { kind: 'photo.add', owner: { taskId: task.taskId } },
    ]);
  });

  it('is deleted with the creation of its task', async () => {
    const app = await restoreDraft();
    await createTask(app);
    expect(await app.querySqlite('SELECT key FROM drafts')).toEqual([]);
  });

  it('can be discarded', async () => {
    await restoreDraft();
    await pressControl(/Start over$/);
    await pressControl('Discard');
    await screen.findByText('Photos · 0 of 10');
    expect(await screen.findAllByDisplayValue('')).toHaveLength(2);
  });
});

describe('from a unit during a walk', () => {
  const unit = buildUnit({ number: '104' });
  const walk = buildWalk();

  async function renderUnitForm() {
    const tasks = [
      buildTask({ unitId: unit.id }),
      buildTask({ unitId: unit.id, state: 'complete' }),
      buildTask(),
    ];
    const app = await renderApp({ data: { units: [unit], walks: [walk], tasks } });
    await resumeWalk();
    await openUnit('104');
    await pressControl('Create task');
    await enterText('Title', 'Fix latch');
    return app;
  }

  it("shows the unit's open tasks", async () => {
    await renderUnitForm();
    expect(await screen.findByText('This unit has 1 open task')).toBeOnTheScreen();
  });

  it('links the task to the unit and the walk', async () => {
    expect(await createTask(await renderUnitForm())).toMatchObject([
      { unitId: unit.id, walkId: walk.id },
    ]);
  });
});
