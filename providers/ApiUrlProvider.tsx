import { createContext, use } from 'react';

const ApiUrlContext = createContext<string | null>(null);

export const ApiUrlProvider = ApiUrlContext.Provider;

/** The API's origin, without a trailing slash. */
export function useApiUrl(): string {
  const apiUrl = use(ApiUrlContext);
  if (apiUrl === null) throw new Error('useApiUrl must be called inside ApiUrlProvider');
  return apiUrl;
}
