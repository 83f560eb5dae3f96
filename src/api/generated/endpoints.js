// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
import { baseApi as api } from "../baseApi";
export const addTagTypes = ["Balances", "Markets", "Favourites"];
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
        listTickers: build.query({
            query: () => ({ url: `/tickers` }),
            providesTags: ["Markets"],
        }),
        listSparklines: build.query({
            query: () => ({ url: `/sparklines` }),
            providesTags: ["Markets"],
        }),
        getOrderBook: build.query({
            query: (queryArg) => ({
                url: `/markets/${encodeURIComponent(String(queryArg["symbol"]))}/book`,
                params: {
                    depth: queryArg.depth,
                },
            }),
            providesTags: ["Markets"],
        }),
        listTrades: build.query({
            query: (queryArg) => ({
                url: `/markets/${encodeURIComponent(String(queryArg["symbol"]))}/trades`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Markets"],
        }),
        listCandles: build.query({
            query: (queryArg) => ({
                url: `/markets/${encodeURIComponent(String(queryArg["symbol"]))}/candles`,
                params: {
                    interval: queryArg.interval,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Markets"],
        }),
        listAssets: build.query({
            query: () => ({ url: `/assets` }),
            providesTags: ["Markets"],
        }),
        listMarkets: build.query({
            query: () => ({ url: `/markets` }),
            providesTags: ["Markets"],
        }),
        listFavourites: build.query({
            query: () => ({ url: `/favourites` }),
            providesTags: ["Favourites"],
        }),
        addFavourite: build.mutation({
            query: (queryArg) => ({
                url: `/favourites/${encodeURIComponent(String(queryArg["symbol"]))}`,
                method: "PUT",
            }),
            invalidatesTags: ["Favourites"],
        }),
        removeFavourite: build.mutation({
            query: (queryArg) => ({
                url: `/favourites/${encodeURIComponent(String(queryArg["symbol"]))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["Favourites"],
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as api };
export const { useGetHealthQuery, useLazyGetHealthQuery, useGetLivenessQuery, useLazyGetLivenessQuery, useListBalancesQuery, useLazyListBalancesQuery, useListTickersQuery, useLazyListTickersQuery, useListSparklinesQuery, useLazyListSparklinesQuery, useGetOrderBookQuery, useLazyGetOrderBookQuery, useListTradesQuery, useLazyListTradesQuery, useListCandlesQuery, useLazyListCandlesQuery, useListAssetsQuery, useLazyListAssetsQuery, useListMarketsQuery, useLazyListMarketsQuery, useListFavouritesQuery, useLazyListFavouritesQuery, useAddFavouriteMutation, useRemoveFavouriteMutation, } = injectedRtkApi;
