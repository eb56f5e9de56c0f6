import { once } from 'node:events';
import { type IncomingMessage, request as sendRequest } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { URL } from 'node:url';

import { type Gateway, startGateway } from './gateway';
import { buildHtmlResponse, type HttpRequest, HttpResponse } from './http';

/** Starts a gateway to the real backend. Like a reverse proxy, it answers 502 while that is down. */
export function startProxy(apiUrl: string): Promise<Gateway> {
  const { hostname, port } = new URL(apiUrl);

  async function forwardRequest({ method, url, headers, rawBody }: HttpRequest) {
    const outgoing = sendRequest({ hostname, port, method, path: url, headers }).end(rawBody);
    // The backend may answer, then reset a connection whose body it did not read.
    outgoing.on('error', () => outgoing.destroy());
    const [incoming] = (await once(outgoing, 'response')) as [IncomingMessage];
    return new HttpResponse(incoming.statusCode ?? 502, incoming.headers, await buffer(incoming));
  }

  return startGateway({
    handleRequest: (request) =>
      forwardRequest(request).catch(() => buildHtmlResponse('Bad Gateway', 502)),
    handleUpgrade({ url, headers }, socket) {
      const backendSocket = connect(Number(port), hostname);
      const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
      backendSocket.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
      pipeline(socket, backendSocket, socket, () => {
        socket.destroy();
        backendSocket.destroy();
      });
    },
  });
}
