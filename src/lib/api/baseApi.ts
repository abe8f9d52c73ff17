import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import { serverReachabilityChanged } from '@/store/connectivitySlice';
import type { StoreDependencies } from '@/store/dependencies';
import { organizationSelected, sessionExpired, type SessionState } from '@/store/sessionSlice';

import { isConnectionError, type ApiError } from './apiError';
import type { ApiRequest, ApiResult } from './transport';

/** The tag that every query provides, so one invalidation refreshes everything on screen. */
export const SERVER_DATA_TAG = 'ServerData';

/** Mutations whose duration grows with the row count of an uploaded file. */
const LONG_RUNNING_ENDPOINTS = ['applyProductImport', 'undoProductImport'];

interface RequestState {
  session: SessionState;
  connectivity: { isServerReachable: boolean };
}

interface RequestEnvironment {
  dispatch: (action: UnknownAction) => unknown;
  getState: () => unknown;
  extra: unknown;
  signal?: AbortSignal;
}

/** Sends a request through the store's transport with the session's credentials. */
export async function sendRequest(
  request: ApiRequest,
  { dispatch, getState, extra, signal }: RequestEnvironment,
  targetOrganizationId?: number,
): Promise<ApiResult> {
  const getRootState = getState as () => RequestState;
  const getSession = () => getRootState().session;
  const { token } = getSession();
  const organizationId = targetOrganizationId ?? getSession().organizationId;
  const { transport } = extra as StoreDependencies;
  const result = await transport(request, { token, organizationId, signal });

  // A late response for a previous session or organization must not affect the current one.
  const session = getSession();
  if (token === null || token !== session.token || !result.error) return result;
  const { status, code } = result.error;
  const isCurrentOrganization = organizationId && organizationId === session.organizationId;
  if (status === 401) dispatch(sessionExpired());
  else if (code === 'organization_not_found' && isCurrentOrganization) {
    dispatch(organizationSelected(null));
  } else if (
    code === 'network_error' &&
    !signal?.aborted &&
    getRootState().connectivity.isServerReachable
  ) {
    // One failed request does not prove that the server is unreachable.
    const probe = await transport({ url: '/health' }, { token: null, organizationId: null });
    if (isConnectionError(probe.error)) dispatch(serverReachabilityChanged(false));
  }
  return result;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, environment) => {
  const { handleRequest = sendRequest } = environment.extra as StoreDependencies;
  const isLongRunning = LONG_RUNNING_ENDPOINTS.includes(environment.endpoint);
  return handleRequest(isLongRunning ? { ...request, isLongRunning } : request, environment);
};

export const baseApi = createApi({
  baseQuery,
  tagTypes: [SERVER_DATA_TAG],
  keepUnusedDataFor: 300,
  endpoints: () => ({}),
});

/** Refetches the queries that are on screen and discards the other cached responses. */
export function invalidateServerData() {
  return baseApi.util.invalidateTags([SERVER_DATA_TAG]);
}
