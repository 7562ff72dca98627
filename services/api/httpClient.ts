import axios, { isAxiosError, type AxiosInstance } from 'axios';

import { createApiError, toApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  apiUrl: string;
  getToken: () => string | null;
  isNetworkConnected: () => boolean;
  onUnauthorized: () => void;
  onReachabilityChange: (isReachable: boolean) => void;
  /** Receives the `Date` header of each successful response, in milliseconds. */
  onServerTime: (serverTimeMs: number) => void;
}

export function buildAuthorizationHeader(token: string): string {
  return `Bearer ${token}`;
}

/** Creates the client for every API call. Its requests reject with an `ApiError`. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list from repeated keys (`id=1&id=2`), without brackets.
    paramsSerializer: { indexes: null },
  });

  // A late 401 for a session that has already ended must not end the current one.
  function rejectsCurrentSession(error: unknown): boolean {
    const token = options.getToken();
    return (
      token !== null &&
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === buildAuthorizationHeader(token)
    );
  }

  client.interceptors.request.use((config) => {
    if (!options.isNetworkConnected()) return Promise.reject(createApiError('unreachable'));
    const token = options.getToken();
    if (token !== null) config.headers.Authorization = buildAuthorizationHeader(token);
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      options.onReachabilityChange(true);
      const serverTimeMs = Date.parse(response.headers.date);
      if (!Number.isNaN(serverTimeMs)) options.onServerTime(serverTimeMs);
      return response;
    },
    (error: unknown) => {
      const apiError = toApiError(error);
      if (apiError.kind === 'unreachable') options.onReachabilityChange(false);
      if (apiError.kind === 'response') options.onReachabilityChange(true);
      if (rejectsCurrentSession(error)) options.onUnauthorized();
      return Promise.reject(apiError);
    },
  );

  return client;
}
