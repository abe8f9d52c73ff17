import type { ApiError } from './apiError';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string | null | undefined>;
  /** Marks a file transfer or a bulk write, which is exempt from the request timeout. */
  isLongRunning?: boolean;
  /** `stream` resolves to a ReadableStream, and sends no `body`. */
  responseType?: 'stream';
  onUploadProgress?: (fraction: number) => void;
  /** The arguments of a queueable mutation's hook. They are not sent. */
  editArguments?: unknown;
}

export interface RequestContext {
  token: string | null;
  organizationId: number | null;
  signal?: AbortSignal;
}

export type ApiResult =
  { data: unknown; error?: undefined } | { error: ApiError; data?: undefined };

/** Answers one request. It reports a failure in its result and never rejects. */
export type Transport = (request: ApiRequest, context: RequestContext) => Promise<ApiResult>;
