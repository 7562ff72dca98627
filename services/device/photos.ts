import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError } from './permissions';
import { resizePhoto } from './resizePhoto';
import type { LocalFile, PhotoService } from './types';

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('camera');
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
}

// The system picker runs outside the app, so it needs no permission.
function launchLibrary(limit: number): Promise<ImagePicker.ImagePickerResult> {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
}

export const photoService: PhotoService = {
  async pickPhotos({ source, limit }) {
    const result = await (source === 'camera' ? launchCamera() : launchLibrary(limit));
    if (result.canceled) return [];

    // One at a time: twenty decoded camera photos do not fit in a phone's memory.
    const photos: LocalFile[] = [];
    for (const asset of result.assets.slice(0, limit)) {
      photos.push(await resizePhoto(asset.uri));
    }
    return photos;
  },
};
