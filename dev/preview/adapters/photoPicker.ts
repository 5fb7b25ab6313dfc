import {
  PHOTO_MAX_SIZE,
  PHOTO_QUALITY,
  type PhotoPicker,
  type PickedPhoto,
} from '../../../src/types/adapters';

/** Re-encoding also removes the metadata. */
async function resizePhoto(file: File): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_MAX_SIZE / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return { uri: URL.createObjectURL(blob), formPart: blob };
}

export const previewPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: source === 'library',
    });
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    return Promise.all([...(input.files ?? [])].slice(0, maxCount).map(resizePhoto));
  },
};
