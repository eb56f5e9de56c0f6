import { startFmsSimulators } from '@tests/support/stack';
import axios from 'axios';

import type { FmsSimulators } from '../../dev/fms';

let simulators: FmsSimulators;

function submitForm(path: string, fields: Record<string, string>) {
  return axios.post<string>(`${simulators.controlUrl}${path}`, fields, {
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    validateStatus: null,
  });
}

beforeEach(async () => {
  simulators = await startFmsSimulators();
});
afterEach(() => simulators.stop());

it.each([
  ['markPaid', { daysPastDue: 0 }],
  ['deleteUnit', { deleted: true }],
])('applies the command %s to a unit', async (command, expected) => {
  await submitForm('/fmsA/units', { facilityCode: 'cedar-park', unitNumber: ' 104 ', command });
  expect(simulators.fmsA.getUnit('cedar-park', '104')).toMatchObject(expected);
});

it('names an unknown unit as text', async () => {
  const fields = { facilityCode: 'cedar-park', unitNumber: '<b>', command: 'markPaid' };
  const response = await submitForm('/fmsA/units', fields);
  expect(response.data).toContain('unit &lt;b&gt; does not exist');
});

it('sets the fault of one simulator', async () => {
  await submitForm('/fmsB/fault', { fault: 'down' });
  expect([simulators.fmsA.faults.activeFault, simulators.fmsB.faults.activeFault]).toEqual([
    null,
    'down',
  ]);
});
