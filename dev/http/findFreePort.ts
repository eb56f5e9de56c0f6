import { randomInt } from 'node:crypto';

import getPort from 'get-port';

import { LOOPBACK_HOST } from './startHttpServer';

/**
 * Finds a port for a server whose URL is needed before it starts. The port is below the ephemeral
 * range, so the system gives it to no other socket in between.
 */
export function findFreePort(host = LOOPBACK_HOST): Promise<number> {
  return getPort({ host, port: randomInt(12_000, 32_000) });
}
