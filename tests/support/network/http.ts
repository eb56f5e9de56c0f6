import type { IncomingHttpHeaders, OutgoingHttpHeaders } from 'node:http';

import type { Schemas } from '@/api/types';

export interface HttpRequest {
  method: string;
  /** The path and the query string. */
  url: string;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  rawBody: Buffer;
  /** The parsed body of a JSON request. */
  body: unknown;
  /** Set once the response has been sent. */
  response?: HttpResponse;
}

export class HttpResponse {
  readonly status: number;
  readonly headers: OutgoingHttpHeaders;
  readonly body: Buffer;

  constructor(status: number, headers: OutgoingHttpHeaders = {}, body: Buffer | string = '') {
    this.status = status;
    this.headers = headers;
    this.body = Buffer.from(body);
  }
}

export function buildJsonResponse(value: unknown, status = 200): HttpResponse {
  return new HttpResponse(status, { 'content-type': 'application/json' }, JSON.stringify(value));
}

export function buildHtmlResponse(html: string, status = 200): HttpResponse {
  return new HttpResponse(status, { 'content-type': 'text/html' }, html);
}

export function buildErrorResponse(status: number, code: Schemas['ErrorCode']): HttpResponse {
  const body: Schemas['ErrorBody'] = { error: { code, message: `simulated ${code}` } };
  return buildJsonResponse(body, status);
}
