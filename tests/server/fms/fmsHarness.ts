import { randomUUID } from 'node:crypto';

import { buildFacility, sampleFacilities, startStack } from '@tests/support/stack';
import { findFacility } from '@tests/support/stackFacility';
import { waitUntil } from '@tests/support/waitUntil';

import { createApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const FMS_TYPES = ['fmsA', 'fmsB'] as const;
export const FACILITY_CODE = 'cedar-park';
export const OTHER_FACILITY_CODE = 'harbor-road';

export const sampleUnits = sampleFacilities.find(({ code }) => code === FACILITY_CODE)!.units;
const groupAUnits = sampleUnits.filter((unit) => unit.groupName === 'A');

/** Starts the backend with two facilities that hold `units` in one FMS, polled every second. */
export async function startFmsHarness(fmsType: Schemas['FmsType'], units = groupAUnits) {
  const facilities = [FACILITY_CODE, OTHER_FACILITY_CODE].map((code) => ({
    ...buildFacility({ code, fmsType, unitCount: 0, name: 'Cedar & <Park>' }),
    units,
  }));
  const stack = await startStack({ facilities, pollIntervalSeconds: 1 });
  const { token } = await stack.signIn('staff');
  const createClient = () => createApiClient({ baseUrl: stack.apiUrl, getToken: () => token });
  const api = createClient();
  const { id: facilityId } = await findFacility(stack, FACILITY_CODE);

  async function listUnits(code = FACILITY_CODE) {
    const path = { facilityId: (await findFacility(stack, code)).id };
    const groups = await api.request('get', '/facilities/{facilityId}/groups', { path });
    const listedUnits = [];
    for (const { id: groupId, name: groupName } of groups) {
      const page = await api.request('get', '/groups/{groupId}/units', {
        path: { groupId },
        query: { page: 1, size: 500 },
      });
      listedUnits.push(...page.units.map((unit) => ({ ...unit, groupName })));
    }
    return listedUnits;
  }

  async function findUnit(number: string, code = FACILITY_CODE) {
    return (await listUnits(code)).find((unit) => unit.number === number);
  }

  function getChanges() {
    return api.request('get', '/facilities/{facilityId}/changes', { path: { facilityId } });
  }

  return {
    stack,
    fms: stack[fmsType],
    createClient,
    listUnits,
    findUnit,
    getChanges,

    /** Waits for a successful poll that began after this call. */
    async waitForPoll(code = FACILITY_CODE) {
      const parameters = [code, new Date().toISOString()];
      const sql = 'SELECT FROM facilities WHERE code = $1 AND fms_synced_at > $2';
      await waitUntil(async () => (await stack.query(sql, parameters)).length);
    },

    waitForResolution: () =>
      waitUntil(async () =>
        (await getChanges()).delinquencyActions.find(({ fmsState }) => fmsState !== 'pending'),
      ),

    async listAuditActions() {
      const events = await stack.query('SELECT action FROM audit_events ORDER BY sequence_number');
      return events.map((event) => event.action);
    },

    async postOverlock(
      number: string,
      fields: Partial<Schemas['OverlockRequest']> = {},
      client = api,
    ) {
      return client.request('post', '/units/{unitId}/overlock', {
        path: { unitId: (await findUnit(number))!.id },
        body: { id: randomUUID(), overlocked: true, ...fields },
      });
    },

    async postFollowUp(number: string, fields: Partial<Schemas['FollowUpRequest']> = {}) {
      return api.request('post', '/units/{unitId}/delinquency', {
        path: { unitId: (await findUnit(number))!.id },
        body: { id: randomUUID(), type: 'call', outcome: 'No answer', ...fields },
      });
    },

    async replayOperations(...operations: Schemas['OutboxOperation'][]) {
      const deviceAt = new Date().toISOString();
      const items = operations.map((operation) => ({ ...operation, id: randomUUID(), deviceAt }));
      const response = await api.request('post', '/outbox/replay', { body: { facilityId, items } });
      return response.results.map((result) => result.status);
    },
  };
}

export type FmsHarness = Awaited<ReturnType<typeof startFmsHarness>>;
