import { WebSocketServer } from 'ws';

import type { Schemas } from '@/api/types';

import {
  buildFacility,
  buildGroup,
  buildTemplate,
  buildUnit,
  buildUser,
  GROUP_ID,
} from '../builders';
import { type Gateway, startGateway } from '../network/gateway';
import { buildErrorResponse } from '../network/http';
import { type FakeData, FakeDatabase } from './FakeDatabase';
import { listChanges, listGroups, listUnits } from './reads';
import { applyItem } from './replay';
import { createRouter, type Router } from './router';

export type { FakeData } from './FakeDatabase';
export { buildErrorResponse } from '../network/http';

export interface FakeApi extends Gateway, Pick<Router, 'setRoute'> {
  user: Schemas['User'];
  database: FakeDatabase;
  /** The items that replay applied, each once, in order. */
  appliedItems: Schemas['OutboxItem'][];
  /** Assign a function that returns a code to make replay reject that item. */
  getRejection: (item: Schemas['OutboxItem']) => Schemas['ErrorCode'] | undefined;
}

function buildDefaultData(): FakeData {
  return {
    facilities: [buildFacility()],
    groups: [buildGroup({ id: GROUP_ID })],
    units: ['101', '102', '103', '104', '105'].map((number) => buildUnit({ number })),
    checklistTemplates: [buildTemplate()],
  };
}

function addReadRoutes(api: FakeApi): void {
  const { database, setRoute } = api;
  setRoute('get', '/me', () => api.user);
  setRoute('get', '/facilities', () => database.getRecords('facilities'));
  setRoute('get', '/facilities/{facilityId}/groups', ({ path }) =>
    listGroups(database, path.facilityId),
  );
  setRoute('get', '/groups/{groupId}/units', ({ path, query }) =>
    listUnits(database, path.groupId, Number(query.page), Number(query.size)),
  );
  setRoute('get', '/facilities/{facilityId}/changes', ({ path, query }) => {
    const facility = database.getRecord('facilities', path.facilityId);
    return facility
      ? listChanges(database, facility, query.cursor)
      : buildErrorResponse(404, 'not_found');
  });
}

function addWriteRoutes(api: FakeApi): void {
  const { database, setRoute } = api;
  const resultsById = new Map<string, Schemas['ReplayResult']>();

  function replayItem(facilityId: string, item: Schemas['OutboxItem']): Schemas['ReplayResult'] {
    const { id } = item;
    const firstResult = resultsById.get(id);
    if (firstResult) return firstResult.error ? firstResult : { id, status: 'duplicate' };
    const code = api.getRejection(item);
    if (!code) {
      applyItem(database, api.user, facilityId, item);
      api.appliedItems.push(item);
    }
    const error = code && { code, message: `simulated ${code}` };
    const result: Schemas['ReplayResult'] = { id, status: error ? 'rejected' : 'applied', error };
    resultsById.set(id, result);
    return result;
  }

  setRoute('post', '/auth/sign-out', () => undefined);
  setRoute('post', '/outbox/replay', ({ body }) => {
    const results = body.items.map((item) => replayItem(body.facilityId, item));
    return { results, facilityVersion: database.version };
  });
  setRoute('post', '/photos', ({ rawBody }) => {
    const photoId = /name="photoId"\s+(\S+)/.exec(rawBody.toString('latin1'))?.[1] ?? '';
    const photo = database.getRecord('photos', photoId);
    if (photo) database.putRecords({ photos: [{ ...photo, storagePath: `${photoId}.jpg` }] });
    return { photoId, facilityVersion: database.version };
  });
}

/** By default it holds one facility, "Cedar Park", with units 101 to 105 in group "A". */
export async function startFakeApi(data: FakeData = {}): Promise<FakeApi> {
  const database = new FakeDatabase();
  database.putRecords({ ...buildDefaultData(), ...data });
  const { setRoute, handleRequest } = createRouter();
  const liveServer = new WebSocketServer({ noServer: true });
  const gateway = await startGateway({
    handleRequest,
    handleUpgrade: (request, socket, head) =>
      liveServer.handleUpgrade(request, socket, head, () => {}),
  });
  database.onChange = () => {
    for (const { id: facilityId } of database.getRecords('facilities')) {
      const event: Schemas['FacilityVersionEvent'] = { facilityId, version: database.version };
      for (const client of liveServer.clients) client.send(JSON.stringify(event));
    }
  };

  const api: FakeApi = {
    ...gateway,
    setRoute,
    database,
    user: buildUser(),
    appliedItems: [],
    getRejection: () => undefined,
  };
  addReadRoutes(api);
  addWriteRoutes(api);
  return api;
}
