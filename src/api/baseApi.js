import { createApi } from '@reduxjs/toolkit/query/react';
import { sendApiRequest } from './baseQuery';

/** generated/endpoints.js injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  refetchOnReconnect: true,
  // By default, one slow request would delay every refetch that a socket frame causes.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
