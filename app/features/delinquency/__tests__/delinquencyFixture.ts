import { buildDelinquencyAction, buildUnit } from '@tests/support/builders';
import type { FakeApi } from '@tests/support/fakeApi';
import { renderApp, type RenderAppOptions } from '@tests/support/renderApp';
import { openUnit, pressControl } from '@tests/support/walkSteps';

import type { Schemas } from '@/api/types';

export const OVERLOCK_PATH = /\/overlock$/;
export const FOLLOW_UP_PATH = /\/delinquency$/;

export const lateUnit = buildUnit({
  number: '104',
  walkOrder: 4,
  delinquent: true,
  daysPastDue: 12,
});
export const units = [
  buildUnit({ number: '101', walkOrder: 1 }),
  buildUnit({ number: '103', walkOrder: 3, status: 'vacant', overlocked: true }),
  lateUnit,
  buildUnit({ number: '106', walkOrder: 6, delinquent: true, daysPastDue: 47, overlocked: true }),
  buildUnit({ number: '109', walkOrder: 9, overlocked: true }),
  buildUnit({ number: '110', walkOrder: 2, delinquent: true, daysPastDue: 1 }),
];

type FmsResult = Pick<Schemas['DelinquencyAction'], 'fmsState' | 'fmsMessage'>;

interface Options extends Omit<RenderAppOptions, 'prepareApi'> {
  fmsResult?: FmsResult;
}

function addActionRoutes({ database, setRoute }: FakeApi, fmsResult: FmsResult) {
  function storeAction(fields: Partial<Schemas['DelinquencyAction']>) {
    const action = buildDelinquencyAction({ ...fields, ...fmsResult });
    database.putRecords({ delinquencyActions: [action] });
    return action;
  }

  setRoute('post', '/units/{unitId}/overlock', ({ path: { unitId }, body: { id, overlocked } }) => {
    if (fmsResult.fmsState === 'applied') {
      database.putRecords({ units: [{ ...database.getRecord('units', unitId)!, overlocked }] });
    }
    return storeAction({ id, unitId, type: overlocked ? 'overlock' : 'removeOverlock' });
  });
  setRoute('post', '/units/{unitId}/delinquency', ({ path, body: { id, type, outcome } }) =>
    storeAction({ id, type, outcome, unitId: path.unitId }),
  );
}

export function renderHome({ fmsResult = { fmsState: 'applied' }, ...options }: Options = {}) {
  return renderApp({
    ...options,
    data: { units, ...options.data },
    prepareApi: (api) => addActionRoutes(api, fmsResult),
  });
}

export async function renderUnitDetail(unitNumber: string, options?: Options) {
  const app = await renderHome(options);
  await pressControl('Units');
  await openUnit(unitNumber);
  return app;
}

export async function renderOverlocksScreen(options?: Options) {
  const app = await renderHome(options);
  await pressControl(/^Overlocks, /);
  return app;
}

export function getRequestBodies(api: FakeApi, path: RegExp) {
  return api.getRequests(path).map((request) => request.body);
}
