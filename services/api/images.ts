import type { LocalFile } from '@/services/device/types';

import { generatedApi, type ImagePurpose, type UploadedImage } from './generated';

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
      query: ({ file, purpose, onProgress }) => ({
        url: '/images',
        method: 'POST',
        upload: { file, fields: { purpose } },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      }),
    }),
  }),
});

export const { useUploadPhotoMutation } = imagesApi;
