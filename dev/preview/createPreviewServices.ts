import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { appState } from '@/platform/appState';
import { crypto } from '@/platform/crypto';
import { images } from '@/platform/images';
import type { Services } from '@/platform/types';

import { authBrowser } from './authBrowser';
import { getAuthorizedSource, webSocket } from './authorization';
import { datePicker } from './datePicker';
import { openFiles } from './files';
import { camera, createLibrary, openSettings } from './media';
import { createNetwork } from './network';
import { pdf } from './pdf';
import { API_PATH } from './protocol';
import { sqlite } from './sqlite';

function noop(): void {}

export async function createPreviewServices(): Promise<Services> {
  return {
    apiUrl: location.origin + API_PATH,
    appVersion: Constants.expoConfig?.version ?? '',
    clock: { now: () => new Date() },
    crypto,
    sqlite,
    secureStore: AsyncStorage,
    keyValueStore: AsyncStorage,
    authBrowser,
    links: { getInitialUrl: async () => null, subscribe: () => noop },
    network: createNetwork(),
    appState,
    webSocket,
    haptics: { play: noop },
    keepAwake: { activate: () => noop },
    files: await openFiles(),
    images: { ...images, getAuthorizedSource },
    camera,
    library: createLibrary(),
    datePicker,
    pdf,
    openSettings,
  };
}
