import { startHttpServer } from '../http/startHttpServer';
import { createMailbox } from './mailbox';
import { type SmtpServer, type SmtpServerOptions, startSmtpServer } from './smtpServer';

export interface MailServerOptions extends SmtpServerOptions {
  mailboxPort?: number;
}

export interface MailServer extends SmtpServer {
  mailboxUrl: string;
}

/** Starts an SMTP server that keeps its mail in memory, and a page to read it, both on loopback. */
export async function startMailServer(options: MailServerOptions = {}): Promise<MailServer> {
  const smtp = await startSmtpServer(options);
  const mailbox = await startHttpServer(createMailbox(smtp.messages), {
    port: options.mailboxPort,
  });
  return {
    ...smtp,
    mailboxUrl: mailbox.url,
    async stop() {
      await Promise.all([smtp.stop(), mailbox.stop()]);
    },
  };
}
