import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { pickDocument } from './pickDocument';
import type { FileService } from './types';

// Holds the photos of form drafts too. Stored URIs contain this name, so it cannot change.
const DURABLE_DIRECTORY_NAME = 'queued-uploads';

function getDurableDirectory(): Directory {
  return new Directory(Paths.document, DURABLE_DIRECTORY_NAME);
}

/** iOS moves the app's directories at an update, so a durable file is found again by its name. */
function resolveUri(storedUri: string): string {
  const [, fileName] = storedUri.split(`/${DURABLE_DIRECTORY_NAME}/`);
  return fileName ? new File(getDurableDirectory(), fileName).uri : storedUri;
}

export const fileService: FileService = {
  // React Native's FormData streams such an object from disk; the DOM typings know only Blob.
  createUploadPart: async ({ uri, name, mimeType }) =>
    ({ uri: resolveUri(uri), name, type: mimeType }) as unknown as Blob,

  async copyToDurableStorage(file) {
    const directory = getDurableDirectory();
    directory.create({ idempotent: true });
    const copy = new File(directory, `${randomUUID()}-${file.name}`);
    await new File(file.uri).copy(copy);
    return { ...file, uri: copy.uri };
  },

  resolveUri,

  async deleteDurableFile({ uri }) {
    const file = new File(resolveUri(uri));
    if (file.exists) file.delete();
  },

  async clearDurableStorage() {
    const directory = getDurableDirectory();
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  pickDocument,

  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
