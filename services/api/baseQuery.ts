import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { DeviceServices } from '@/services/device/types';

import { toApiError, type ApiError } from './errors';
import { buildFormData, type Upload } from './multipart';

/** The store's extra argument, which thunks and queries receive. */
export interface ApiDependencies {
  apiUrl: string;
  device: DeviceServices;
  httpClient: AxiosInstance;
}

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'headers' | 'timeout' | 'onUploadProgress'
> {
  url: string;
  body?: unknown;
  /** Replaces `body` with a multipart one. */
  upload?: Upload;
}

export const axiosBaseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, upload, ...request },
  { extra, signal },
) => {
  const { device, httpClient } = extra as ApiDependencies;
  try {
    const data = upload ? await buildFormData(device.files, upload) : body;
    const response = await httpClient.request<unknown>({ ...request, data, signal });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};
