import type { Response } from 'express';

/**
 * `down` and `rateLimited` refuse a request. The others process it and then alter the response:
 * `slow` withholds it until the fault is cleared or 30 seconds pass, `lostResponse` closes the
 * connection, and `emptyList` and `partialList` affect only the list of units.
 */
export const FAULTS = [
  'slow',
  'down',
  'rateLimited',
  'lostResponse',
  'emptyBody',
  'malformedBody',
  'emptyList',
  'partialList',
] as const;

export type Fault = (typeof FAULTS)[number];

export type Operation =
  | 'listFacilities'
  | 'listUnits'
  | 'submitAction'
  | 'findAction'
  | 'listTasks'
  | 'createTask'
  | 'completeTask';

/** Selects requests; an absent field matches all of them. */
export interface RequestScope {
  facilityCode?: string;
  operation?: Operation;
}

const SLOW_RESPONSE_DELAY_MS = 30_000;

export class FaultInjector {
  activeFault: Fault | null = null;
  /** The number of requests that the active fault has affected. */
  affectedRequestCount = 0;
  private scope: RequestScope = {};
  private readonly delayedSends = new Set<() => void>();

  /** Replaces the active fault and sends the responses that `slow` has delayed. */
  setFault(fault: Fault | null, scope: RequestScope = {}): void {
    this.activeFault = fault;
    this.scope = scope;
    this.affectedRequestCount = 0;
    this.delayedSends.forEach((send) => send());
  }

  /** Returns the fault that applies to `request`, and counts the request if there is one. */
  matchRequest(request: RequestScope): Fault | null {
    const { facilityCode = request.facilityCode, operation = request.operation } = this.scope;
    const isInScope = facilityCode === request.facilityCode && operation === request.operation;
    if (!isInScope || this.activeFault === null) return null;
    this.affectedRequestCount += 1;
    return this.activeFault;
  }

  sendBody(response: Response, body: string, fault: Fault | null): void {
    if (fault === 'slow') this.delayBody(response, body);
    else if (fault === 'lostResponse') response.destroy();
    else if (fault === 'emptyBody') response.send('');
    else if (fault === 'malformedBody') response.send(body.slice(0, body.length / 2));
    else response.send(body);
  }

  private delayBody(response: Response, body: string): void {
    const cancelDelay = (): void => {
      clearTimeout(timer);
      this.delayedSends.delete(sendNow);
    };
    const sendNow = (): void => {
      cancelDelay();
      response.send(body);
    };
    const timer = setTimeout(sendNow, SLOW_RESPONSE_DELAY_MS);
    this.delayedSends.add(sendNow);
    response.on('close', cancelDelay);
  }
}
