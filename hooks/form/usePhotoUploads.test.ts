import { act, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { PermissionDeniedError } from '@/services/device/permissions';
import { apiStandIn } from '@/test/apiStandIn';
import { buildPhoto } from '@/test/createTestDevice';
import { renderHookWithProviders } from '@/test/renderScreen';

import { usePhotoUploads, type PhotoUploads } from './usePhotoUploads';

const INITIAL_PHOTOS = ['a', 'b', 'c'].map((id) => ({ id, url: `/images/${id}` }));

function renderUploads(options: Partial<Parameters<typeof usePhotoUploads>[0]> = {}) {
  return renderHookWithProviders(() =>
    usePhotoUploads({ purpose: 'listing', maxCount: 3, ...options }),
  );
}

async function uploadPhotos(result: { current: PhotoUploads }, ...names: string[]) {
  act(() => void result.current.addPhotos(names.map((name) => buildPhoto(name))));
  await waitFor(() => expect(result.current.isUploading).toBe(false));
}

test('uploads photos in the order in which they were added', async () => {
  const { result } = await renderUploads();

  await uploadPhotos(result, 'front.jpg', 'back.jpg');

  expect(result.current.imageIds).toEqual(['image-1', 'image-2']);
});

test('keeps uploading the other photos when one fails', async () => {
  const restoreRoute = apiStandIn.override('POST /images', () => {
    restoreRoute();
    throw new Error('disk full');
  });
  const { result } = await renderUploads();

  await uploadPhotos(result, 'front.jpg', 'back.jpg');

  expect(result.current.photos.map((photo) => photo.status)).toEqual(['failed', 'uploaded']);
});

test('retries a failed photo', async () => {
  const restoreRoute = apiStandIn.fail('POST /images', 500);
  const { result } = await renderUploads();
  await uploadPhotos(result, 'front.jpg');
  restoreRoute();

  act(() => result.current.retryPhoto(result.current.photos[0]!.key));

  await waitFor(() => expect(result.current.imageIds).toEqual(['image-1']));
});

test('drops photos beyond the maximum count', async () => {
  const { result } = await renderUploads({ initialPhotos: INITIAL_PHOTOS.slice(0, 2) });

  await uploadPhotos(result, 'front.jpg', 'back.jpg');

  expect(result.current.imageIds).toEqual(['a', 'b', 'image-1']);
});

test('replaces the photo when the maximum count is 1', async () => {
  const { result } = await renderUploads({
    maxCount: 1,
    initialPhotos: INITIAL_PHOTOS.slice(0, 1),
  });

  await uploadPhotos(result, 'new.jpg');

  expect(result.current.imageIds).toEqual(['image-1']);
});

test('fails a photo that cannot be saved after its upload', async () => {
  const { result } = await renderUploads({ saveImage: () => Promise.reject(new Error('refused')) });

  await uploadPhotos(result, 'front.jpg');

  expect(result.current.hasFailed).toBe(true);
});

test('moves a photo to another index', async () => {
  const { result } = await renderUploads({ initialPhotos: INITIAL_PHOTOS });

  act(() => result.current.movePhoto('c', 0));

  expect(result.current.imageIds).toEqual(['c', 'a', 'b']);
});

test('offers Settings when the camera is refused', async () => {
  const { result, device } = await renderUploads();
  jest.mocked(device.photos.pickPhotos).mockRejectedValue(new PermissionDeniedError('camera'));

  await act(() => result.current.pickPhotos('camera'));

  expect(toast.error).toHaveBeenCalledWith(
    'Roadstead needs the camera to take photos. You can allow it in Settings.',
    expect.objectContaining({ action: expect.objectContaining({ label: 'Settings' }) }),
  );
});

test('counts as uploading while the chosen photos are being resized', async () => {
  const { result, device } = await renderUploads();
  jest.mocked(device.photos.pickPhotos).mockReturnValue(new Promise(() => undefined));

  act(() => void result.current.pickPhotos());

  expect(result.current.isUploading).toBe(true);
});
