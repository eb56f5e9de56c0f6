import { createRetryLoop, getRetryDelay } from '../retryLoop';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs once more for any number of calls during a run', async () => {
  const task = jest.fn(async () => {});
  const loop = createRetryLoop(task);
  await Promise.all([loop.run(), loop.run(), loop.run()]);
  expect(task).toHaveBeenCalledTimes(2);
});

it('still retries within 30 seconds after an hour of failures', async () => {
  const task = jest.fn().mockRejectedValue(new Error('simulated failure'));
  await createRetryLoop(task).run();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  task.mockClear();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(task).toHaveBeenCalled();
});

it('does not retry after it is stopped', async () => {
  const task = jest.fn().mockRejectedValue(new Error('simulated failure'));
  const loop = createRetryLoop(task);
  await Promise.all([loop.run(), loop.stop()]);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(task).toHaveBeenCalledTimes(1);
});

it('varies the delay for the same failure count', () => {
  expect(new Set([3, 3, 3, 3].map(getRetryDelay)).size).toBeGreaterThan(1);
});
