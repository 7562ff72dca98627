import { pickDocument } from '@/services/device/pickDocument';
import type { FileService, LocalFile } from '@/services/device/types';

async function readBlob({ uri }: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const browserFileService: FileService = {
  createUploadPart: async (file) =>
    new File([await readBlob(file)], file.name, { type: file.mimeType }),
  // A data URL holds the bytes itself, so it lasts exactly as long as the state that refers to it.
  copyToDurableStorage: async (file) => ({
    ...file,
    uri: await encodeDataUrl(await readBlob(file)),
  }),
  deleteDurableFile: () => Promise.resolve(),
  clearDurableStorage: () => Promise.resolve(),
  pickDocument,
  async shareFile({ name, mimeType, bytes }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    anchor.download = name;
    anchor.click();
  },
};
