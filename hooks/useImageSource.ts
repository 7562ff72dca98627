import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useApiUrl } from '@/providers/ApiUrlProvider';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { buildAuthorizationHeader } from '@/services/api/httpClient';
import { useAppSelector } from '@/stores/hooks';
import { selectToken } from '@/stores/sessionSlice';

/**
 * Resolves a server-relative image `url` and adds the bearer header that private images need.
 * Any other URI, such as a local file, never receives the token.
 */
export function useImageSource(url: string, size: 'card' | 'full' = 'full'): ImageSource {
  const apiUrl = useApiUrl();
  const { files } = useDeviceServices();
  const token = useAppSelector(selectToken);

  return useMemo(() => {
    if (!url.startsWith('/')) return { uri: files.resolveUri(url) };
    return {
      uri: `${apiUrl}${url}${size === 'card' ? '?size=card' : ''}`,
      headers: token === null ? undefined : { Authorization: buildAuthorizationHeader(token) },
    };
  }, [apiUrl, files, size, token, url]);
}
