import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../http/startHttpServer';
import { parseMessage, type ReceivedMessage } from './receivedMessage';

/** Recipients with these local parts are always refused: 4xx is temporary, 5xx permanent. */
export const replyCodesByLocalPart: ReadonlyMap<string, number> = new Map([
  ['bounce', 550],
  ['defer', 451],
]);

export interface SmtpServerOptions {
  smtpPort?: number;
  /** PEM key and certificate. Without them the server does not offer STARTTLS. */
  tls?: { key: string; cert: string };
}

export interface SmtpServer {
  smtpUrl: string;
  messages: ReceivedMessage[];
  /** Every AUTH command received; any credentials are accepted. */
  logins: { username: string | undefined; isEncrypted: boolean }[];
  /** The address of every RCPT command received, refused and stalled ones included. */
  attemptedRecipients: string[];
  /** A RCPT command received while stalled is never answered. */
  setStalled: (isStalled: boolean) => void;
  stop: () => Promise<void>;
}

function buildRefusal(responseCode: number): Error {
  const message = responseCode >= 500 ? 'No such mailbox' : 'Mailbox busy, try again later';
  return Object.assign(new Error(message), { responseCode });
}

export async function startSmtpServer(options: SmtpServerOptions): Promise<SmtpServer> {
  const messages: ReceivedMessage[] = [];
  const logins: SmtpServer['logins'] = [];
  const attemptedRecipients: string[] = [];
  let isStalled = false;

  const server = new SMTPServer({
    ...options.tls,
    disabledCommands: options.tls ? [] : ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username }, session, callback) {
      logins.push({ username, isEncrypted: session.secure });
      callback(null, { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      attemptedRecipients.push(address);
      if (isStalled) return;
      const [localPart = ''] = address.split('@');
      const replyCode = replyCodesByLocalPart.get(localPart);
      callback(replyCode ? buildRefusal(replyCode) : undefined);
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((raw) => parseMessage(raw, recipients))
        .then((message) => {
          messages.push(message);
          callback();
        }, callback);
    },
  });
  // A killed backend resets its connection, which smtp-server reports as an error of the server.
  server.on('error', (error) => console.warn(`SMTP server: ${error.message}`));
  const listener = server.listen(options.smtpPort ?? 0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    messages,
    logins,
    attemptedRecipients,
    setStalled(value) {
      isStalled = value;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
