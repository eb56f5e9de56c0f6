import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Requests camera access, and is undefined until the user has answered. */
export function useCameraPermission(): boolean | undefined {
  const { camera, appState } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);

  // The user can grant access in Settings and return.
  useEffect(() => {
    if (isGranted !== false) return undefined;
    return appState.subscribe((isActive) => {
      if (isActive) void camera.hasPermission().then(setIsGranted);
    });
  }, [appState, camera, isGranted]);

  return isGranted;
}
