import { simpleParser } from 'mailparser';

export interface ReceivedAttachment {
  fileName: string;
  contentType: string;
  /** Set for an image that the HTML part shows through a `cid:` URL. */
  contentId: string | undefined;
  content: Buffer;
}

export interface ReceivedMessage {
  /** The envelope recipients, which may be fewer than the To header names. */
  recipients: string[];
  subject: string;
  html: string;
  text: string;
  attachments: ReceivedAttachment[];
  byteCount: number;
  receivedAt: Date;
}

export async function parseMessage(raw: Buffer, recipients: string[]): Promise<ReceivedMessage> {
  const parsed = await simpleParser(raw, { keepCidLinks: true });
  return {
    recipients,
    subject: parsed.subject ?? '',
    html: parsed.html || '',
    text: parsed.text ?? '',
    attachments: parsed.attachments.map((attachment) => ({
      fileName: attachment.filename ?? 'attachment',
      contentType: attachment.contentType,
      contentId: attachment.cid,
      content: attachment.content,
    })),
    byteCount: raw.length,
    receivedAt: new Date(),
  };
}
