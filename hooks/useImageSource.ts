import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useApiUrl } from '@/providers/ApiUrlProvider';
import { buildAuthorizationHeader } from '@/services/api/httpClient';
import { useAppSelector } from '@/stores/hooks';
import { selectToken } from '@/stores/sessionSlice';

/**
 * Resolves a server-relative image `url` and adds the bearer header that private images need.
 * Any other URI, such as a local file, is returned unchanged and never receives the token.
 */
export function useImageSource(url: string, size: 'card' | 'full' = 'full'): ImageSource {
  const apiUrl = useApiUrl();
  const token = useAppSelector(selectToken);

  return useMemo(() => {
    if (!url.startsWith('/')) return { uri: url };
    return {
      uri: `${apiUrl}${url}${size === 'card' ? '?size=card' : ''}`,
      headers: token === null ? undefined : { Authorization: buildAuthorizationHeader(token) },
    };
  }, [apiUrl, size, token, url]);
}
