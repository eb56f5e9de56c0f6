import escapeHtml from 'escape-html';
import express, { type Express } from 'express';

import { renderPage } from '../http/renderPage';
import type { ReceivedMessage } from './receivedMessage';
import { replyCodesByLocalPart } from './smtpServer';

function renderSummary(message: ReceivedMessage): string {
  const size = `${Math.ceil(message.byteCount / 1000)} KB`;
  const time = message.receivedAt.toLocaleTimeString('en-US');
  return escapeHtml(`To ${message.recipients.join(', ')} · ${time} · ${size}`);
}

function renderMessageList(messages: ReceivedMessage[]): string {
  const items = messages.map(
    (message, index) =>
      `<section><a href="/messages/${index}">${escapeHtml(message.subject)}</a>
       <br><small>${renderSummary(message)}</small></section>`,
  );
  const refusals = [...replyCodesByLocalPart].map(
    ([localPart, replyCode]) => `<code>${localPart}@example.com</code> with ${replyCode}`,
  );
  const list = items.length
    ? items.reverse().join('')
    : '<p>No mail yet. Open a report in the app, tap “Email now” and reload this page.</p>';
  return `${list}<p>This server refuses ${refusals.join(' and ')}.</p>`;
}

function renderMessage(message: ReceivedMessage, index: number): string {
  const getUrl = (attachmentIndex: number): string =>
    `/messages/${index}/attachments/${attachmentIndex}`;
  const html = message.attachments.reduce(
    (body, { contentId }, attachmentIndex) =>
      body.replaceAll(`cid:${contentId}`, getUrl(attachmentIndex)),
    message.html,
  );
  const links = message.attachments.map(({ contentId, fileName }, attachmentIndex) =>
    contentId ? '' : ` · <a href="${getUrl(attachmentIndex)}">${escapeHtml(fileName)}</a>`,
  );
  return `<p>${renderSummary(message)}</p>
    <p><a href="/">All mail</a>${links.join('')}</p>
    <iframe title="HTML part" sandbox="allow-same-origin" srcdoc="${escapeHtml(html)}"
      style="width:100%;height:70vh;border:0"></iframe>
    <details><summary>Plain-text part</summary>
      <pre style="white-space:pre-wrap">${escapeHtml(message.text)}</pre></details>`;
}

export function createMailbox(messages: ReceivedMessage[]): Express {
  const app = express();
  app.get('/', (_request, response) => {
    response.send(renderPage('Mailbox', renderMessageList(messages)));
  });
  app.get('/messages/:index', (request, response, next) => {
    const index = Number(request.params.index);
    const message = messages[index];
    if (!message) return next();
    response.send(renderPage(message.subject, renderMessage(message, index)));
  });
  app.get('/messages/:index/attachments/:attachmentIndex', (request, response, next) => {
    const { index, attachmentIndex } = request.params;
    const attachment = messages[Number(index)]?.attachments[Number(attachmentIndex)];
    if (!attachment) return next();
    response.attachment(attachment.fileName).type(attachment.contentType).send(attachment.content);
  });
  return app;
}
