import { mergeSync } from '@/lib/account/mergeSync';
import { isConnectionError, type ApiError } from '@/lib/api/apiError';
import { baseApi, invalidateServerData, sendRequest, SERVER_DATA_TAG } from '@/lib/api/baseApi';
import type { SyncResponse } from '@/lib/api/generated';

import { serverReachabilityChanged } from './connectivitySlice';
import type { AppThunk, RootState } from './rootReducer';
import { organizationResolved } from './sessionSlice';

const GATEWAY_STATUSES = [502, 503, 504];

function isServerDown(error: ApiError | undefined): boolean {
  return isConnectionError(error) || GATEWAY_STATUSES.includes(error?.status ?? 0);
}

/** Keeps the complete GET /sync state in one cache entry, and requests only what has changed. */
export const accountSyncApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    syncAccount: build.query<SyncResponse, void>({
      queryFn: async (_, environment) => {
        const { getState, dispatch, signal } = environment;
        const previous: SyncResponse | undefined = selectSync(getState() as RootState);
        const result = await sendRequest(
          { url: '/sync', params: { since_version: previous?.version } },
          environment,
        );
        if (!signal.aborted) dispatch(serverReachabilityChanged(!isServerDown(result.error)));
        if (result.error) return { error: result.error };
        const response = result.data as SyncResponse;
        if (!signal.aborted) dispatch(organizationResolved(response.account.organization_id));
        return { data: mergeSync(previous, response) };
      },
      providesTags: [SERVER_DATA_TAG],
    }),
  }),
});

const selectSyncQuery = accountSyncApi.endpoints.syncAccount.select();

export function selectSync(state: RootState): SyncResponse | undefined {
  return selectSyncQuery(state).data;
}

/** Changes whenever another query's response may have changed. */
function selectDataRevision(state: RootState): string {
  const sync = selectSync(state);
  const dates = sync?.marketplaces.map(({ today }) => today);
  return JSON.stringify([sync?.version, sync?.account.tier, sync?.account.role, dates]);
}

export function syncAccount() {
  const options = { subscribe: false, forceRefetch: true };
  return accountSyncApi.endpoints.syncAccount.initiate(undefined, options);
}

/** Refetches the sync and the queries on screen. Resolves when their responses have arrived. */
export function refetchServerData(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // An invalidation is delayed while queries run, so its refetches could not be awaited.
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    dispatch(invalidateServerData());
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  };
}

/** Syncs now, then refreshes the other queries if the server's data has changed. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousRevision = selectDataRevision(getState());
    const { error } = await dispatch(syncAccount());
    if (!error && selectDataRevision(getState()) !== previousRevision)
      dispatch(invalidateServerData());
  };
}
