import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { pickDocument } from './pickDocument';
import type { FileService } from './types';

function getDurableDirectory(): Directory {
  return new Directory(Paths.document, 'queued-uploads');
}

export const fileService: FileService = {
  // React Native's FormData streams such an object from disk; the DOM typings know only Blob.
  createUploadPart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType }) as unknown as Blob,

  async copyToDurableStorage(file) {
    const directory = getDurableDirectory();
    directory.create({ idempotent: true });
    const copy = new File(directory, `${randomUUID()}-${file.name}`);
    await new File(file.uri).copy(copy);
    return { ...file, uri: copy.uri };
  },

  async deleteDurableFile({ uri }) {
    const file = new File(uri);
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
