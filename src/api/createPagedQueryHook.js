import { useMemo } from 'react';
import { api } from './generated/endpoints';

function injectInfiniteEndpoint(endpointName) {
  const infiniteEndpointName = `${endpointName}Pages`;
  if (!api.endpoints[infiniteEndpointName]) {
    api.enhanceEndpoints({
      endpoints: {
        [endpointName]: ({ query, providesTags }) =>
          api.injectEndpoints({
            endpoints: (build) => ({
              [infiniteEndpointName]: build.infiniteQuery({
                infiniteQueryOptions: {
                  initialPageParam: '',
                  getNextPageParam: (page) => page.nextCursor,
                },
                query: ({ queryArg, pageParam }) =>
                  query({ ...queryArg, cursor: pageParam || undefined }),
                providesTags,
              }),
            }),
          }),
      },
    });
  }
  return api.endpoints[infiniteEndpointName];
}

/**
 * Creates a hook that pages through a generated list endpoint, such as 'listOrders'.
 * The hook returns RTK Query's infinite query result plus `items`, for `<PagedList>`.
 */
export function createPagedQueryHook(endpointName) {
  const { useInfiniteQuery } = injectInfiniteEndpoint(endpointName);
  return function usePagedQuery(queryArgument = {}, options = undefined) {
    const query = useInfiniteQuery(queryArgument, options);
    const items = useMemo(
      () => query.currentData?.pages.flatMap((page) => page.items),
      [query.currentData],
    );
    return { ...query, items };
  };
}
