import { Platform } from 'react-native';
import { type Asset, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import {
  PHOTO_MAX_SIZE,
  PHOTO_QUALITY,
  type PhotoPicker,
  type PickedPhoto,
} from '../types/adapters';

/** A `quality` below 1 makes both platforms re-encode even a small image, which drops its metadata. */
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_SIZE,
  maxHeight: PHOTO_MAX_SIZE,
  quality: PHOTO_QUALITY,
} as const;

/**
 * The library returns the original bytes for a GIF on iOS and after any exception on Android.
 * `timestamp` is the EXIF date of the returned file, so a re-encoded one has none.
 */
function isReencoded({
  uri,
  originalPath,
  type,
  timestamp,
  width = 0,
  height = 0,
}: Asset): boolean {
  return (
    !timestamp &&
    type !== 'image/gif' &&
    uri !== originalPath &&
    Math.min(width, height) > 0 &&
    Math.max(width, height) <= PHOTO_MAX_SIZE
  );
}

function toPickedPhoto(asset: Asset): PickedPhoto {
  const { uri, type, width, height } = asset;
  if (!uri || !isReencoded(asset)) {
    throw new Error(`Picked image (${type}, ${width}x${height}) was not re-encoded`);
  }
  // Every format but PNG becomes JPEG, whatever `type` and the file extension say.
  const format =
    type === 'image/png' ? { name: 'photo.png', type } : { name: 'photo.jpg', type: 'image/jpeg' };
  return { uri, formPart: { uri, ...format } };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    // `includeExtra` adds `timestamp`. On iOS it would also request access to the photo library.
    const options = { ...PICKER_OPTIONS, includeExtra: Platform.OS === 'android' };
    const response = await (source === 'camera'
      ? launchCamera({ ...options, presentationStyle: 'fullScreen' })
      : launchImageLibrary({ ...options, selectionLimit: maxCount }));
    const { assets = [], errorCode, errorMessage = 'no message' } = response;
    if (errorCode) {
      throw new Error(`Photo source ${source} failed with ${errorCode}: ${errorMessage}`);
    }
    // Android's document picker, the fallback on older phones, ignores `selectionLimit`.
    return assets.slice(0, maxCount).map(toPickedPhoto);
  },
};
