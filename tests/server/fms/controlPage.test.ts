import { type Stack, startStack } from '@tests/support/stack';
import axios from 'axios';

let stack: Stack;

function submitForm(path: string, fields: Record<string, string>) {
  return axios.post<string>(`${stack.fmsControlUrl}${path}`, fields, {
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    validateStatus: null,
  });
}

beforeEach(async () => {
  stack = await startStack();
});
afterEach(() => stack.stop());

it.each([
  ['markPaid', { daysPastDue: 0 }],
  ['deleteUnit', { deleted: true }],
])('applies the command %s to a unit', async (command, expected) => {
  await submitForm('/fmsA/units', { facilityCode: 'cedar-park', unitNumber: ' 104 ', command });
  expect(stack.fmsA.getUnit('cedar-park', '104')).toMatchObject(expected);
});

it('names an unknown unit as text', async () => {
  const fields = { facilityCode: 'cedar-park', unitNumber: '<b>', command: 'markPaid' };
  const response = await submitForm('/fmsA/units', fields);
  expect(response.data).toContain('unit &lt;b&gt; does not exist');
});

it('sets the fault of one simulator', async () => {
  await submitForm('/fmsB/fault', { fault: 'down' });
  expect([stack.fmsA.faults.activeFault, stack.fmsB.faults.activeFault]).toEqual([null, 'down']);
});
