import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { pagedListApi, type Page } from '@/lib/api/pagedListApi';

interface PagedEndpoint<Arguments, ListPage> {
  name: string;
  Types: { QueryArg: Arguments; ResultType: ListPage };
}

/** The first page's fields, such as totals, with the items of every loaded page. */
function mergePages<ListPage extends Page>(pages: Page[] | undefined): ListPage | undefined {
  return pages && ({ ...pages[0], items: pages.flatMap((page) => page.items) } as ListPage);
}

/**
 * Loads a keyset-paginated list. Spread `listProps` onto ListScreen, and pass the result to
 * ScreenState as its `query`.
 */
export function usePagedList<Arguments, ListPage extends Page>(
  endpoint: PagedEndpoint<Arguments, ListPage>,
  filters: Omit<NoInfer<Arguments>, 'cursor'> | SkipToken,
) {
  const query = pagedListApi.useGetPagedListInfiniteQuery(
    filters === skipToken ? skipToken : { endpointName: endpoint.name, filters },
  );
  // The previous filters' rows stay visible while the new ones load, so typing does not flicker.
  const pages = (query.isFetching ? query.data : query.currentData)?.pages;
  const data = useMemo(() => mergePages<ListPage>(pages), [pages]);

  return {
    data,
    currentData: query.currentData && data,
    error: query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
    listProps: {
      items: (data?.items ?? []) as ListPage['items'],
      isLoadingMore: query.isFetchingNextPage,
      onRefresh: query.refetch,
      onEndReached: () => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      },
    },
  };
}
