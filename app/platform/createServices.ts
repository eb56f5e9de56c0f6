import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';

import { appState } from './appState';
import { createAuthBrowser } from './authBrowser';
import { camera } from './camera';
import { crypto } from './crypto';
import { datePicker } from './datePicker';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { keepAwake } from './keepAwake';
import { library } from './library';
import { links } from './links';
import { createNetwork } from './network';
import { pdf } from './pdf';
import { secureStore } from './secureStore';
import { sqlite } from './sqlite';
import type { Services } from './types';
import { webSocket } from './webSocket';

function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return apiUrl.replace(/\/+$/, '');
}

export function createServices(): Services {
  const apiUrl = readApiUrl();
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    clock: { now: () => new Date() },
    crypto,
    sqlite,
    secureStore,
    keyValueStore: AsyncStorage,
    authBrowser: createAuthBrowser(),
    links,
    network: createNetwork(apiUrl),
    appState,
    webSocket,
    haptics,
    keepAwake,
    files,
    images,
    camera,
    library,
    datePicker,
    pdf,
    openSettings,
  };
}
