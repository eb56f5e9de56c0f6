import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ErrorState, Header, IconButton, Screen, ScreenScroll } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';

import { formatPhotoCount } from '../photoRules';
import type { PhotoTarget } from '../types';
import { useCameraSession } from '../useCameraSession';
import { useDeferredRemoval } from '../useDeferredRemoval';
import { useLibraryPicker } from '../useLibraryPicker';
import { usePhotoImport } from '../usePhotoImport';
import { usePhotoList } from '../usePhotoList';
import { CameraControls } from './CameraControls';
import { LibraryDeniedSheet } from './LibraryDeniedSheet';

export function Viewfinder({ target }: { target: PhotoTarget }): ReactElement {
  const { camera, haptics } = useServices();
  const facilityId = useFacility().id;
  const { photos = [] } = usePhotoList(target);
  const picker = useLibraryPicker(target, photos.length);
  const startImport = usePhotoImport();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const session = useCameraSession((uri) => {
    haptics.play('light');
    startImport({ facilityId, target, uris: [uri] });
  });
  const isCapturing = session.status === 'capturing';
  // Unmounting the preview would cancel the capture and lose the photo.
  useDeferredRemoval(isCapturing);

  const actions = (
    <>
      <IconButton icon="images-outline" label="Choose from library" onPress={picker.openLibrary} />
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label="Flashlight"
        isSelected={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );

  return (
    <Screen>
      <StatusBar style="light" />
      <Header
        hasBackButton
        title={target.ownerLabel}
        subtitle={`${formatPhotoCount(photos.length)} photos`}
        actions={actions}
      />
      {session.status === 'failed' ? (
        <ScreenScroll>
          <ErrorState
            title="The camera didn't start"
            message="Close other apps that use it, or choose a photo from your library."
            onRetry={session.restartCamera}
          />
        </ScreenScroll>
      ) : (
        <View className="flex-1 overflow-hidden bg-black">
          <camera.Preview
            key={session.previewKey}
            isTorchOn={isTorchOn}
            {...session.previewProps}
          />
        </View>
      )}
      <CameraControls
        target={target}
        isReady={session.status === 'ready'}
        isCapturing={isCapturing}
        onCapture={() => void session.capturePhoto()}
      />
      <LibraryDeniedSheet picker={picker} />
    </Screen>
  );
}
