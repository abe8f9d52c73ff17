import type { UnknownAction } from '@reduxjs/toolkit';

import type { ApiError } from './apiError';
import { baseApi, SERVER_DATA_TAG } from './baseApi';

/** One page of a keyset-paginated list. */
export interface Page {
  items: unknown[];
  next_cursor?: string | null;
}

interface PagedListArguments {
  endpointName: string;
  filters: object;
}

interface PageEndpoint {
  initiate: (
    queryArguments: object,
    options: { subscribe: boolean; forceRefetch: boolean },
  ) => UnknownAction;
}

type PageResult = { data: Page; error?: ApiError };

/** Accumulates the pages of any generated endpoint that takes a `cursor` and returns a Page. */
export const pagedListApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPagedList: build.infiniteQuery<Page, PagedListArguments, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.next_cursor,
      },
      queryFn: async ({ queryArg: { endpointName, filters }, pageParam }, { dispatch }) => {
        const endpoint = (baseApi.endpoints as Record<string, PageEndpoint>)[endpointName];
        if (!endpoint) throw new Error(`endpointName "${endpointName}" is not registered`);
        const request = endpoint.initiate(
          { ...filters, cursor: pageParam ?? undefined },
          { subscribe: false, forceRefetch: true },
        );
        const { data, error } = (await dispatch(request)) as unknown as PageResult;
        return error ? { error } : { data };
      },
      providesTags: [SERVER_DATA_TAG],
    }),
  }),
});
