import type { LocalFile } from '@/services/device/types';

import type { ApiDependencies } from './baseQuery';
import { generatedApi, type ImagePurpose, type UploadedImage } from './generated';
import { buildFormData } from './multipart';

// The timeout covers the whole transfer, which outlasts the default on a weak signal.
const UPLOAD_TIMEOUT_MS = 60_000;

interface UploadPhotoArgs {
  file: LocalFile;
  purpose: ImagePurpose;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export const imagesApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<UploadedImage, UploadPhotoArgs>({
      async queryFn({ file, purpose, onProgress }, { extra }, _extraOptions, sendRequest) {
        const { device } = extra as ApiDependencies;
        const result = await sendRequest({
          url: '/images',
          method: 'POST',
          body: await buildFormData(device.files, file, { purpose }),
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
        });
        return result.error ? { error: result.error } : { data: result.data as UploadedImage };
      },
    }),
  }),
});

export const { useUploadPhotoMutation } = imagesApi;
