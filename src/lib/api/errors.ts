import { isAxiosError } from 'axios';

import type { ErrorBody } from '@/generated/api';
import { findErrorMessage } from '@/locales/errorMessages';
import { i18n } from '@/locales/i18n';

/** A failure with a `code` that the catalogs word. `status` is null when no server answered. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    detail: string,
    readonly status: number | null = null,
    readonly body: Partial<ErrorBody> = {},
  ) {
    super(detail);
  }

  /** Whether the same request may succeed later without any change. */
  get isTemporary(): boolean {
    return this.status === null || this.status >= 500 || [408, 429].includes(this.status);
  }
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!isAxiosError<Partial<ErrorBody> | null>(error))
    return new AppError('unknown', String(error));
  if (!error.response) return new AppError('unreachable', error.message);
  const { status, data } = error.response;
  // A proxy in front of the server answers in a format of its own.
  const fallbackCode = status === 413 ? 'body_too_large' : 'server_error';
  return new AppError(
    data?.code ?? fallbackCode,
    data?.detail ?? error.message,
    status,
    data ?? {},
  );
}

export function describeErrorCode(code: string): string {
  return findErrorMessage(code) ?? i18n.t('errors.unknown');
}

export function describeError(error: unknown): string {
  return describeErrorCode(toAppError(error).code);
}
