const cleanupTasks: (() => unknown)[] = [];

/** Runs `task` after the test file's last test, in reverse order of registration. */
export function registerCleanup(task: () => unknown): void {
  cleanupTasks.push(task);
}

export async function runCleanupTasks(startIndex = 0): Promise<void> {
  for (const task of cleanupTasks.splice(startIndex).reverse()) await task();
}

/** Cleans up what `body` starts as soon as it has ended. */
export function runWithCleanup<Result>(body: () => Promise<Result>): Promise<Result> {
  const startIndex = cleanupTasks.length;
  return body().finally(() => runCleanupTasks(startIndex));
}

afterAll(() => runCleanupTasks());
