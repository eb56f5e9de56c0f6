import { loadSampleWalks, startStack, type Stack } from '@tests/support/stack';

import { SAMPLE_WALKS } from '../../dev/samples/sampleWalks';

let stack: Stack;

beforeAll(async () => {
  stack = await startStack();
});

afterAll(() => stack.stop());

it('loads each sample walk once when development starts twice', async () => {
  await loadSampleWalks(stack);

  await loadSampleWalks(stack);

  expect(await stack.query("SELECT FROM walks WHERE state = 'completed'")).toHaveLength(
    SAMPLE_WALKS.length,
  );
});
