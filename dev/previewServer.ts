import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import { parse as parseCookies } from 'cookie';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { startHttpServer } from './http/startHttpServer';
import { renderPage } from './http/renderPage';
import { API_PATH, AUTHORIZATION_COOKIE, SIGN_IN_CHANNEL, SIGN_IN_PATH } from './preview/protocol';

export interface PreviewServerOptions {
  port: number;
  backendUrl: string;
  app: { metroUrl: string } | { bundleDirectory: string };
}

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

const SIGN_IN_HTML = `<p>Returning to Latchwalk…</p>
<script>new BroadcastChannel('${SIGN_IN_CHANNEL}').postMessage(location.href);</script>`;

function isApiPath(path: string): boolean {
  return path.startsWith(`${API_PATH}/`);
}

/** Browsers cannot set headers on images or WebSockets, so the preview sends a cookie instead. */
function getCookieAuthorization(request: IncomingMessage): string | undefined {
  if (request.method !== 'GET' || request.headers.authorization !== undefined) return undefined;
  return parseCookies(request.headers.cookie ?? '')[AUTHORIZATION_COOKIE];
}

function forwardAuthorization(
  proxyRequest: { setHeader(name: string, value: string): void },
  request: IncomingMessage,
): void {
  const authorization = getCookieAuthorization(request);
  if (authorization !== undefined) proxyRequest.setHeader('Authorization', authorization);
}

/** Serves the browser preview and the API from one origin, so that the backend needs no CORS. */
export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const { port, backendUrl, app } = options;
  const server = express();

  server.get(SIGN_IN_PATH, (_request, response) => {
    response.send(renderPage('Signing in', SIGN_IN_HTML));
  });
  server.get('/favicon.ico', (_request, response) => {
    response.sendStatus(204);
  });
  server.use(
    createProxyMiddleware({
      target: backendUrl,
      pathFilter: isApiPath,
      pathRewrite: (path) => path.slice(API_PATH.length),
      ws: true,
      on: { proxyReq: forwardAuthorization, proxyReqWs: forwardAuthorization },
    }),
  );
  server.use(
    'metroUrl' in app
      ? createProxyMiddleware({
          target: app.metroUrl,
          pathFilter: (path) => !isApiPath(path),
          ws: true,
        })
      : express.static(app.bundleDirectory, { dotfiles: 'allow' }),
  );

  const httpServer = await startHttpServer(server, { port });
  // Closing a server waits for its upgraded sockets, but does not end them.
  const upgradedSockets = new Set<Duplex>();
  httpServer.server.on('upgrade', (_request, socket) => {
    upgradedSockets.add(socket);
    socket.on('close', () => upgradedSockets.delete(socket));
  });

  return {
    url: httpServer.url,
    stop() {
      upgradedSockets.forEach((socket) => socket.destroy());
      return httpServer.stop();
    },
  };
}
