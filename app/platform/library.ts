import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { LibraryService } from './types';

type PickerResult = ImagePicker.ImagePickerResult | ImagePicker.ImagePickerErrorResult | null;

function getAssetUris(result: PickerResult): string[] {
  if (result === null) return [];
  if ('code' in result)
    throw new Error(`Image picker failed with ${result.code}: ${result.message}`);
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

export const library: LibraryService = {
  async requestPermission() {
    // Android's photo picker needs no permission, and before Android 13 this request would ask
    // for write access to all shared storage.
    if (Platform.OS === 'android') return true;
    return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
  },

  async pickImages(selectionLimit) {
    // With `quality: 1` the picker copies each file instead of decoding all of them at once.
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
      quality: 1,
    });
    return getAssetUris(result);
  },

  getPendingImages: async () => getAssetUris(await ImagePicker.getPendingResultAsync()),
};
