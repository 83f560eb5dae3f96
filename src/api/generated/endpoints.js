// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
import { baseApi as api } from "../baseApi";
export const addTagTypes = ["Balances"];
const injectedRtkApi = api
    .enhanceEndpoints({
    addTagTypes,
})
    .injectEndpoints({
    endpoints: (build) => ({
        getHealth: build.query({
            query: () => ({ url: `/health` }),
            providesTags: [],
        }),
        getLiveness: build.query({
            query: () => ({ url: `/health/live` }),
            providesTags: [],
        }),
        listBalances: build.query({
            query: () => ({ url: `/balances` }),
            providesTags: ["Balances"],
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as api };
export const { useGetHealthQuery, useLazyGetHealthQuery, useGetLivenessQuery, useLazyGetLivenessQuery, useListBalancesQuery, useLazyListBalancesQuery, } = injectedRtkApi;
