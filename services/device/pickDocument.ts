import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from './types';

export async function pickDocument(mimeTypes: string[]): Promise<LocalFile | null> {
  const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? 'application/octet-stream',
  };
}
