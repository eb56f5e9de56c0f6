import type { Stack } from '@tests/support/stack';
import { findFacility } from '@tests/support/stackFacility';

import { REPEATABLE_CASES } from './operationCases';
import {
  createRecords,
  FOLLOW_UP_TEXT,
  RECIPIENT,
  startTwoFacilityStack,
  TASK_TEXT,
} from './records';
import { callOperation, sendOperation } from './sendOperation';

const DELINQUENCY_DATA = [
  /"delinquent"/,
  /daysPastDue|days? (late|past due)/i,
  /paidStillOverlocked|Paid, still/,
  /followUp\.|"followUps"|"call"/,
  /Balance was paid/,
  FOLLOW_UP_TEXT,
];
const OTHER_RESTRICTED_DATA = [
  TASK_TEXT,
  /"taskId"/,
  /task\.created/,
  /overlock\.rejected/,
  RECIPIENT,
];

let stack: Stack;
const responsesByLogin = new Map<string, string>();

/** Returns a caller with a cursor from before the records exist, as a device in use has. */
async function signInAndPull(login: string) {
  const caller = { apiUrl: stack.apiUrl, token: (await stack.signIn(login)).token };
  const path = { facilityId: (await findFacility(stack, 'cedar-park')).id };
  const { cursor } = await callOperation(caller, 'listChanges', { path });
  return {
    login,
    caller,
    pullChanges: () => callOperation(caller, 'listChanges', { path, query: { cursor } }),
  };
}

beforeAll(async () => {
  stack = await startTwoFacilityStack();
  stack.identity.setClaims('all-but-delinquency', {
    permissions: ['overlock', 'tasks', 'reports'],
  });
  const readers = await Promise.all(['staff', 'limited', 'all-but-delinquency'].map(signInAndPull));
  const records = await createRecords(stack, readers[0].caller);

  for (const { login, caller, pullChanges } of readers) {
    const bodies = [await pullChanges()];
    for (const { id, buildInput } of REPEATABLE_CASES) {
      bodies.push((await sendOperation(caller, id, buildInput(records))).body);
    }
    responsesByLogin.set(login, JSON.stringify(bodies));
  }
});
afterAll(() => stack.stop());

it.each([...DELINQUENCY_DATA, ...OTHER_RESTRICTED_DATA])('sends %s to the staff login', (data) => {
  expect(responsesByLogin.get('staff')).toMatch(data);
});

it.each([...DELINQUENCY_DATA, ...OTHER_RESTRICTED_DATA])(
  'never sends %s to the limited login',
  (data) => {
    expect(responsesByLogin.get('limited')).not.toMatch(data);
  },
);

it.each([...DELINQUENCY_DATA, /"fmsMessage":"/])(
  'never sends %s to a user with every other permission',
  (data) => {
    expect(responsesByLogin.get('all-but-delinquency')).not.toMatch(data);
  },
);
