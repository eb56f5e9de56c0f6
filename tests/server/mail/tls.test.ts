import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerCleanup } from '@tests/support/cleanup';
import { startMailServer, startStack } from '@tests/support/stack';

import { queueReport, waitForSend } from './reportSends';

const OPENSSL_ARGUMENTS = `req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=mail
  -addext subjectAltName=IP:127.0.0.1 -addext basicConstraints=CA:FALSE`;

function createCertificate() {
  const directory = mkdtempSync(path.join(tmpdir(), 'latchwalk-tls-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  execFileSync('openssl', OPENSSL_ARGUMENTS.split(/\s+/), { cwd: directory, stdio: 'pipe' });
  const certificatePath = path.join(directory, 'cert.pem');
  const key = readFileSync(path.join(directory, 'key.pem'), 'utf8');
  return { certificatePath, tls: { key, cert: readFileSync(certificatePath, 'utf8') } };
}

/** Makes one attempt with a password and `?tls=required`, and returns the SMTP server. */
async function attemptDelivery(tls?: { key: string; cert: string }, environment = {}) {
  const mail = await startMailServer({ tls });
  registerCleanup(mail.stop);
  const smtpUrl = `${mail.smtpUrl.replace('//', '//reports:password@')}?tls=required`;
  const stack = await startStack({ environment: { ...environment, LATCHWALK_SMTP_URL: smtpUrl } });
  registerCleanup(stack.stop);
  await queueReport(stack);
  await waitForSend(stack, 'attempts > 0');
  return mail;
}

describe('a server with a trusted certificate', () => {
  let mail: Awaited<ReturnType<typeof attemptDelivery>>;

  beforeAll(async () => {
    const { tls, certificatePath } = createCertificate();
    mail = await attemptDelivery(tls, { SSL_CERT_FILE: certificatePath });
  });

  it('receives the credentials over STARTTLS', () => {
    expect(mail.logins).toEqual([{ username: 'reports', isEncrypted: true }]);
  });

  it('receives the report', () => {
    expect(mail.messages).toMatchObject([{ recipients: ['owner@example.com'] }]);
  });
});

it('sends neither password nor mail to a server without STARTTLS', async () => {
  expect(await attemptDelivery()).toMatchObject({ logins: [], attemptedRecipients: [] });
});

it('sends neither password nor mail to a server with an untrusted certificate', async () => {
  const mail = await attemptDelivery(createCertificate().tls);

  expect(mail).toMatchObject({ logins: [], attemptedRecipients: [] });
});
