import { isConnectionError } from '@/lib/api/apiError';
import { sendRequest } from '@/lib/api/baseApi';
import type { ApiResult } from '@/lib/api/transport';

import { selectIsOnline } from './connectivitySlice';
import type { AppStore } from './createStore';
import type { RequestHandler } from './dependencies';
import { applyEdits } from './editQueue/applyEdits';
import type { EditQueue } from './editQueue/EditQueue';
import { findEditDefinition } from './editQueue/queueableEndpoints';
import { selectPendingEdits } from './editQueue/selectors';
import { getCacheScope } from './persistence/cacheScope';
import { getResponseKey, type ResponseCache } from './persistence/ResponseCache';

/** Responses that prove that the stored one must not be shown again. */
const REFUSAL_STATUSES = [402, 403, 404];

/**
 * Sends queueable mutations through `editQueue`. Answers queries from `cache` while offline, and
 * applies the pending edits to every response, so that a dropped edit needs no rollback.
 */
export function createOfflineRequestHandler(
  store: AppStore,
  cache: ResponseCache,
  editQueue: EditQueue,
): RequestHandler {
  const getScope = () => getCacheScope(store.getState().session);

  function readOfflineResult(key: string): ApiResult | undefined {
    const data = selectIsOnline(store.getState()) ? undefined : cache.getResponse(key);
    return data === undefined ? undefined : { data };
  }

  const fetchResponse: RequestHandler = async (request, environment) => {
    const key = getResponseKey(request);
    const scope = getScope();
    if (!key || !scope) return sendRequest(request, environment);
    const offlineResult = readOfflineResult(key);
    if (offlineResult) return offlineResult;

    const result = await sendRequest(request, environment);
    if (scope !== getScope()) return result;
    if (!result.error) cache.setResponse(scope, key, environment.endpoint, result.data);
    else if (isConnectionError(result.error)) return readOfflineResult(key) ?? result;
    else if (REFUSAL_STATUSES.includes(result.error.status ?? 0)) cache.removeResponse(key);
    return result;
  };

  return async (request, environment) => {
    const { endpoint, type } = environment;
    if (type === 'mutation') {
      const definition = findEditDefinition(endpoint);
      return definition
        ? editQueue.submitEdit(endpoint, definition, request)
        : sendRequest(request, environment);
    }
    const result = await fetchResponse(request, environment);
    if (result.error) return result;
    const state = store.getState();
    return { data: applyEdits(result.data, endpoint, selectPendingEdits(state), { cache, store }) };
  };
}
