import type { KeyValueStore } from '@/platform/types';

/** The runner's position. The pull reads `groupId` for its load order. */
export interface ScrollAnchor {
  groupId: string;
  /** The top unit, then its neighbors, which take its place if it is deleted. */
  unitIds: string[];
  currentUnitId?: string | null;
  isReversed?: boolean;
}

export interface ScrollAnchorStore {
  load(facilityId: string): Promise<ScrollAnchor | null>;
  save(facilityId: string, anchor: ScrollAnchor | null): Promise<void>;
  deleteAll(): Promise<void>;
}

export function createScrollAnchorStore(
  keyValueStore: KeyValueStore,
  storageName: string,
): ScrollAnchorStore {
  const keyPrefix = `scrollAnchor/${storageName}/`;
  return {
    async load(facilityId) {
      const json = await keyValueStore.getItem(keyPrefix + facilityId);
      return json === null ? null : (JSON.parse(json) as ScrollAnchor);
    },
    save(facilityId, anchor) {
      return anchor
        ? keyValueStore.setItem(keyPrefix + facilityId, JSON.stringify(anchor))
        : keyValueStore.removeItem(keyPrefix + facilityId);
    },
    async deleteAll() {
      const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      await Promise.all(keys.map((key) => keyValueStore.removeItem(key)));
    },
  };
}
