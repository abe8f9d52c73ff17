import { create, isAxiosError } from 'axios';
import { fetch, type FetchRequestInit } from 'expo/fetch';

import type { ApiError } from './apiError';
import type { ErrorResponse } from './generated';
import type { ApiResult, Transport } from './transport';

const REQUEST_TIMEOUT_MS = 15_000;

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body;
}

function createResponseError(status: number, body: unknown): ApiError {
  return isErrorResponse(body)
    ? { status, code: body.code, body }
    : { status, code: 'unknown_error' };
}

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return { status: null, code: 'unknown_error' };
  if (!error.response) {
    return { status: null, code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error' };
  }
  return createResponseError(error.response.status, error.response.data);
}

/** XMLHttpRequest, which axios uses, buffers a whole response in memory. */
async function fetchStream(url: string, options: FetchRequestInit): Promise<ApiResult> {
  const response = await fetch(url, options).catch(() => null);
  if (!response) return { error: { status: null, code: 'network_error' } };
  if (response.ok) return { data: response.body };
  return { error: createResponseError(response.status, await response.json().catch(() => null)) };
}

export function createHttpTransport(apiUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): Transport {
  const client = create({
    baseURL: apiUrl,
    // FastAPI reads a list from a repeated key without brackets.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  return async (request, { token, organizationId, signal }) => {
    const { onUploadProgress } = request;
    const credentialHeaders: Record<string, string> = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(organizationId && { 'X-Organization-Id': String(organizationId) }),
    };
    if (request.responseType === 'stream') {
      return fetchStream(client.getUri({ url: request.url, params: request.params }), {
        headers: credentialHeaders,
        signal,
      });
    }
    try {
      const response = await client.request({
        url: request.url,
        method: request.method,
        params: request.params,
        data: request.body,
        headers: {
          ...request.headers,
          ...credentialHeaders,
        },
        timeout: request.isLongRunning ? 0 : timeoutMs,
        onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
        signal,
      });
      return { data: response.data };
    } catch (error) {
      return { error: convertToApiError(error) };
    }
  };
}
