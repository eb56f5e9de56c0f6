import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ServicesProvider } from '@/context/ServicesContext';
import { UserDataProvider, useUserData } from '@/context/UserDataContext';
import { FACILITY_ID } from '@tests/support/builders';
import type { FakeApi } from '@tests/support/fakeApi';
import { createTestDevice } from '@tests/support/testDevice';

/** Runs `action`, and lets TanStack Query notify its observers. */
export function actAndFlush(action: () => unknown) {
  return act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve));
  });
}

/** Renders `useValue` for a user of `api` whose facility is downloaded. */
export async function renderDataHook<Value>(
  api: FakeApi,
  useValue: () => Value,
  device = createTestDevice(api),
) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesProvider services={device.services}>
      <UserDataProvider user={api.user} token="test-token" onUnauthenticated={() => {}}>
        {children}
      </UserDataProvider>
    </ServicesProvider>
  );
  const onRender = jest.fn();
  const { result, unmount } = renderHook(
    () => {
      onRender();
      return { sync: useUserData().sync, value: useValue() };
    },
    { wrapper },
  );
  await waitFor(() => expect(result.current).not.toBeNull());
  const { sync } = result.current;
  await actAndFlush(() => {
    sync.setActiveFacility(FACILITY_ID);
    return sync.refresh();
  });
  onRender.mockClear();
  return { device, sync, onRender, unmount, getValue: () => result.current.value };
}
