import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Banner, Button, FooterBar, Spinner, Touchable } from '@/components';

import { MAX_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE } from '../photoRules';
import { PhotoThumbnail } from '../PhotoThumbnail';
import type { PhotoTarget } from '../types';
import { useIsImporting } from '../usePhotoImport';
import { usePhotoList } from '../usePhotoList';
import { PhotoViewer } from './PhotoViewer';

interface CameraControlsProps {
  target: PhotoTarget;
  isReady: boolean;
  isCapturing: boolean;
  onCapture: () => void;
}

export function CameraControls({
  target,
  isReady,
  isCapturing,
  onCapture,
}: CameraControlsProps): ReactElement {
  const navigation = useNavigation();
  const { photos = [], deletePhotos } = usePhotoList(target);
  const isImporting = useIsImporting(target);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const lastPhoto = photos[photos.length - 1];
  const isAtLimit = photos.length >= MAX_PHOTO_COUNT;
  const isShutterDisabled = !isReady || isImporting || isAtLimit;

  return (
    <FooterBar>
      {isAtLimit && (
        <Banner isAnnounced tone="amber" icon="images-outline" message={PHOTO_LIMIT_MESSAGE} />
      )}
      <View className="flex-row items-center gap-3 py-2">
        <View className="flex-1 items-start">
          {lastPhoto && (
            <Touchable aria-label="View photos" onPress={() => setIsViewerOpen(true)}>
              <PhotoThumbnail photo={lastPhoto} size={64} />
            </Touchable>
          )}
        </View>
        <Touchable
          aria-label="Take photo"
          disabled={isShutterDisabled}
          onPress={onCapture}
          className={clsx(
            'size-20 rounded-full border-4 border-white p-1',
            isShutterDisabled && 'opacity-50',
          )}
        >
          <View className="flex-1 items-center justify-center rounded-full bg-white">
            {(isCapturing || isImporting) && <Spinner color="page" label="Adding photo" />}
          </View>
        </Touchable>
        <View className="flex-1 items-end">
          <Button label="Done" className="min-w-20" onPress={navigation.goBack} />
        </View>
      </View>
      {isViewerOpen && (
        <PhotoViewer
          photos={photos}
          initialIndex={photos.length - 1}
          ownerLabel={target.ownerLabel}
          onClose={() => setIsViewerOpen(false)}
          onDelete={deletePhotos}
        />
      )}
    </FooterBar>
  );
}
