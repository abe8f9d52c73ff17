import type { ErrorResponse } from './generated';

/** The error of every failed query, mutation, upload and download. */
export interface ApiError {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  /** The server's stable code, or `network_error`, `timeout` or `unknown_error`. */
  code: string;
  /** The server's error body, when the response had one. */
  body?: ErrorResponse;
}

export function isApiError(value: unknown): value is ApiError {
  return typeof value === 'object' && value !== null && 'status' in value && 'code' in value;
}

export function getErrorCode(error: unknown): string {
  return isApiError(error) ? error.code : 'unknown_error';
}

/** Whether the request failed without a response, so the server may not have received it. */
export function isConnectionError(error: unknown): boolean {
  return ['network_error', 'timeout'].includes(getErrorCode(error));
}

/** Whether the same request may succeed later: no response, a timeout, a rate limit or a 5xx. */
export function isTransientError({ status }: ApiError): boolean {
  return status === null || status === 408 || status === 429 || status >= 500;
}
