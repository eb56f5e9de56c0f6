import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { stringify as encodeQuery } from 'node:querystring';
import { text } from 'node:stream/consumers';

import { getOperation, type OperationId } from './openapi';

type Fields = Record<string, unknown>;

/** Untyped, unlike the app's client, so that a test can send what the API forbids. */
export interface OperationInput {
  path?: Fields;
  query?: Fields;
  /** A `Buffer` is sent as it is. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Caller {
  apiUrl: string;
  token?: string;
}

const BOUNDARY = 'multipart-boundary';

/** Converts through UTF-8, which replaces a lone surrogate that no URL can carry. */
function convertToText(value: unknown) {
  return Buffer.from(String(value)).toString();
}

function encodeFields(fields: Fields = {}) {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return encodeQuery(
    Object.fromEntries(entries.map(([name, value]) => [name, convertToText(value)])),
  );
}

function encodeMultipart(fields: Fields) {
  const parts = Object.entries(fields).flatMap(([name, value]) => [
    Buffer.from(`--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n`),
    Buffer.isBuffer(value) ? value : Buffer.from(String(value)),
    Buffer.from('\r\n'),
  ]);
  return Buffer.concat([...parts, Buffer.from(`--${BOUNDARY}--\r\n`)]);
}

function encodeBody(requestType: string | undefined, body: unknown) {
  if (body === undefined || Buffer.isBuffer(body)) return body;
  if (requestType === 'application/json') return JSON.stringify(body);
  const fields: Fields = Object(body);
  return requestType === 'multipart/form-data' ? encodeMultipart(fields) : encodeFields(fields);
}

export async function sendOperation(
  { apiUrl, token }: Caller,
  operationId: OperationId,
  input: OperationInput = {},
) {
  const { method, pathTemplate, requestType } = getOperation(operationId);
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(convertToText(input.path?.[name])),
  );
  const outgoing = request(apiUrl, {
    method,
    path: `${path}?${encodeFields(input.query)}`,
    // The server may close a connection on which it refused a request without reading the body.
    agent: false,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(requestType && { 'Content-Type': `${requestType}; boundary=${BOUNDARY}` }),
      ...input.headers,
    },
  });
  outgoing.on('upgrade', (_response, socket) => socket.destroy());
  outgoing.end(encodeBody(requestType, input.body));

  const events = [once(outgoing, 'response'), once(outgoing, 'upgrade')];
  const response: IncomingMessage = (await Promise.race(events))[0];
  const status = response.statusCode!;
  const bodyText = status === 101 ? '' : await text(response);
  const contentType = response.headers['content-type']?.split(';')[0];
  const body = contentType === 'application/json' ? JSON.parse(bodyText) : bodyText;
  return { status, contentType, headers: response.headers, body };
}

/** For set-up: returns the body, and throws on an error status or a rejected outbox item. */
export async function callOperation(...parameters: Parameters<typeof sendOperation>) {
  const response = await sendOperation(...parameters);
  if (response.status >= 400 || listErrorCodes(response.body).length > 0) {
    throw new Error(
      `${parameters[1]} answered ${response.status}: ${JSON.stringify(response.body)}`,
    );
  }
  return response.body;
}

interface Outcome {
  error?: { code: string } | null;
}

/** Returns the code of an error body, or of each rejected item of a replay. */
export function listErrorCodes(body: Outcome & { results?: Outcome[] }) {
  return (body.results ?? [body]).flatMap(({ error }) => error?.code ?? []);
}
