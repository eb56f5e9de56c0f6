import { randomUUID } from 'node:crypto';

import type { Express } from 'express';

import { startHttpServer } from '../http/startHttpServer';
import { FaultInjector } from './faultInjector';
import { FmsStore } from './fmsStore';
import type { FacilitySeed } from './types';

export interface FmsSimulator extends FmsStore {
  url: string;
  /** The API key of fmsA or the password of fmsB. */
  secret: string;
  faults: FaultInjector;
  setFault: FaultInjector['setFault'];
  stop: () => Promise<void>;
}

type ServerFactory = (store: FmsStore, faults: FaultInjector, secret: string) => Express;

export async function startSimulator(
  createServer: ServerFactory,
  facilities: readonly FacilitySeed[],
): Promise<FmsSimulator> {
  const store = new FmsStore(facilities);
  const faults = new FaultInjector();
  const secret = randomUUID();
  const { url, stop } = await startHttpServer(createServer(store, faults, secret));
  return Object.assign(store, {
    url,
    secret,
    faults,
    setFault: faults.setFault.bind(faults),
    stop,
  });
}
