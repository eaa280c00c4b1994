import type { ApiClient } from '@/lib/api/client';
import { type AppError, toAppError } from '@/lib/api/errors';

const INTERNAL_SERVER_ERROR = 500;

/** The code of a 500 that left an entry pending while the rest went out, or null. */
export type DeferralCode = string | null;

/**
 * Returns `error` if the content of the request caused it, and throws otherwise: an outage or an
 * ended session must leave every entry pending, in order.
 */
export async function requireContentError(api: ApiClient, error: unknown): Promise<AppError> {
  const appError = toAppError(error);
  const isOutage = appError.isTemporary && appError.status !== INTERNAL_SERVER_ERROR;
  if (isOutage || appError.status === 401) throw appError;
  // A faulty proxy or server refuses an empty batch too.
  await api.post('/events', { body: { events: [] } });
  return appError;
}
