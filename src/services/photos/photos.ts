import {Image} from 'expo-image';
import {ImageManipulator} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import {deletePhotosExcept, photoAddress, storePhoto} from './photoFiles';

const SIDE = 512;

export type PhotoSource = 'camera' | 'gallery';
export type PickedPhoto = {photoUri: string} | 'cancelled' | 'denied';

export type Photos = {
  pick: (source: PhotoSource) => Promise<PickedPhoto>;
  /** The photo that was being taken when Android destroyed the app's screen. */
  recover: () => Promise<PickedPhoto>;
  address: (photoUri: string) => string;
  /** Deletes every other photo, and the picker's copies. */
  keepOnly: (photoUri: string | null) => void;
  clearImageCaches: () => Promise<void>;
};

/** The middle square at 512 px. Drawing it anew drops every tag, location included. */
async function keep(
  result: ImagePicker.ImagePickerResult,
): Promise<PickedPhoto> {
  const asset = result.assets?.[0];
  if (!asset) return 'cancelled';
  // The picker's own width and height can ignore the photo's rotation.
  const upright = await ImageManipulator.manipulate(asset.uri).renderAsync();
  const side = Math.min(upright.width, upright.height);
  const square = await ImageManipulator.manipulate(upright)
    .crop({
      originX: Math.floor((upright.width - side) / 2),
      originY: Math.floor((upright.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({width: SIDE})
    .renderAsync();
  upright.release();
  return {photoUri: await storePhoto(square)};
}

export const photos: Photos = {
  async pick(source) {
    if (source === 'gallery') {
      return keep(await ImagePicker.launchImageLibraryAsync());
    }
    const {granted} = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? keep(await ImagePicker.launchCameraAsync()) : 'denied';
  },

  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? keep(result) : 'cancelled';
  },

  address: photoUri => photoAddress(photoUri),
  keepOnly: photoUri => deletePhotosExcept(photoUri),

  async clearImageCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
