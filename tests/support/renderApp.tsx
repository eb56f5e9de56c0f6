import type { Schemas } from '@/api/types';

import { ALL_PERMISSIONS, buildFacility } from './builders';
import { type FakeApi, type FakeData, startFakeApi } from './fakeApi';
import { mountApp, type MountedApp, type MountOptions } from './mountApp';
import { createTestDevice } from './testDevice';

export interface RenderAppOptions extends MountOptions {
  data?: FakeData;
  /** Overrides the default facility's permissions, which are all granted. */
  permissions?: Partial<Schemas['Permissions']>;
  /** Runs before the first request. */
  prepareApi?(api: FakeApi): unknown;
  /** `home` selects the first facility. */
  initialScreen?: 'signIn' | 'facilityPicker' | 'home';
}

export type RenderedApp = MountedApp & { api: FakeApi };

/** Renders the whole app against the in-memory API. Both are stopped after the file's last test. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { initialScreen = 'home' } = options;
  const permissions = { ...ALL_PERMISSIONS, ...options.permissions };
  const api = await startFakeApi({ facilities: [buildFacility({ permissions })], ...options.data });
  await options.prepareApi?.(api);
  const facility = initialScreen === 'home' ? api.database.getRecords('facilities')[0] : undefined;
  const session =
    initialScreen === 'signIn' ? null : { user: api.user, token: 'test-token', facility };
  return { ...(await mountApp(createTestDevice(api), session, options)), api };
}
