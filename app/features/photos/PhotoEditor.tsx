import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, showToast, Spinner, Touchable } from '@/components';

import { LibraryDeniedSheet } from './components/LibraryDeniedSheet';
import { MAX_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE } from './photoRules';
import { PhotoStrip } from './PhotoStrip';
import type { PhotoTarget } from './types';
import { useLibraryPicker } from './useLibraryPicker';
import { useIsImporting } from './usePhotoImport';
import { usePhotoList } from './usePhotoList';

/** The photos of a unit check, a task or a task form, with the controls to add and delete them. */
export function PhotoEditor({ target }: { target: PhotoTarget }): ReactElement {
  const navigation = useNavigation();
  const { photos = [], deletePhotos } = usePhotoList(target);
  const picker = useLibraryPicker(target, photos.length);
  const isImporting = useIsImporting(target);

  function openCamera(): void {
    if (photos.length >= MAX_PHOTO_COUNT) showToast(PHOTO_LIMIT_MESSAGE, 'info');
    else navigation.navigate('Camera', target);
  }

  return (
    <View>
      <PhotoStrip photos={photos} ownerLabel={target.ownerLabel} onDelete={deletePhotos}>
        <AddTile icon="camera-outline" label="Open camera" onPress={openCamera} />
        <AddTile icon="images-outline" label="Choose from library" onPress={picker.openLibrary} />
        {isImporting && (
          <View className="aspect-square w-full items-center justify-center rounded-field bg-inset">
            <Spinner label="Adding photo" />
          </View>
        )}
      </PhotoStrip>
      <LibraryDeniedSheet picker={picker} onOpenCamera={openCamera} />
    </View>
  );
}

interface AddTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function AddTile({ icon, label, onPress }: AddTileProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="aspect-square w-full items-center justify-center rounded-field border-[1.5px] border-dashed border-outline"
    >
      <Icon name={icon} size={26} color="accent" />
    </Touchable>
  );
}
