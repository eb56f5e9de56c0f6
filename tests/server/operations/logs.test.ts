import { createBrowserFetch, type Stack, startMailServer } from '@tests/support/stack';
import { registerCleanup } from '@tests/support/cleanup';
import { waitUntil } from '@tests/support/waitUntil';

import { REPEATABLE_CASES } from './operationCases';
import { createRecords, PRIVATE_TEXT, startTwoFacilityStack } from './records';
import { sendOperation } from './sendOperation';

const SMTP_USERNAME = 'user';
const SMTP_PASSWORD = 'smtp-password';

let stack: Stack;
let token: string;
const signInCodes: string[] = [];

async function signInRecordingCodes() {
  const browserFetch = createBrowserFetch();
  const recordingFetch: typeof browserFetch = async (url, options) => {
    const response = await browserFetch(String(url), options);
    const location = new URL(response.headers.get('location')!, String(url));
    signInCodes.push(...location.searchParams.getAll('code'));
    return response;
  };
  return stack.signIn('staff', (url, login) => stack.authorize(url, login, recordingFetch));
}

function findLogLines(text: string) {
  return stack.backend.logs.filter((line) => line.includes(text));
}

describe('the most verbose log, after every operation has succeeded and a write has failed', () => {
  beforeAll(async () => {
    const mail = await startMailServer();
    registerCleanup(() => mail.stop());
    const smtpUrl = mail.smtpUrl.replace('//', `//${SMTP_USERNAME}:${SMTP_PASSWORD}@`);
    stack = await startTwoFacilityStack({
      environment: { RUST_LOG: 'trace', LATCHWALK_SMTP_URL: smtpUrl },
    });
    registerCleanup(() => stack.stop());

    ({ token } = await signInRecordingCodes());
    const author = { apiUrl: stack.apiUrl, token };
    const records = await createRecords(stack, author);
    await waitUntil(() => mail.messages.length);
    const sendEveryOperation = async () => {
      for (const { id, buildInput } of REPEATABLE_CASES)
        await sendOperation(author, id, buildInput(records));
    };
    await stack.query("UPDATE sessions SET claims_due_at = 'epoch'");
    await sendEveryOperation();
    // PostgreSQL's error for a violated constraint quotes the whole row.
    await stack.query('ALTER TABLE notes ADD CONSTRAINT injected_fault CHECK (false) NOT VALID');
    await sendEveryOperation();
    await stack.backend.stop();
  });

  it('names the cause of the failure', () => {
    expect(findLogLines('injected_fault')).not.toEqual([]);
  });

  it('has no session token', () => {
    expect(findLogLines(token)).toEqual([]);
  });

  it("has neither the provider's nor the app's sign-in code", () => {
    expect(signInCodes.map(findLogLines)).toEqual([[], []]);
  });

  it.each([
    'LATCHWALK_SESSION_SECRET',
    'SUMMIT_OIDC_SECRET',
    'SUMMIT_FMS_A_KEY',
    'SUMMIT_FMS_B_PASSWORD',
  ])('has no value of %s', (name) => {
    expect(findLogLines(stack.environment[name])).toEqual([]);
  });

  it('has no SMTP password', () => {
    expect(findLogLines(SMTP_PASSWORD)).toEqual([]);
  });

  it('has no SMTP password in the base64 of AUTH PLAIN', () => {
    const credentials = Buffer.from(`\0${SMTP_USERNAME}\0${SMTP_PASSWORD}`);

    expect(findLogLines(credentials.toString('base64'))).toEqual([]);
  });

  it('has no text of a note, task or follow-up', () => {
    expect(findLogLines(PRIVATE_TEXT)).toEqual([]);
  });
});
