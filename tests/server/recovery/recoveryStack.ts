import { registerCleanup } from '@tests/support/cleanup';
import { buildFacility, type StackOptions, startStack } from '@tests/support/stack';

export const UNIT_COUNT = 40;

/** Unlike `startSmallStack`, this leaves a database server or volume started before it running. */
export async function startRecoveryStack(options?: StackOptions) {
  const facilities = [buildFacility({ code: 'cedar-park', unitCount: UNIT_COUNT })];
  const stack = await startStack({ facilities, ...options });
  registerCleanup(stack.stop);
  return stack;
}
