import { type ApiError, isTransientError } from '@/lib/api/apiError';

/** Whether the queue keeps its edits and tries again: later, or after the user signs in again. */
export function isRetryableError(error: ApiError): boolean {
  return isTransientError(error) || error.status === 401;
}
