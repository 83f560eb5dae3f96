import { createApi } from '@reduxjs/toolkit/query/react';
import { sendApiRequest } from './baseQuery';

/** generated/endpoints.js injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
