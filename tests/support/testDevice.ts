import type { SqlConnection, SqlValue } from '@/platform/types';

import { registerCleanup } from './cleanup';
import { createFakeServices, type FakeServices } from './fakeServices';
import type { Gateway } from './network/gateway';

/** A phone: its services, its network and a view into the SQLite database that the app has open. */
export interface TestDevice {
  services: FakeServices;
  network: Gateway;
  /** Cuts or restores the network, and reports that through NetInfo. */
  setOffline(isOffline: boolean): void;
  isDatabaseOpen(): boolean;
  querySqlite<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export function createTestDevice(network: Gateway): TestDevice {
  const services = createFakeServices({ apiUrl: network.url });
  const connections = new Set<SqlConnection>();
  const { openDatabase } = services.sqlite;
  services.sqlite.openDatabase = async (name) => {
    const connection = await openDatabase(name);
    connections.add(connection);
    const closeAsync = () => connection.closeAsync().finally(() => connections.delete(connection));
    return { ...connection, closeAsync };
  };
  registerCleanup(services.dispose);

  return {
    services,
    network,
    setOffline(isOffline) {
      network.setOffline(isOffline);
      services.network.setConnected(!isOffline);
    },
    isDatabaseOpen: () => connections.size > 0,
    querySqlite: async (sql, params = []) =>
      [...connections].at(-1)?.getAllAsync(sql, params) ?? [],
  };
}
