import { mergeSync } from '@/lib/account/mergeSync';
import { isConnectionError } from '@/lib/api/apiError';
import { baseApi, invalidateServerData, SERVER_DATA_TAG } from '@/lib/api/baseApi';
import type { SyncResponse } from '@/lib/api/generated';

import { selectIsDeviceOnline } from './connectivitySlice';
import type { AppThunk, RootState } from './rootReducer';
import { organizationResolved } from './sessionSlice';

/** Keeps the complete GET /sync state in one cache entry, and requests only what has changed. */
export const accountSyncApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    syncAccount: build.query<SyncResponse, void>({
      queryFn: async (_, { getState, dispatch, signal }, __, baseQuery) => {
        const previous: SyncResponse | undefined = selectSync(getState() as RootState);
        const result = await baseQuery({
          url: '/sync',
          params: { since_version: previous?.version },
        });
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

export function selectIsOnline(state: RootState): boolean {
  return selectIsDeviceOnline(state) && !isConnectionError(selectSyncQuery(state).error);
}

/** Changes whenever another query's response may have changed. */
function selectDataRevision(state: RootState): string {
  const sync = selectSync(state);
  const dates = sync?.marketplaces.map(({ today }) => today);
  return JSON.stringify([
    sync?.version,
    sync?.account.tier,
    sync?.account.role,
    dates,
    selectIsOnline(state),
  ]);
}

/** Syncs now, then refreshes the other queries if the server's data has changed. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousRevision = selectDataRevision(getState());
    const { error } = await dispatch(
      accountSyncApi.endpoints.syncAccount.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    if (!error && selectDataRevision(getState()) !== previousRevision)
      dispatch(invalidateServerData());
  };
}
