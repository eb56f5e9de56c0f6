import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../app/api/types';
import { requestJson } from '../../dev/http/requestJson';
import type { Stack } from '../../dev/stack';

interface ReplayOptions {
  login?: string;
  facilityCode?: string;
  deviceAt?: Date;
}

/** Sends one outbox item as a second device of `login` would. */
export async function replayFromOtherDevice(
  stack: Stack,
  operation: Schemas['OutboxOperation'],
  { login = 'staff', facilityCode = 'cedar-park', deviceAt = new Date() }: ReplayOptions = {},
): Promise<void> {
  const { token } = await stack.signIn(login);
  const [facility] = await stack.query('SELECT id FROM facilities WHERE code = $1', [facilityCode]);
  const body = { facilityId: facility.id, items: [{ id: randomUUID(), deviceAt, ...operation }] };
  await requestJson(`${stack.apiUrl}/outbox/replay`, { token, body });
}
