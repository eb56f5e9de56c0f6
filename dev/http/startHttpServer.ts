import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface HttpServer {
  url: string;
  port: number;
  server: Server;
  stop: () => Promise<void>;
}

/** Serves `handler`, by default on a free loopback port. */
export async function startHttpServer(
  handler: RequestListener,
  { host = LOOPBACK_HOST, port = 0 }: { host?: string; port?: number } = {},
): Promise<HttpServer> {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `http://${host}:${address.port}`,
    port: address.port,
    server,
    stop: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
