import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError } from './permissions';
import { photoService } from './photos';
import { resizePhoto } from './resizePhoto';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockDecodedSize(width: number, height: number) {
  const resize = jest.fn();
  jest.mocked(ImageManipulator.manipulate).mockImplementation((uri) => {
    const image = { width, height, release() {}, saveAsync: async () => ({ uri: `${uri}.jpg` }) };
    return { resize, release() {}, renderAsync: async () => image };
  });
  return resize;
}

describe('resizePhoto', () => {
  test.each([
    [4032, 3024, { width: 1600 }],
    [3024, 4032, { height: 1600 }],
  ])('limits the long side of a %i × %i photo', async (width, height, expectedSize) => {
    const resize = mockDecodedSize(width, height);

    await resizePhoto('file:///photo');

    expect(resize).toHaveBeenCalledWith(expectedSize);
  });

  test('does not enlarge a small photo', async () => {
    const resize = mockDecodedSize(1600, 900);

    await resizePhoto('file:///photo');

    expect(resize).not.toHaveBeenCalled();
  });
});

describe('pickPhotos', () => {
  test('returns JPEG copies up to the limit, which some Android pickers ignore', async () => {
    mockDecodedSize(800, 600);
    const assets = [{ uri: 'file:///a.heic' }, { uri: 'file:///b.png' }, { uri: 'file:///c.png' }];
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

    const photos = await photoService.pickPhotos({ source: 'library', limit: 2 });

    expect(photos).toEqual([
      { uri: 'file:///a.heic.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' },
      { uri: 'file:///b.png.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' },
    ]);
  });

  test('returns no photos when the user cancels', async () => {
    jest
      .mocked(ImagePicker.launchImageLibraryAsync)
      .mockResolvedValue({ canceled: true, assets: null });

    expect(await photoService.pickPhotos({ source: 'library', limit: 2 })).toEqual([]);
  });

  test('returns a photo from the camera once its permission is granted', async () => {
    mockDecodedSize(800, 600);
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
    jest
      .mocked(ImagePicker.launchCameraAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///raw' }] });

    const photos = await photoService.pickPhotos({ source: 'camera', limit: 1 });

    expect(photos).toMatchObject([{ uri: 'file:///raw.jpg' }]);
  });

  test('rejects when the camera permission is refused', async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

    await expect(photoService.pickPhotos({ source: 'camera', limit: 1 })).rejects.toEqual(
      new PermissionDeniedError('camera'),
    );
  });
});
