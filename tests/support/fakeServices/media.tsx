import { decode } from 'jpeg-js';
import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  CameraPreviewProps,
  CameraService,
  ImageService,
  LibraryService,
} from '@/platform/types';

import type { FakeFiles } from './files';

export interface FakeCamera extends CameraService {
  isAllowed: boolean;
  takePicture(): Promise<string>;
}

export interface FakeLibrary extends LibraryService {
  isAllowed: boolean;
  /** What the user selects in the picker; null selects one valid image. */
  selectedUris: string[] | null;
  pendingUris: string[];
}

export function createFakeCamera(files: FakeFiles): FakeCamera {
  function Preview({ ref, isTorchOn, onReady }: CameraPreviewProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePicture: () => camera.takePicture() }));
    useEffect(onReady, [onReady]);
    return <View testID={isTorchOn ? 'camera-preview-with-torch' : 'camera-preview'} />;
  }

  const camera: FakeCamera = {
    isAllowed: true,
    hasPermission: async () => camera.isAllowed,
    requestPermission: async () => camera.isAllowed,
    takePicture: async () => files.writeTemporaryFile(),
    Preview,
  };
  return camera;
}

export function createFakeLibrary(files: FakeFiles): FakeLibrary {
  const library: FakeLibrary = {
    isAllowed: true,
    selectedUris: null,
    pendingUris: [],
    requestPermission: async () => library.isAllowed,
    pickImages: async () => library.selectedUris ?? [files.writeTemporaryFile()],
    getPendingImages: async () => library.pendingUris.splice(0),
  };
  return library;
}

/** Validates and copies a JPEG without resizing it. */
export function createFakeImages(files: FakeFiles): ImageService {
  return {
    async convertToJpeg(uri) {
      const content = files.readUri(uri);
      const { width, height } = decode(content);
      return { uri: files.writeTemporaryFile(content), width, height };
    },
    getAuthorizedSource: (request) => request,
  };
}
