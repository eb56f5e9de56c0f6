import { useCallback, useRef, useState } from 'react';

import { showToast } from '@/components';
import type { CameraHandle, CameraPreviewProps } from '@/platform/types';

export const CAPTURE_TIMEOUT_MS = 10_000;

export interface CameraSession {
  status: 'starting' | 'ready' | 'capturing' | 'failed';
  /** Changes when the preview must be remounted. */
  previewKey: number;
  previewProps: Omit<CameraPreviewProps, 'isTorchOn'>;
  capturePhoto(): Promise<void>;
  restartCamera(): void;
}

/** On some phones a capture never settles. */
function captureWithTimeout(handle: CameraHandle): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeoutError = new Error(`takePicture did not settle within ${CAPTURE_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(timeoutError), CAPTURE_TIMEOUT_MS);
    void handle
      .takePicture()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function useCameraSession(onCapture: (uri: string) => void): CameraSession {
  const handleRef = useRef<CameraHandle>(null);
  const isCapturing = useRef(false);
  const [status, setStatus] = useState<CameraSession['status']>('starting');
  const [previewKey, setPreviewKey] = useState(0);
  const onReady = useCallback(() => setStatus('ready'), []);
  const onError = useCallback(() => setStatus('failed'), []);

  function restartCamera(): void {
    setStatus('starting');
    setPreviewKey((key) => key + 1);
  }

  async function capturePhoto(): Promise<void> {
    if (handleRef.current === null || isCapturing.current) return;
    isCapturing.current = true;
    setStatus('capturing');
    try {
      onCapture(await captureWithTimeout(handleRef.current));
      setStatus('ready');
    } catch {
      showToast("The camera didn't take that photo. Try again.", 'error');
      // The native view refuses a new capture while an earlier one is unsettled.
      restartCamera();
    } finally {
      isCapturing.current = false;
    }
  }

  return {
    status,
    previewKey,
    previewProps: { ref: handleRef, onReady, onError },
    capturePhoto,
    restartCamera,
  };
}
