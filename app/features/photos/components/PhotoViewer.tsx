import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import {
  ContentColumn,
  Header,
  IconButton,
  Overlay,
  Screen,
  ToastHost,
  useAnnouncement,
} from '@/components';

import type { DisplayPhoto } from '../types';
import { DeletePhotoButton } from './DeletePhotoButton';
import { PhotoCaption } from './PhotoCaption';
import { PhotoGallery } from './PhotoGallery';

interface PhotoViewerProps {
  photos: DisplayPhoto[];
  initialIndex: number;
  ownerLabel: string;
  onClose: () => void;
  /** Absent where photos are read-only. */
  onDelete?: (photos: DisplayPhoto[]) => Promise<void>;
}

export function PhotoViewer({
  photos,
  initialIndex,
  ownerLabel,
  onClose,
  onDelete,
}: PhotoViewerProps): ReactElement | null {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];
  const position = `Photo ${index + 1} of ${photos.length}`;
  useAnnouncement(photo && position);
  if (photo === undefined) return null;

  function stepIndex(offset: number): void {
    setSelectedIndex(index + offset);
    galleryRef.current?.setIndex(index + offset);
  }

  function openSyncStatus(): void {
    onClose();
    navigation.navigate('SyncStatus');
  }

  async function deletePhoto(deletedPhoto: DisplayPhoto): Promise<void> {
    await onDelete?.([deletedPhoto]);
    if (photos.length === 1) onClose();
  }

  const actions = (
    <>
      {onDelete && <DeletePhotoButton onDelete={() => deletePhoto(photo)} />}
      <IconButton icon="close" label="Close photo" onPress={onClose} />
    </>
  );

  return (
    <Overlay scheme="dark" onClose={onClose}>
      <StatusBar style="light" />
      <Screen>
        <Header isCompact title={ownerLabel} subtitle={position} actions={actions} />
        <PhotoGallery
          // The gallery keeps its own index and zoom, which a deletion invalidates.
          key={photos.length}
          galleryRef={galleryRef}
          photos={photos}
          initialIndex={index}
          onIndexChange={setSelectedIndex}
        />
        <View style={{ paddingBottom: bottom }}>
          <ContentColumn className="gap-3 py-3">
            <PhotoCaption
              photo={photo}
              isFirst={index === 0}
              isLast={index === photos.length - 1}
              onStep={stepIndex}
              onReviewFailure={openSyncStatus}
            />
          </ContentColumn>
        </View>
      </Screen>
      {/* The app's own host is behind this opaque layer. */}
      <ToastHost />
    </Overlay>
  );
}
