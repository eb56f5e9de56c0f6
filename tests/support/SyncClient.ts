import type { Schemas } from '@/api/types';
import { readUnits } from '@/data/units';
import type { ReadContext } from '@/data/useLocalQuery';
import type { SqlConnection } from '@/platform/types';
import type { SyncStatus } from '@/store/syncStore';
import { type FailureGroup, readFailureGroups } from '@/sync/outbox/failureGroups';
import { selectEntries } from '@/sync/outbox/outboxTable';
import type { OutboxEntry, OutboxOperation } from '@/sync/outbox/types';
import type { SyncEngine } from '@/sync/SyncEngine';
import { openUserStorage, type UserStorage } from '@/sync/userStorage';
import { getPhotoPath } from '@/utils/photoPaths';

import { FACILITY_ID } from './builders';
import { registerCleanup } from './cleanup';
import { type FakeData, startFakeApi } from './fakeApi';
import { startProxy } from './network/proxy';
import { buildPhotoAdd, buildWalkStart } from './operations';
import type { Stack } from './stack';
import { findFacility } from './stackFacility';
import { createTestDevice, type TestDevice } from './testDevice';
import { waitUntil } from './waitUntil';

type Session = Pick<Schemas['SessionGrant'], 'user' | 'token'>;

/** The app's sync engine and SQLite database for one user on one device, without screens. */
export class SyncClient {
  readonly device: TestDevice;
  readonly facilityId: string;
  session: Session;
  storage!: UserStorage;
  /** The facility's units in walking order, as of the first download. */
  unitIds: string[] = [];

  private constructor(device: TestDevice, session: Session, facilityId: string) {
    this.device = device;
    this.session = session;
    this.facilityId = facilityId;
  }

  /** Opens the user's storage and downloads the facility. */
  static async start(
    device: TestDevice,
    session: Session,
    facilityId: string,
  ): Promise<SyncClient> {
    const client = new SyncClient(device, session, facilityId);
    await client.openStorage();
    registerCleanup(() => client.storage.close());
    await client.sync.refresh();
    client.unitIds = (await client.readLocal(readUnits, facilityId)).map((unit) => unit.id);
    return client;
  }

  get sync(): SyncEngine {
    return this.storage.sync;
  }

  get status(): SyncStatus {
    return this.storage.store.getState();
  }

  async restart(): Promise<void> {
    await this.storage.close();
    await this.openStorage();
  }

  enqueue(...operations: OutboxOperation[]): Promise<void> {
    return this.sync.enqueue(this.facilityId, operations);
  }

  async startWalk(overrides?: Partial<Schemas['WalkStart']>): Promise<string> {
    const start = buildWalkStart(overrides);
    await this.enqueue(start);
    return start.payload.walkId;
  }

  getPhotoPath(photoId: string): string {
    return getPhotoPath(this.storage.photoDirectory, photoId);
  }

  async addPhoto(owner: Schemas['Owner'], content?: Buffer): Promise<string> {
    const addition = buildPhotoAdd(owner);
    this.device.services.files.writeFile(this.getPhotoPath(addition.payload.photoId), content);
    await this.enqueue(addition);
    return addition.payload.photoId;
  }

  /** Runs one of the readers that the screens' hooks use. */
  readLocal<Argument, Data>(
    read: (sql: SqlConnection, argument: Argument, context: ReadContext) => Promise<Data>,
    argument: Argument,
  ): Promise<Data> {
    return this.storage.database.read((sql) => read(sql, argument, this.session));
  }

  readOutbox(): Promise<OutboxEntry[]> {
    return this.storage.database.read((sql) => selectEntries(sql, { where: 'TRUE', params: [] }));
  }

  readFailureGroups(): Promise<FailureGroup[]> {
    return this.storage.database.read(readFailureGroups);
  }

  /** Syncs until every item is either failed, or sent and confirmed by a pull. */
  async drainOutbox(): Promise<void> {
    await waitUntil(async () => {
      await this.sync.refresh();
      return (await this.readOutbox()).every((entry) => entry.state === 'failed');
    });
  }

  /** Unlike `drainOutbox`, this requests no sync: only the engine's own retries empty the outbox. */
  async waitUntilOutboxIsEmpty(): Promise<void> {
    await waitUntil(async () => (await this.readOutbox()).length === 0);
  }

  private async openStorage(): Promise<void> {
    this.storage = await openUserStorage({
      services: this.device.services,
      userId: this.session.user.id,
      onDataChange: async () => {},
      onUnauthenticated: () => {},
    });
    this.sync.setToken(this.session.token);
    this.sync.setActiveFacility(this.facilityId);
  }
}

export async function startFakeApiClient(data?: FakeData) {
  const api = await startFakeApi(data);
  const session = { user: api.user, token: 'test-token' };
  return { api, client: await SyncClient.start(createTestDevice(api), session, FACILITY_ID) };
}

/** Signs `login` in to the real backend on a new device. */
export async function startStackClient(stack: Stack, login = 'staff', facilityCode = 'cedar-park') {
  const device = createTestDevice(await startProxy(stack.apiUrl));
  const facility = await findFacility(stack, facilityCode);
  return SyncClient.start(device, await stack.signIn(login), facility.id);
}
