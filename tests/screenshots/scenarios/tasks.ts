import { addCalendarDays, getCalendarDate } from '../../../app/utils/dates';
import { waitUntil } from '../../support/waitUntil';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../runScenario';

const FMS_TASKS = [
  {
    title: 'Replace bent latch',
    unitNumber: '214',
    priority: 'high',
    dueInDays: -2,
    description: 'The latch will not slide. Spare parts are in the maintenance room.',
  },
  { title: 'Find out whose lock it is', unitNumber: '303', priority: 'high', dueInDays: 0 },
  { title: 'Sweep after move-out', unitNumber: '103', priority: 'normal', dueInDays: 0 },
  { title: 'Change hallway light', priority: 'low', dueInDays: 7 },
  {
    title: 'Ask the roofer to look at the seam above the corridor before the next storm',
    unitNumber: '214',
    priority: 'normal',
  },
] as const;

async function loadTasks({ stack }: AppDriver): Promise<void> {
  const today = getCalendarDate(new Date(), 'America/Chicago');
  for (const task of FMS_TASKS) {
    stack.fmsA.createTask('cedar-park', {
      ...task,
      unitId: 'unitNumber' in task ? stack.fmsA.getUnit('cedar-park', task.unitNumber).id : null,
      dueDate: 'dueInDays' in task ? addCalendarDays(today, task.dueInDays) : null,
    });
  }
  await waitUntil(
    async () => (await stack.query('SELECT id FROM tasks')).length >= FMS_TASKS.length,
  );
}

async function captureFilters(app: AppDriver): Promise<void> {
  await app.pressControl('Unit');
  await app.captureScreen('tasks-filter-unit');
  await app.pressControl('303');
  await app.pressControl('Due date');
  await app.captureScreen('tasks-filter-due');
  await app.pressControl('Overdue');
  await app.captureScreen('tasks-no-matches');
  await app.pressControl('Clear filters');
}

async function captureNotes(app: AppDriver): Promise<void> {
  await app.pressControl('Add note');
  await app.pressControl('Save note');
  await app.captureScreen('notes-editor-blank');
  await app.fillField('Note', 'The hasp is bent too. Ordered both parts.');
  await app.captureScreen('notes-editor');
  await app.pressControl('Save note');
  await app.pressControl('Add note');
  await app.fillField('Note', 'The tenant would like a call before we open the door');
  await app.pressControl('Back');
}

async function captureViewer(app: AppDriver): Promise<void> {
  const { mouse } = app.page;
  await app.setOffline(true);
  await app.pressControl('Choose from library');
  await app.pressControl('Photo 2, pending');
  await app.captureScreen('photos-viewer-pending');
  await app.pressControl('Delete photo');
  await app.captureScreen('photos-delete');
  await app.pressControl('Cancel');

  await mouse.move(20, 400);
  await mouse.down();
  await mouse.move(app.isTablet ? 1000 : 370, 400, { steps: 12 });
  await mouse.up();
  await app.waitForText('Photo 1 of 2');
  await app.captureScreen('photos-viewer-offline');
  await app.setOffline(false);
  await app.page.getByText(/this photo/i).waitFor({ state: 'hidden' });
  await app.captureScreen('photos-viewer');
  await mouse.dblclick(app.isTablet ? 700 : 300, 460, { delay: 40 });
  await app.captureScreen('photos-viewer-zoom');
  await app.pressControl('Close photo');
}

async function captureExistingTasks(app: AppDriver): Promise<void> {
  await app.pressControl(/^Unit 214/);
  await app.scrollToText('No due date');
  await app.captureScreen('tasks-unit-card');
  await app.pressControl('Create task');
  await app.captureScreen('tasks-form-existing');
  await app.pressControl('Back');
  await app.pressControl('Back');
}

export const scenario: Scenario = {
  devices: ['phone', 'tablet'],
  hasSampleWalks: false,
  stackOptions: { pollIntervalSeconds: 2 },
  async run(app) {
    await app.openFacility('staff', 'Cedar Park');
    await app.pressControl('Tasks');
    await app.captureScreen('tasks-empty');
    await loadTasks(app);
    await app.waitForText('Change hallway light');
    await app.captureScreen('tasks-list');
    await captureFilters(app);

    await app.pressControl(/^Replace bent latch/);
    await app.pressControl('Choose from library');
    await app.findControl('Photo 1').waitFor();
    await captureExistingTasks(app);
    await captureViewer(app);
    await app.setOffline(true);
    await app.pressControl('Choose from library');
    await captureNotes(app);
    await app.captureScreen('tasks-detail');

    await app.pressControl('Mark complete');
    await app.fillField('Note (optional)', 'New latch fitted and tested.');
    await app.captureScreen('tasks-mark-complete');
    await app.pressControl('Complete task');
    await app.waitForText('Task completed');
    await app.page.getByText('Task completed').waitFor({ state: 'hidden' });
    await app.captureScreen('tasks-detail-complete');
    if (!app.isTablet) await app.pressControl('Back');
    await app.pressControl('Complete');
    await app.captureScreen('tasks-list-complete-offline');
  },
};
