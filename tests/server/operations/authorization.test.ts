import {
  addSecondOrganization,
  FIRST_ORGANIZATION_EMAIL,
  SECOND_ORGANIZATION_EMAIL,
} from '@tests/support/secondOrganization';
import type { Stack } from '@tests/support/stack';
import { submitWorkEmail } from '@tests/support/workEmailPage';

import { type LoginClaims, TEST_LOGINS } from '../../../dev/identity/logins';
import { type OperationId, OPERATIONS } from './openapi';
import { CASES, OPERATION_CASES } from './operationCases';
import { createRecords, type Records, startTwoFacilityStack } from './records';
import { type Caller, listErrorCodes, sendOperation } from './sendOperation';

const STAFF_CLAIMS = TEST_LOGINS.staff.claims;
const UNSIGNED_HEADER = Buffer.from('{"alg":"none"}').toString('base64url');
const protectedCases = CASES.filter(({ access }) => access !== 'public');
// Replay answers 200 and rejects each item, so it has tests of its own.
const facilityCases = CASES.filter(
  ({ id, access }) => access === 'facility' && id !== 'replayOutbox',
);

let stack: Stack;
let records: Records;

/** Signs the author of the records in, with `claims` in place of the usual ones. */
async function signIn(claims: Partial<LoginClaims> = {}, email = FIRST_ORGANIZATION_EMAIL) {
  stack.identity.setClaims('staff', { ...STAFF_CLAIMS, ...claims });
  const { token } = await stack.signIn('staff', async (pageUrl, login) =>
    stack.authorize(await submitWorkEmail(pageUrl, email), login),
  );
  return { apiUrl: stack.apiUrl, token };
}

function signInWithout(permission?: string) {
  return signIn({ permissions: STAFF_CLAIMS.permissions.filter((name) => name !== permission) });
}

function sendCase(caller: Caller, operationId: OperationId) {
  return sendOperation(caller, operationId, OPERATION_CASES[operationId].buildInput(records));
}

beforeAll(async () => {
  stack = await startTwoFacilityStack({ editConfig: addSecondOrganization });
  records = await createRecords(stack, await signIn());
});
afterAll(() => stack.stop());

it('has a case for every operation in openapi.json', () => {
  expect(Object.keys(OPERATION_CASES).sort()).toEqual(OPERATIONS.map(({ id }) => id).sort());
});

it('agrees with openapi.json on which operations are public', () => {
  expect(CASES.filter(({ access, isPublic }) => isPublic !== (access === 'public'))).toEqual([]);
});

describe.each(protectedCases)('$id, for an assigned user with every permission', ({ id }) => {
  let response: Awaited<ReturnType<typeof sendCase>>;

  beforeAll(async () => {
    response = await sendCase(await signIn(), id);
  });

  it('succeeds', () => {
    expect(listErrorCodes(response.body)).toEqual([]);
    expect(response.status).toBeLessThan(300);
  });

  it('forbids caching', () => {
    expect(response.headers['cache-control']).toBe('no-store');
  });
});

describe.each<[string, (token: string) => string | Promise<string>]>([
  ['no token', () => ''],
  ['a token with a wrong signature', (token) => token.replace(/[^.]+$/, 'A'.repeat(43))],
  ['an unsigned token', (token) => `${UNSIGNED_HEADER}.${token.split('.')[1]}.`],
  [
    'an expired session',
    async (token) => {
      await stack.query("UPDATE sessions SET expires_at = 'epoch'");
      return token;
    },
  ],
  [
    'a revoked session',
    async (token) => {
      await sendCase({ apiUrl: stack.apiUrl, token }, 'signOut');
      return token;
    },
  ],
])('a caller with %s', (_name, invalidateToken) => {
  let caller: Caller;

  beforeAll(async () => {
    const { apiUrl, token } = await signIn();
    caller = { apiUrl, token: await invalidateToken(token) };
  });

  it.each(protectedCases)('gets 401 from $id', async ({ id }) => {
    const { status, body } = await sendCase(caller, id);

    expect([status, listErrorCodes(body)]).toEqual([401, ['unauthenticated']]);
  });
});

describe.each([
  [
    'a user of another organization with the same facility codes',
    () => signIn({}, SECOND_ORGANIZATION_EMAIL),
  ],
  ['the author after the facility is unassigned', () => signIn({ facilities: ['harbor-road'] })],
])('%s', (_name, signInCaller) => {
  let caller: Caller;

  beforeAll(async () => {
    caller = await signInCaller();
  });

  it.each(facilityCases)('gets 404 from $id', async ({ id }) => {
    expect((await sendCase(caller, id)).status).toBe(404);
  });

  it('has every kind of outbox item rejected', async () => {
    const { body } = await sendCase(caller, 'replayOutbox');

    expect(listErrorCodes(body)).toEqual(Array(9).fill('facility_not_assigned'));
  });

  it.each(['getMe', 'listFacilities'] as const)('does not see the facility in %s', async (id) => {
    const { body } = await sendCase(caller, id);

    expect(JSON.stringify(body)).not.toContain(records.facilityId);
  });
});

describe('an assigned user who lacks one permission', () => {
  it.each(CASES.filter(({ permission }) => permission))(
    'gets 403 from $id without $permission',
    async ({ id, permission }) => {
      const { status, body } = await sendCase(await signInWithout(permission), id);

      expect([status, listErrorCodes(body)]).toEqual([403, ['permission_denied']]);
    },
  );

  it.each([
    ['tasks', 2],
    ['reports', 1],
  ])('has the outbox items that need %s rejected', async (permission, expectedCount) => {
    const { body } = await sendCase(await signInWithout(permission), 'replayOutbox');

    expect(listErrorCodes(body)).toEqual(Array(expectedCount).fill('permission_denied'));
  });
});
