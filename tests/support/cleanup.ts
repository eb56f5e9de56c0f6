const cleanupTasks: (() => unknown)[] = [];

/** Runs `task` after the test file's last test, in reverse order of registration. */
export function registerCleanup(task: () => unknown): void {
  cleanupTasks.push(task);
}

afterAll(async () => {
  for (const task of cleanupTasks.splice(0).reverse()) await task();
});
