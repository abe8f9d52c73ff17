import type { RootState } from '../rootReducer';

/** The queries in memory. Unlike the stored responses, they include searches and later pages. */
export function listLoadedQueries(state: RootState) {
  return Object.values(state.api.queries).flatMap((query) => {
    if (!query?.endpointName || query.data === undefined) return [];
    const { endpointName, originalArgs: queryArguments, data } = query;
    const isPaged = endpointName === 'getPagedList';
    return {
      endpointName,
      queryArguments,
      data,
      /** The endpoint that produced the responses. */
      sourceEndpointName: isPaged
        ? (queryArguments as { endpointName: string }).endpointName
        : endpointName,
      getResponses: (queryData: unknown) =>
        isPaged ? (queryData as { pages: unknown[] }).pages : [queryData],
    };
  });
}
