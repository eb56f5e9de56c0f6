import { screen } from '@testing-library/react-native';
import { buildTaskCreate, buildTaskOwner, buildUnitOwner } from '@tests/support/operations';
import { renderStackApp } from '@tests/support/renderStackApp';
import { startSmallStack } from '@tests/support/smallStack';
import type { Stack } from '@tests/support/stack';
import { startStackClient } from '@tests/support/SyncClient';
import { openTask } from '@tests/support/taskSteps';
import { openUnit, pressControl, resumeWalk } from '@tests/support/walkSteps';

const LIMIT_MESSAGE = 'You can add up to 10 photos. Delete one to add another.';

describe('adding an 11th photo', () => {
  let stack: Stack;

  async function storeTenPhotosOnTaskAndUnit() {
    const client = await startStackClient(stack);
    const task = buildTaskCreate();
    await client.enqueue(task);
    const unitOwner = buildUnitOwner(await client.startWalk(), client.unitIds[0]);
    for (let index = 0; index < 10; index += 1) {
      await client.addPhoto(buildTaskOwner(task.payload.taskId));
      await client.addPhoto(unitOwner);
    }
    await client.drainOutbox();
  }

  async function addEleventhPhoto(sourceLabel: string) {
    await screen.findByText('10 of 10');
    await pressControl(sourceLabel);
  }

  beforeAll(async () => {
    stack = await startSmallStack();
    await storeTenPhotosOnTaskAndUnit();
  });

  it.each(['Open camera', 'Choose from library'])(
    'to a task with "%s" shows the limit message',
    async (sourceLabel) => {
      await renderStackApp(stack);
      await openTask();
      await addEleventhPhoto(sourceLabel);
      expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    },
  );

  it('to a task sends nothing', async () => {
    const app = await renderStackApp(stack);
    await openTask();
    await addEleventhPhoto('Choose from library');
    await screen.findByText(LIMIT_MESSAGE);
    await app.waitUntilSynced();
    expect(app.network.getRequests('/outbox/replay')).toEqual([]);
  });

  it('to a unit shows the same message', async () => {
    await renderStackApp(stack);
    await resumeWalk();
    await openUnit('1');
    await addEleventhPhoto('Open camera');
    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });
});
