import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalFile } from './types';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encodes an image as a JPEG whose long side is at most 1600 px. It never enlarges. */
export async function resizePhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // Pickers may report dimensions before EXIF rotation, or none; the decoded image is upright.
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();

  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const resized = await context.renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  resized.release();
  context.release();
  return { uri: saved.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}
