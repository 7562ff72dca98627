import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { pickDocument } from '@/services/device/pickDocument';
import type { FileService, LocalFile } from '@/services/device/types';

// localStorage holds 5 MB, which must take all the photos of a handover.
const STORED_PHOTO_WIDTH = 720;
const STORED_PHOTO_QUALITY = 0.5;

/** A data URL holds the bytes itself, so it lasts exactly as long as the state that refers to it. */
async function encodeAsDataUrl(photo: LocalFile): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(photo.uri).resize({ width: STORED_PHOTO_WIDTH });
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: STORED_PHOTO_QUALITY,
    base64: true,
  });
  return { ...photo, uri: `data:image/jpeg;base64,${base64}` };
}

export const browserFileService: FileService = {
  async createUploadPart({ uri, name, mimeType }) {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type: mimeType });
  },
  copyToDurableStorage: encodeAsDataUrl,
  resolveUri: (storedUri) => storedUri,
  deleteDurableFile: () => Promise.resolve(),
  clearDurableStorage: () => Promise.resolve(),
  pickDocument,
  async shareFile({ name, mimeType, bytes }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    anchor.download = name;
    anchor.click();
  },
};
