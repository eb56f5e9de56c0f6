import { isApiRejection, isConnectionError } from '@/api/ApiError';
import { selectIds } from '@/database/queries';

import { readPullState } from '../cache/facilityCache';
import type { SyncContext } from '../syncContext';
import { pullFacility, pullFacilityList } from './pullFacility';

/** Collects what is out of date, and pulls it on request. */
export interface Puller {
  markFacilityListStale(): void;
  /** With `version`, the facility is pulled only if its cache is older than that. */
  markFacilityStale(facilityId: string, version?: number): void;
  /** Rejects if anything is still stale; the next call continues with it. */
  pullStaleData(): Promise<void>;
}

export function createPuller(context: SyncContext): Puller {
  const { database, store } = context;
  const requiredVersions = new Map<string, number>();
  let isFacilityListStale = false;

  function markFacilityStale(facilityId: string, version = Infinity): void {
    requiredVersions.set(facilityId, Math.max(version, requiredVersions.get(facilityId) ?? 0));
  }

  async function pullList(): Promise<void> {
    isFacilityListStale = false;
    store.setState({ isPulling: true });
    try {
      for (const facilityId of await pullFacilityList(context)) markFacilityStale(facilityId);
    } catch (error) {
      isFacilityListStale = true;
      throw error;
    }
  }

  async function isFacilityAssigned(facilityId: string): Promise<boolean> {
    await pullList();
    const query = 'SELECT id FROM facilities WHERE id = ?';
    return (await database.read((sql) => selectIds(sql, query, [facilityId]))).length > 0;
  }

  async function pullIfStale(facilityId: string): Promise<void> {
    const requiredVersion = requiredVersions.get(facilityId) ?? 0;
    requiredVersions.delete(facilityId);
    try {
      const state = await database.read((sql) => readPullState(sql, facilityId));
      if ((state?.unitsVersion ?? -1) >= requiredVersion) return;
      store.setState({ isPulling: true });
      await pullFacility(context, facilityId);
    } catch (error) {
      markFacilityStale(facilityId);
      const isNotFound = isApiRejection(error) && error.status === 404;
      if (!isNotFound || (await isFacilityAssigned(facilityId))) throw error;
      requiredVersions.delete(facilityId);
    }
  }

  /** Each upload raises the version, so a series of them shares one pull at its end. */
  async function listStaleFacilityIds(): Promise<string[]> {
    const { pendingUploadCount, sendError } = store.getState();
    const isUploading = pendingUploadCount > 0 && !sendError;
    const query = `SELECT DISTINCT facility_id AS id FROM outbox
      WHERE state = 'acknowledged' AND NOT (? AND kind = 'photo.upload')`;
    const unconfirmedIds = await database.read((sql) => selectIds(sql, query, [isUploading]));
    for (const facilityId of unconfirmedIds) markFacilityStale(facilityId);
    return [...requiredVersions]
      .filter(([, version]) => version === Infinity || !isUploading)
      .map(([facilityId]) => facilityId);
  }

  async function pullStaleFacilities(): Promise<void> {
    const errors: unknown[] = [];
    for (const facilityId of await listStaleFacilityIds()) {
      await pullIfStale(facilityId).catch((error: unknown) => errors.push(error));
      if (errors.some(isConnectionError)) break;
    }
    if (errors.length > 0) throw errors[0];
  }

  return {
    markFacilityListStale() {
      isFacilityListStale = true;
    },
    markFacilityStale,
    async pullStaleData() {
      try {
        if (isFacilityListStale) await pullList();
        await pullStaleFacilities();
        store.setState({ isPulling: false, pullError: null });
      } catch (error) {
        store.setState({ isPulling: false, pullError: error as Error });
        throw error;
      }
    },
  };
}
