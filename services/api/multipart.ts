import type { FileService, LocalFile } from '@/services/device/types';

export interface Upload {
  file: LocalFile;
  fields?: Record<string, string>;
}

/** Builds a multipart body with `file` under the field name `file`. */
export async function buildFormData(
  files: FileService,
  { file, fields = {} }: Upload,
): Promise<FormData> {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  formData.append('file', await files.createUploadPart(file));
  return formData;
}
