import * as fc from 'fast-check';

import type { Schemas } from '@/api/types';
import { startSmallStack } from '@tests/support/smallStack';
import type { Stack } from '@tests/support/stack';

import { DEVICE_LOGINS, history, UNIT_COUNT } from './history';
import { type Outcome, runHistory } from './runHistory';
import * as violations from './violations';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 20);
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 1);

jest.setTimeout(HISTORY_COUNT * 30_000);

let stack: Stack;
const grants: Schemas['SessionGrant'][] = [];

beforeAll(async () => {
  // fmsB does not sync tasks, so only the devices write.
  stack = await startSmallStack({ unitCount: UNIT_COUNT, fmsType: 'fmsB' });
  for (const login of DEVICE_LOGINS) grants.push(await stack.signIn(login));
});

/** Every property uses the same seed, so each history runs once and is checked against all. */
const outcomes = new Map<string, Outcome>();

function assertNoViolations(findViolations: (outcome: Outcome) => unknown[]) {
  const property = fc.asyncProperty(history, async (steps) => {
    const key = JSON.stringify(steps);
    const outcome = outcomes.get(key) ?? (await runHistory(stack, grants, steps));
    outcomes.set(key, outcome);
    expect(findViolations(outcome)).toEqual([]);
  });
  return fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT, unbiased: true });
}

it('loses no entry', () => assertNoViolations(violations.findLostOperations));

it('duplicates no entry', () => assertNoViolations(violations.findDuplicateEvents));

it("applies a device's edits to one record in order", () =>
  assertNoViolations(violations.findReorderedEdits));

it('merges no separate walks', () => assertNoViolations(violations.findMergedWalks));

it('empties every outbox through the actions on offer', () =>
  assertNoViolations(({ devices }) => devices.flatMap((device) => device.outbox)));

it("converges on the server's state", () => assertNoViolations(violations.findDivergentRows));
