import express, { type Express, type Response } from 'express';

import type { Fault, FaultInjector, Operation } from './faultInjector';
import { buildError, fmsAHandlers, type FmsARequest, type JsonResponse } from './fmsAHandlers';
import { RecordNotFoundError, type FmsStore } from './fmsStore';

const RETRY_AFTER_SECONDS = 2;

/** Serves the fmsA contract of docs/fms.md. */
export function createFmsAServer(store: FmsStore, faults: FaultInjector, apiKey: string): Express {
  function runOperation(
    operation: Operation,
    request: FmsARequest,
    fault: Fault | null,
  ): JsonResponse {
    if (fault === 'down') return buildError(503, 'unavailable');
    if (fault === 'rateLimited') return buildError(429, 'rate_limited');
    if (request.get('X-Api-Key') !== apiKey) return buildError(401, 'invalid_api_key');
    try {
      return fmsAHandlers[operation](store, request, fault);
    } catch (error) {
      if (!(error instanceof RecordNotFoundError)) throw error;
      return buildError(404, `${error.recordType}_not_found`);
    }
  }

  function createRoute(operation: Operation): (request: FmsARequest, response: Response) => void {
    return (request, response) => {
      const fault = faults.matchRequest({ operation, facilityCode: request.params.code });
      const { status, body } = runOperation(operation, request, fault);
      if (status === 429) response.set('Retry-After', String(RETRY_AFTER_SECONDS));
      faults.sendBody(response.status(status).type('json'), JSON.stringify(body), fault);
    };
  }

  return express()
    .use(express.json())
    .get('/v1/facilities', createRoute('listFacilities'))
    .get('/v1/facilities/:code/units', createRoute('listUnits'))
    .post('/v1/facilities/:code/actions', createRoute('submitAction'))
    .get('/v1/facilities/:code/actions/:id', createRoute('findAction'))
    .get('/v1/facilities/:code/tasks', createRoute('listTasks'))
    .post('/v1/facilities/:code/tasks', createRoute('createTask'))
    .post('/v1/facilities/:code/tasks/:id/complete', createRoute('completeTask'));
}
