import type { Schemas } from '@/api/types';
import { readPhotos } from '@/data/attachments';
import { readTasks } from '@/data/tasks';
import { readGroups } from '@/data/units';
import { readOpenWalk } from '@/data/walks';
import { readFacilities } from '@/sync/cache/facilityCache';
import type { OutboxOperation } from '@/sync/outbox/types';
import type { Interceptor } from '@tests/support/network/gateway';
import * as operations from '@tests/support/operations';
import type { SyncClient } from '@tests/support/SyncClient';

import type { Action, NetworkMode } from './history';

export type SavedOperation = OutboxOperation & { deviceAt: string };

/** Keeps two devices that share a walk below the limit of 10 photos for a unit. */
const MAX_PHOTO_COUNT = 5;

/** Does what a user's screens allow, under network faults, and logs what the user saved. */
export class SimulatedDevice {
  readonly client: SyncClient;
  readonly saved: SavedOperation[] = [];
  private readonly validToken: string;
  private networkMode: NetworkMode = 'healthy';
  private releaseUploads = () => {};

  constructor(client: SyncClient) {
    this.client = client;
    this.validToken = client.session.token;
    client.device.network.interceptRequests(/./, this.applyNetworkMode);
  }

  setNetworkMode(mode: NetworkMode): void {
    const { network } = this.client.device;
    this.networkMode = mode;
    this.releaseUploads();
    if (mode === 'delaysUploads') this.releaseUploads = network.holdRequests('/photos');
    network.setOffline(mode === 'offline');
  }

  setSessionValid(isValid: boolean): void {
    this.client.session = { ...this.client.session, token: isValid ? this.validToken : 'expired' };
    this.client.sync.setToken(this.client.session.token);
  }

  /** Takes each offered action that keeps the work; discards only where there is none. */
  async resolveFailures(): Promise<void> {
    const { sync } = this.client;
    for (const group of await this.client.readFailureGroups()) {
      if (group.canSaveAsSeparateWalk) await sync.saveAsSeparateWalk(group);
      else if (group.canRetry) await sync.retryFailures(group);
      else await sync.discardFailures(group);
    }
  }

  async performUserAction(action: Action): Promise<void> {
    const { client } = this;
    const [facility] = await client.storage.database.read(readFacilities);
    const [group] = await client.readLocal(readGroups, client.facilityId);
    if (!facility || !group) return;
    const openWalkId = (await client.readLocal(readOpenWalk, facility.id))?.id;
    const { canTasks, canReports } = facility.permissions;

    if ('unitIndex' in action) {
      const walkId = openWalkId ?? (await this.startWalk([]));
      const owner = operations.buildUnitOwner(walkId, client.unitIds[action.unitIndex]!);
      if (action.type === 'checkUnit')
        await this.save(operations.buildUnitCheck(walkId, owner.unitId, action.result));
      else if (action.type === 'addNote') await this.save(operations.buildNoteAdd(owner));
      else await this.addPhoto(owner);
    } else if (action.type === 'startScopedWalk' && !openWalkId) {
      await this.startWalk([group.id]);
    } else if (action.type === 'completeWalk' && openWalkId) {
      await this.save(operations.buildWalkComplete(openWalkId));
    } else if (action.type === 'deletePhoto' && openWalkId) {
      const [photo] = await client.readLocal(readPhotos, { walkId: openWalkId });
      if (photo) await this.save(operations.buildPhotoDelete(photo.owner, photo.id));
    } else if (action.type === 'createTask' && canTasks) {
      const creation = operations.buildTaskCreate({ walkId: openWalkId });
      await this.save(creation);
      await this.addPhoto(operations.buildTaskOwner(creation.payload.taskId));
    } else if (action.type === 'completeTask' && canTasks) {
      await this.completeFirstOpenTask();
    } else if (action.type === 'updateReportSetting' && canReports) {
      await this.save(
        operations.buildReportSettingUpdate([`step${this.saved.length}@example.com`]),
      );
    }
  }

  private async save(...savedOperations: OutboxOperation[]): Promise<void> {
    await this.client.enqueue(...savedOperations);
    const deviceAt = this.client.device.services.clock.now().toISOString();
    this.saved.push(...savedOperations.map((operation) => ({ ...operation, deviceAt })));
  }

  private async startWalk(groupIds: string[]): Promise<string> {
    const start = operations.buildWalkStart({ groupIds });
    await this.save(start);
    return start.payload.walkId;
  }

  private async addPhoto(owner: Schemas['Owner']): Promise<void> {
    if (this.saved.filter(({ kind }) => kind === 'photo.add').length === MAX_PHOTO_COUNT) return;
    const addition = operations.buildPhotoAdd(owner);
    this.client.device.services.files.writeFile(this.client.getPhotoPath(addition.payload.photoId));
    await this.save(addition);
  }

  private async completeFirstOpenTask(): Promise<void> {
    const tasks = await this.client.readLocal(readTasks, this.client.facilityId);
    const taskId = tasks.find((task) => task.state === 'open')?.id;
    if (!taskId) return;
    await this.save(
      operations.buildNoteAdd(operations.buildTaskOwner(taskId)),
      operations.buildTaskComplete(taskId),
    );
  }

  /** Faults affect writes only, so that pulls deliver the effects of unacknowledged items. */
  private readonly applyNetworkMode: Interceptor = async ({ method }, forward) => {
    const mode = method === 'POST' ? this.networkMode : 'healthy';
    if (mode === 'losesRequests') return null;
    const [response] = await Promise.all([forward(), mode === 'repeatsRequests' && forward()]);
    return mode === 'losesReplies' ? null : response;
  };
}
