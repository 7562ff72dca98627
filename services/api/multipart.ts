import type { FileService, LocalFile } from '@/services/device/types';

/** Builds a multipart body with `file` under the field name `file`. */
export async function buildFormData(
  files: FileService,
  file: LocalFile,
  fields: Record<string, string> = {},
): Promise<FormData> {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  formData.append('file', await files.createUploadPart(file));
  return formData;
}
