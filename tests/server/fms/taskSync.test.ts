import { buildTaskComplete, buildTaskCreate } from '@tests/support/operations';
import { waitUntil } from '@tests/support/waitUntil';

import type { Schemas } from '@/api/types';

import { FACILITY_CODE, type FmsHarness, startFmsHarness } from './fmsHarness';

let harness: FmsHarness;

const listFmsTasks = () => harness.fms.getFacility(FACILITY_CODE).tasks;

function waitForTask(isExpected: (task: Schemas['Task']) => unknown) {
  return waitUntil(async () => (await harness.getChanges()).tasks.find(isExpected));
}

beforeEach(async () => {
  harness = await startFmsHarness('fmsA');
});
afterEach(() => harness.stack.stop());

it('sends a new task to the FMS with its content', async () => {
  const content = {
    title: 'Oil the door',
    description: 'It sticks',
    priority: 'high',
    dueDate: '2099-01-01',
  } as const;
  const unit = await harness.findUnit('104');

  await harness.replayOperations(buildTaskCreate({ ...content, unitId: unit?.id }));

  const { fmsTaskId } = await waitForTask((task) => task.fmsTaskId);
  expect(listFmsTasks()).toMatchObject([
    { ...content, id: fmsTaskId, unitId: harness.fms.getUnit(FACILITY_CODE, '104').id },
  ]);
});

it.each(['down', 'lostResponse'] as const)(
  'delivers one completed task after the fault %s',
  async (fault) => {
    const creation = buildTaskCreate();
    harness.fms.setFault(fault, { operation: 'createTask' });
    await harness.replayOperations(creation, buildTaskComplete(creation.payload.taskId));
    await waitUntil(() => harness.fms.faults.affectedRequestCount);

    harness.fms.setFault(null);

    await waitUntil(() => listFmsTasks().some((task) => task.completedAt));
    expect(listFmsTasks()).toHaveLength(1);
  },
);

it('imports a task that was created in the FMS, with its unit', async () => {
  const unitId = harness.fms.getUnit(FACILITY_CODE, '104').id;

  const fmsTask = harness.fms.createTask(FACILITY_CODE, { title: 'Cut the lock', unitId });

  expect(await waitForTask((task) => task.fmsTaskId === fmsTask.id)).toMatchObject({
    title: 'Cut the lock',
    unitId: (await harness.findUnit('104'))?.id,
    createdBy: null,
  });
});

it('imports an edit that was made in the FMS', async () => {
  await harness.replayOperations(buildTaskCreate());
  const { id, fmsTaskId } = await waitForTask((task) => task.fmsTaskId);

  harness.fms.updateTask(FACILITY_CODE, fmsTaskId!, { priority: 'high' });

  expect(await waitForTask((task) => task.priority === 'high')).toMatchObject({ id });
});

it("imports a completion with the FMS's time", async () => {
  await harness.replayOperations(buildTaskCreate());
  const { fmsTaskId } = await waitForTask((task) => task.fmsTaskId);

  const fmsTask = harness.fms.completeTask(FACILITY_CODE, fmsTaskId!);

  const { completedAt } = await waitForTask((task) => task.state === 'complete');
  expect(Date.parse(completedAt!)).toBe(Date.parse(fmsTask.completedAt!));
});
