import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { DeviceServices } from '@/services/device/types';

import { toApiError, type ApiError } from './errors';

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
}

export const axiosBaseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...request },
  { extra, signal },
) => {
  const { httpClient } = extra as ApiDependencies;
  try {
    const response = await httpClient.request<unknown>({ ...request, data: body, signal });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};
