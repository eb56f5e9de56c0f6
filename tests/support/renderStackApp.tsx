import type { Schemas } from '@/api/types';

import { mountApp, type MountedApp, type MountOptions } from './mountApp';
import { startProxy } from './network/proxy';
import type { Stack } from './stack';
import { findFacility } from './stackFacility';
import { createTestDevice } from './testDevice';

export interface StackAppOptions extends MountOptions {
  login?: string;
  facilityCode?: string;
}

export type StackApp = MountedApp & { grant: Schemas['SessionGrant']; facilityId: string };

/** Renders the whole app on a new device, signed in to the real backend, at Facility home. */
export async function renderStackApp(
  stack: Stack,
  options: StackAppOptions = {},
): Promise<StackApp> {
  const grant = await stack.signIn(options.login ?? 'staff');
  const facility = await findFacility(stack, options.facilityCode ?? 'cedar-park');
  const device = createTestDevice(await startProxy(stack.apiUrl));
  const app = await mountApp(device, { ...grant, facility }, options);
  return { ...app, grant, facilityId: facility.id };
}
