import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { URL } from 'node:url';

import { registerCleanup } from '../cleanup';
import type { HttpRequest, HttpResponse } from './http';

/** Calls `forward` to pass the request on. Returning null drops the connection. */
export type Interceptor = (
  request: HttpRequest,
  forward: () => Promise<HttpResponse | null>,
) => HttpResponse | null | Promise<HttpResponse | null>;

/** An exact path, or a pattern for it. */
type PathMatcher = string | RegExp;

/** The network between one device and an API, with a request log and injectable faults. */
export interface Gateway {
  url: string;
  /** In order of arrival. Requests made while offline are not listed. */
  requests: HttpRequest[];
  getRequests(path: PathMatcher): HttpRequest[];
  /** Going offline also cuts the requests in progress and the WebSocket. */
  setOffline(isOffline: boolean): void;
  /** Returns a function that removes the interceptor. */
  interceptRequests(path: PathMatcher, interceptor: Interceptor): () => void;
  /** Keeps matching requests waiting until the returned function is called. */
  holdRequests(path: PathMatcher): () => void;
  /** Stops the open WebSockets from delivering frames, without closing them. */
  stallWebSockets(): void;
  countWebSockets(): number;
}

export interface Upstream {
  handleRequest(request: HttpRequest): Promise<HttpResponse>;
  handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

function matchesPath(matcher: PathMatcher, { path }: HttpRequest): boolean {
  return typeof matcher === 'string' ? matcher === path : matcher.test(path);
}

async function readRequest(incoming: IncomingMessage): Promise<HttpRequest> {
  const { method = 'GET', url = '/', headers } = incoming;
  const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
  const rawBody = await buffer(incoming);
  const isJson = rawBody.length > 0 && headers['content-type']?.includes('json');
  const body = isJson ? JSON.parse(rawBody.toString()) : undefined;
  const query = Object.fromEntries(searchParams);
  return { method, url, path: pathname, query, headers, rawBody, body };
}

function trackSocket(sockets: Set<Duplex>, socket: Duplex): void {
  sockets.add(socket);
  socket.on('close', () => sockets.delete(socket));
  socket.on('error', () => socket.destroy());
}

export async function startGateway(upstream: Upstream): Promise<Gateway> {
  const requests: HttpRequest[] = [];
  const rules = new Set<{ path: PathMatcher; interceptor: Interceptor }>();
  const sockets = new Set<Duplex>();
  const webSockets = new Set<Duplex>();
  let isOffline = false;

  async function dispatchRequest(
    request: HttpRequest,
    [first, ...rest]: Interceptor[],
  ): Promise<HttpResponse | null> {
    return first
      ? first(request, () => dispatchRequest(request, rest))
      : upstream.handleRequest(request);
  }

  async function serveRequest(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const request = await readRequest(incoming).catch(() => null);
    if (!request) return;
    requests.push(request);
    const matchingRules = [...rules].filter((rule) => matchesPath(rule.path, request));
    const response = await dispatchRequest(
      request,
      matchingRules.map((rule) => rule.interceptor),
    );
    if (!response) return void outgoing.destroy();
    request.response = response;
    outgoing.writeHead(response.status, response.headers).end(response.body);
  }

  function setOffline(value: boolean): void {
    isOffline = value;
    if (isOffline) sockets.forEach((socket) => socket.destroy());
  }

  function interceptRequests(path: PathMatcher, interceptor: Interceptor): () => void {
    const rule = { path, interceptor };
    rules.add(rule);
    return () => void rules.delete(rule);
  }

  // An idle timeout could close a connection just as a busy test process reuses it.
  const server = createServer({ keepAliveTimeout: 0 }, serveRequest);
  server.on('connection', (socket) =>
    isOffline ? socket.destroy() : trackSocket(sockets, socket),
  );
  server.on('upgrade', (request, socket, head) => {
    trackSocket(webSockets, socket);
    upstream.handleUpgrade(request, socket, head);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  registerCleanup(() => {
    setOffline(true);
    server.close();
  });

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    getRequests: (path) => requests.filter((request) => matchesPath(path, request)),
    setOffline,
    interceptRequests,
    holdRequests(path) {
      let release = () => {};
      const released = new Promise<void>((resolve) => (release = resolve));
      const removeInterceptor = interceptRequests(path, (_, forward) => released.then(forward));
      return () => {
        removeInterceptor();
        release();
      };
    },
    stallWebSockets: () => webSockets.forEach((socket) => socket.cork()),
    countWebSockets: () => webSockets.size,
  };
}
