import type { FileService, LocalFile } from '@/device/types';
import type { ImportKind, ImportPreview, ImportResult } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import type { ApiClient } from '@/lib/api/client';
import { AppError } from '@/lib/api/errors';

const UPLOAD_TIMEOUT_MS = 180_000;

export interface ImportRequest {
  kind: ImportKind;
  file: LocalFile;
  defaultMaterialId?: string;
}

export interface UploadContext {
  api: ApiClient;
  files: FileService;
  /** Called with the uploaded part of the file, from 0 to 1. */
  onProgress(fraction: number): void;
}

async function uploadWorkbook<Result>(
  path: string,
  { file, defaultMaterialId, fingerprint }: ImportRequest & { fingerprint?: string },
  { api, files, onProgress }: UploadContext,
): Promise<Result> {
  if (file.sizeBytes > LIMITS.maxImportBytes) {
    throw new AppError('workbook_too_large', `file has ${file.sizeBytes} bytes`, 413);
  }
  onProgress(0);
  const form = new FormData();
  await files.appendToForm(form, 'file', file);
  const response = await api.http.post<Result>(path, form, {
    params: { defaultMaterialId, fingerprint },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return response.data;
}

export function previewImport(
  request: ImportRequest,
  context: UploadContext,
): Promise<ImportPreview> {
  return uploadWorkbook(`/imports/${request.kind}/preview`, request, context);
}

export function applyImport(
  request: ImportRequest,
  { fingerprint }: ImportPreview,
  context: UploadContext,
): Promise<ImportResult> {
  return uploadWorkbook(`/imports/${request.kind}`, { ...request, fingerprint }, context);
}
