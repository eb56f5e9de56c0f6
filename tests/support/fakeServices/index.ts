import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Services } from '@/platform/types';

import * as events from './events';
import { createFakeFiles, type FakeFiles } from './files';
import * as media from './media';
import { createFakeSqlite, type FakeSqlite } from './sqlite';
import * as system from './system';

export interface FakeServices extends Services {
  clock: system.FakeClock;
  sqlite: FakeSqlite;
  links: events.FakeLinks;
  network: events.FakeNetwork;
  appState: events.FakeAppState;
  haptics: system.FakeHaptics;
  keepAwake: system.FakeKeepAwake;
  files: FakeFiles;
  camera: media.FakeCamera;
  library: media.FakeLibrary;
  pdf: system.FakePdf;
  /** Deletes the device's databases and files. */
  dispose(): void;
}

/** Creates one device. Its storage survives unmounting, so a second render simulates a restart. */
export function createFakeServices({ apiUrl }: { apiUrl: string }): FakeServices {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'latchwalk-device-'));
  const files = createFakeFiles(rootDirectory);

  return {
    apiUrl,
    appVersion: '1.0.0',
    clock: system.createFakeClock(),
    crypto: system.createNodeCrypto(),
    sqlite: createFakeSqlite(rootDirectory),
    secureStore: system.createMemoryStore(),
    keyValueStore: system.createMemoryStore(),
    authBrowser: { redirectUrl: 'latchwalk://sign-in', openSession: async () => null },
    links: events.createFakeLinks(),
    network: events.createFakeNetwork(),
    appState: events.createFakeAppState(),
    webSocket: system.createNodeWebSocket(),
    haptics: system.createFakeHaptics(),
    keepAwake: system.createFakeKeepAwake(),
    files,
    images: media.createFakeImages(files),
    camera: media.createFakeCamera(files),
    library: media.createFakeLibrary(files),
    datePicker: { presentation: 'dialog', Picker: system.FakeDatePicker },
    pdf: system.createFakePdf(),
    openSettings: async () => undefined,
    dispose: () => rmSync(rootDirectory, { force: true, recursive: true }),
  };
}
