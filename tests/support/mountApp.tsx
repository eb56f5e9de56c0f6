import { act, render, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { App } from '@/App';
import { saveSession } from '@/features/auth/sessionStorage';

import type { FakeServices } from './fakeServices';
import type { TestDevice } from './testDevice';
import { waitUntil } from './waitUntil';

export interface MountOptions {
  /** Runs after the session is stored and before the first render. */
  prepareServices?(services: FakeServices): unknown;
  /** Set to false to return before the selected facility has been downloaded. */
  waitsForDownload?: boolean;
}

interface StoredSession {
  user: Schemas['User'];
  token: string;
  facility?: Pick<Schemas['Facility'], 'id' | 'name'>;
}

export interface MountedApp extends TestDevice {
  /** Unmounts the app, waits until it has closed its database, and renders it again. */
  restart(): Promise<void>;
  /** Waits until every item is either failed, or sent and confirmed by a pull. */
  waitUntilSynced(): Promise<void>;
}

async function storeSession(services: FakeServices, { facility, ...grant }: StoredSession) {
  await saveSession(services, grant);
  if (!facility) return;
  const selection = JSON.stringify({ id: facility.id, name: facility.name });
  await services.keyValueStore.setItem(`selectedFacility.${grant.user.id}`, selection);
}

export async function mountApp(
  device: TestDevice,
  session: StoredSession | null,
  { prepareServices, waitsForDownload = true }: MountOptions,
): Promise<MountedApp> {
  const { services } = device;

  async function waitForRow(query: string): Promise<void> {
    await waitFor(async () => expect(await device.querySqlite(query)).not.toHaveLength(0), {
      timeout: 60_000,
    });
    // TanStack Query notifies its observers from a timer.
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }

  if (session) await storeSession(services, session);
  await prepareServices?.(services);
  let view = render(<App services={services} />);
  if (session?.facility && waitsForDownload) {
    await waitForRow('SELECT 1 FROM pull_states WHERE pulled_at IS NOT NULL');
  }

  return {
    ...device,
    setOffline: (isOffline) => act(() => device.setOffline(isOffline)),
    async restart() {
      view.unmount();
      await waitUntil(() => !device.isDatabaseOpen());
      view = render(<App services={services} />);
    },
    waitUntilSynced: () =>
      waitForRow("SELECT 1 WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE state != 'failed')"),
  };
}
