import { type ReactElement, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService, LibraryService } from '@/platform/types';

import { CAMERA_FAILURE_KEY, getDenialKey, type PreviewPermission } from './protocol';
import { drawSampleImage } from './sampleImage';

async function hasPermission(permission: PreviewPermission): Promise<boolean> {
  return localStorage.getItem(getDenialKey(permission)) === null;
}

/** Simulates a user who allows both permissions in Settings and returns to the app. */
export async function openSettings(): Promise<void> {
  localStorage.removeItem(getDenialKey('camera'));
  localStorage.removeItem(getDenialKey('library'));
  document.dispatchEvent(new Event('visibilitychange'));
}

function Preview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
  const [uri] = useState(() => drawSampleImage(0));
  useImperativeHandle(ref, () => ({ takePicture: async () => uri }));
  const onLoad = localStorage.getItem(CAMERA_FAILURE_KEY) === null ? onReady : onError;
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} onLoad={onLoad} />;
}

export const camera: CameraService = {
  hasPermission: () => hasPermission('camera'),
  requestPermission: () => hasPermission('camera'),
  Preview,
};

export function createLibrary(): LibraryService {
  let pickCount = 0;
  return {
    requestPermission: () => hasPermission('library'),
    pickImages: async () => [drawSampleImage(++pickCount)],
    getPendingImages: async () => [],
  };
}
