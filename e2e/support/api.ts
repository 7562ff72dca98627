import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { APIRequestContext } from '@playwright/test';

import type { ImagePurpose, UploadedImage } from '@/services/api/generated';

import { API_URL } from './environment';

export const PHOTO_PATHS = [1, 2, 3, 4].map((index) =>
  path.join(__dirname, `../../dev/assets/camera-${index}.jpg`),
);

export const LICENCE_PATH = path.join(__dirname, '../assets/licence.jpg');

type FetchOptions = Parameters<APIRequestContext['fetch']>[1];

/** Arranges a test's data through the real API. Every method throws unless the status is 2xx. */
export class ApiClient {
  private uploadCount = 0;

  constructor(
    private readonly request: APIRequestContext,
    private readonly token?: string,
  ) {}

  get<Result>(url: string, params?: Record<string, string | number | boolean>) {
    return this.send<Result>(url, { method: 'GET', params });
  }

  post<Result>(url: string, data?: object) {
    return this.send<Result>(url, { method: 'POST', data });
  }

  put<Result>(url: string, data?: object) {
    return this.send<Result>(url, { method: 'PUT', data });
  }

  patch<Result>(url: string, data?: object) {
    return this.send<Result>(url, { method: 'PATCH', data });
  }

  delete<Result>(url: string) {
    return this.send<Result>(url, { method: 'DELETE' });
  }

  /** Successive uploads show different sides of one car, unless `filePath` is given. */
  uploadImage(
    purpose: ImagePurpose,
    filePath = PHOTO_PATHS[this.uploadCount++ % PHOTO_PATHS.length]!,
  ) {
    const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: readFileSync(filePath) };
    return this.send<UploadedImage>('/images', { method: 'POST', multipart: { file, purpose } });
  }

  private async send<Result>(url: string, options: FetchOptions): Promise<Result> {
    const response = await this.request.fetch(API_URL + url, {
      ...options,
      headers: this.token ? { Authorization: `Bearer ${this.token}` } : {},
      // The server may close an idle keep-alive connection just as it is reused.
      maxRetries: 1,
    });
    const body = await response.text();
    if (!response.ok())
      throw new Error(`${options?.method} ${url} answered ${response.status()}: ${body}`);
    return body ? JSON.parse(body) : (undefined as Result);
  }
}

export async function getServerTime(api: ApiClient): Promise<Date> {
  return new Date((await api.get<{ currentTime: string }>('/dev/clock')).currentTime);
}
