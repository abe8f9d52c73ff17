import { isConnectionError } from '@/lib/api/apiError';
import { invalidateServerData, sendRequest } from '@/lib/api/baseApi';
import type { ApiRequest } from '@/lib/api/transport';
import type { PickedFile } from '@/services/types';

import type { AppThunk } from './rootReducer';

export interface UploadOptions {
  path: string;
  /** Sent in the multipart field `file`. */
  file: PickedFile;
  fields?: Record<string, string>;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

function transferFile(request: ApiRequest, signal?: AbortSignal): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, extra) => {
    const { data, error } = await sendRequest(
      { ...request, isLongRunning: true },
      { dispatch, getState, extra, signal },
    );
    if (error) throw error;
    return data;
  };
}

/** Resolves to the response body, or rejects with an ApiError. */
export function uploadFile<Response>(options: UploadOptions): AppThunk<Promise<Response>> {
  return async (dispatch) => {
    const body = new FormData();
    Object.entries(options.fields ?? {}).forEach(([name, value]) => body.append(name, value));
    // The DOM types lack React Native's file reference.
    body.append('file', options.file.formPart as Blob);
    const request = {
      url: options.path,
      method: 'POST',
      body,
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: options.onProgress,
    };
    const response = await dispatch(transferFile(request, options.signal));
    dispatch(invalidateServerData());
    return response as Response;
  };
}

/**
 * Resolves to a connection ApiError if the server is unreachable, otherwise to `streamError`, which
 * does not distinguish a lost connection from a failed write.
 */
export function diagnoseDownloadError(streamError: unknown): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, extra) => {
    const { error } = await sendRequest({ url: '/health' }, { dispatch, getState, extra });
    return isConnectionError(error) ? error : streamError;
  };
}

/** Resolves to the response's body before it has arrived, or rejects with an ApiError. */
export function fetchFile(
  path: string,
  params?: ApiRequest['params'],
): AppThunk<Promise<ReadableStream<Uint8Array>>> {
  return async (dispatch) =>
    (await dispatch(
      transferFile({ url: path, params, responseType: 'stream' }),
    )) as ReadableStream<Uint8Array>;
}
