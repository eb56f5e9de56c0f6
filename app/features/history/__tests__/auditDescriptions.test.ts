import type { Schemas } from '@/api/types';

import { describeAuditEvent } from '../auditDescriptions';

it.each<[Partial<Schemas['AuditEvent']>, string, string?]>([
  [{ action: 'unit.checked', details: { result: 'ok' } }, 'Unit 104 checked', 'OK'],
  [
    { action: 'unit.checked', details: { result: 'issue', issueReasons: ['doorOrLatch', 'leak'] } },
    'Unit 104 checked',
    'Issue: door or latch; leak',
  ],
  [{ action: 'unit.checked', details: { result: 'unchecked' } }, 'Unit 104 updated', 'Not checked'],
  [
    { action: 'photo.added', unitNumber: null, details: { taskTitle: 'Fix gate' } },
    'Photo added to a task',
    'Fix gate',
  ],
  [
    {
      action: 'overlock.rejected',
      details: { actionType: 'removeOverlock', fmsMessage: 'Balance due' },
    },
    'Overlock removal rejected for 104',
    'Balance due',
  ],
  [
    { action: 'followUp.logged', details: { actionType: 'call' } },
    'Follow-up logged for 104',
    'Call',
  ],
])('describes %j as "%s"', (fields, title, detail) => {
  const event = { unitNumber: '104', ...fields } as Schemas['AuditEvent'];

  expect(describeAuditEvent(event, 'All groups')).toMatchObject({ title, detail });
});

it('describes an action that only a newer server knows', () => {
  const event = { action: 'gate.opened', details: {} } as unknown as Schemas['AuditEvent'];

  expect(describeAuditEvent(event, 'All groups').title).toBe('Other change');
});
