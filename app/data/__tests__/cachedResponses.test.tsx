import { waitFor } from '@testing-library/react-native';

import { buildFacility, FACILITY_ID, NO_PERMISSIONS } from '@tests/support/builders';
import { buildErrorResponse, startFakeApi } from '@tests/support/fakeApi';
import { waitUntil } from '@tests/support/waitUntil';

import { useCachedQuery } from '..';
import { actAndFlush, renderDataHook } from './renderDataHook';

function useCachedUser() {
  return useCachedQuery({
    facilityId: FACILITY_ID,
    key: ['me'],
    fetch: (api) => api.request('get', '/me'),
  });
}

async function storeResponse() {
  const api = await startFakeApi();
  const hook = await renderDataHook(api, useCachedUser);
  await waitFor(async () =>
    expect(await hook.device.querySqlite('SELECT key FROM cached_responses')).toHaveLength(1),
  );
  return { ...hook, api };
}

async function restartOffline() {
  const { api, device, unmount } = await storeResponse();
  unmount();
  await waitUntil(() => !device.isDatabaseOpen());
  device.setOffline(true);
  return { ...(await renderDataHook(api, useCachedUser, device)), api };
}

it('shows the stored response after a restart without a network', async () => {
  const { api, getValue } = await restartOffline();
  await waitFor(() =>
    expect(getValue()).toMatchObject({ data: api.user, error: { failure: 'unreachable' } }),
  );
});

it('revalidates when the network returns', async () => {
  const { api, device, getValue } = await restartOffline();
  api.user.name = 'Renamed';
  await actAndFlush(() => device.setOffline(false));
  await waitFor(() => expect(getValue()).toMatchObject({ data: { name: 'Renamed' }, error: null }));
});

it('revalidates after a new sign-in', async () => {
  const { api, sync, getValue } = await storeResponse();
  api.user.name = 'Renamed';
  await actAndFlush(() => sync.setToken('new-token'));
  await waitFor(() => expect(getValue().data).toMatchObject({ name: 'Renamed' }));
});

it('forgets the response when the permissions change', async () => {
  const { api, sync, getValue } = await storeResponse();
  api.setRoute('get', '/me', () => buildErrorResponse(403, 'permission_denied'));
  api.database.putRecords({ facilities: [buildFacility({ permissions: NO_PERMISSIONS })] });
  await actAndFlush(() => sync.refresh());
  expect(getValue().data).toBeUndefined();
});
