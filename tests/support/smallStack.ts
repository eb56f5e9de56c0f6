import { registerCleanup, runCleanupTasks } from './cleanup';
import { buildFacility, type Stack, type StackOptions, startStack } from './stack';

type FacilityOptions = Partial<Parameters<typeof buildFacility>[0]>;

/**
 * Starts a stack with one facility, `cedar-park`. It first stops the file's previous stack and
 * devices, because PostgreSQL's connections are limited.
 */
export async function startSmallStack(
  facility: FacilityOptions = {},
  options: StackOptions = {},
): Promise<Stack> {
  await runCleanupTasks();
  const facilities = [
    buildFacility({ code: 'cedar-park', unitCount: 10, groupCount: 2, ...facility }),
  ];
  const stack = await startStack({ facilities, ...options });
  registerCleanup(stack.stop);
  return stack;
}
