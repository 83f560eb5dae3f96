// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
import { baseApi as api } from "../baseApi";
export const addTagTypes = [
    "Account",
    "Devices",
    "Passkeys",
    "Balances",
    "Conversions",
    "Ledger",
    "Portfolio",
    "Positions",
    "Markets",
    "Favourites",
    "Orders",
    "Fills",
    "Support",
    "Transfers",
];
const injectedRtkApi = api
    .enhanceEndpoints({
    addTagTypes,
})
    .injectEndpoints({
    endpoints: (build) => ({
        getAccount: build.query({
            query: () => ({ url: `/account` }),
            providesTags: ["Account"],
        }),
        updateAccount: build.mutation({
            query: (queryArg) => ({
                url: `/account`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["Account"],
        }),
        sendSignInCode: build.mutation({
            query: (queryArg) => ({
                url: `/auth/code`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: [],
        }),
        verifySignInCode: build.mutation({
            query: (queryArg) => ({
                url: `/auth/verify`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: [],
        }),
        deleteSession: build.mutation({
            query: () => ({ url: `/auth/session`, method: "DELETE" }),
            invalidatesTags: [],
        }),
        setPin: build.mutation({
            query: (queryArg) => ({
                url: `/auth/pin`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Account", "Devices"],
        }),
        verifyPin: build.mutation({
            query: (queryArg) => ({
                url: `/auth/pin/verify`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: [],
        }),
        sendPinResetCode: build.mutation({
            query: () => ({ url: `/auth/pin-reset/code`, method: "POST" }),
            invalidatesTags: [],
        }),
        verifyPinResetCode: build.mutation({
            query: (queryArg) => ({
                url: `/auth/pin-reset/verify`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: [],
        }),
        resetPin: build.mutation({
            query: (queryArg) => ({
                url: `/auth/pin-reset`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Account", "Devices"],
        }),
        registerBiometricKey: build.mutation({
            query: (queryArg) => ({
                url: `/auth/biometric-key`,
                method: "PUT",
                body: queryArg.body,
            }),
            invalidatesTags: ["Account"],
        }),
        deleteBiometricKey: build.mutation({
            query: () => ({ url: `/auth/biometric-key`, method: "DELETE" }),
            invalidatesTags: ["Account"],
        }),
        listDevices: build.query({
            query: () => ({ url: `/devices` }),
            providesTags: ["Devices"],
        }),
        deleteDevice: build.mutation({
            query: (queryArg) => ({
                url: `/devices/${encodeURIComponent(String(queryArg.id))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["Devices"],
        }),
        createPasskeyRegistrationOptions: build.mutation({
            query: (queryArg) => ({
                url: `/auth/passkey/register-options`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: [],
        }),
        registerPasskey: build.mutation({
            query: (queryArg) => ({
                url: `/auth/passkey/register`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Passkeys"],
        }),
        createPasskeyAssertionOptions: build.mutation({
            query: () => ({ url: `/auth/passkey/assert-options`, method: "POST" }),
            invalidatesTags: [],
        }),
        assertPasskey: build.mutation({
            query: (queryArg) => ({
                url: `/auth/passkey/assert`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: [],
        }),
        listPasskeys: build.query({
            query: () => ({ url: `/passkeys` }),
            providesTags: ["Passkeys"],
        }),
        deletePasskey: build.mutation({
            query: (queryArg) => ({
                url: `/passkeys/${encodeURIComponent(String(queryArg.id))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["Passkeys"],
        }),
        createQuote: build.mutation({
            query: (queryArg) => ({
                url: `/convert/quote`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: [],
        }),
        executeQuote: build.mutation({
            query: (queryArg) => ({
                url: `/convert/execute`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Balances", "Conversions", "Ledger", "Portfolio"],
        }),
        listConversions: build.query({
            query: (queryArg) => ({
                url: `/conversions`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Conversions"],
        }),
        getConversion: build.query({
            query: (queryArg) => ({
                url: `/conversions/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: [],
        }),
        requestDeletion: build.mutation({
            query: () => ({ url: `/account/deletion`, method: "POST" }),
            invalidatesTags: [],
        }),
        cancelDeletion: build.mutation({
            query: () => ({ url: `/account/deletion`, method: "DELETE" }),
            invalidatesTags: ["Account"],
        }),
        forfeitDust: build.mutation({
            query: (queryArg) => ({
                url: `/account/forfeits`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Balances", "Ledger", "Portfolio"],
        }),
        listPositions: build.query({
            query: (queryArg) => ({
                url: `/positions`,
                params: {
                    status: queryArg.status,
                    symbol: queryArg["symbol"],
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Positions"],
        }),
        getPosition: build.query({
            query: (queryArg) => ({
                url: `/positions/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["Positions"],
        }),
        updatePosition: build.mutation({
            query: (queryArg) => ({
                url: `/positions/${encodeURIComponent(String(queryArg.id))}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["Positions", "Balances"],
        }),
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
        placeOrder: build.mutation({
            query: (queryArg) => ({
                url: `/orders`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Orders", "Fills", "Positions", "Balances"],
        }),
        listOrders: build.query({
            query: (queryArg) => ({
                url: `/orders`,
                params: {
                    status: queryArg.status,
                    kind: queryArg.kind,
                    symbol: queryArg["symbol"],
                    positionId: queryArg.positionId,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Orders"],
        }),
        cancelAllOrders: build.mutation({
            query: (queryArg) => ({
                url: `/orders`,
                method: "DELETE",
                params: {
                    kind: queryArg.kind,
                    symbol: queryArg["symbol"],
                },
            }),
            invalidatesTags: ["Orders", "Balances"],
        }),
        getOrder: build.query({
            query: (queryArg) => ({
                url: `/orders/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["Orders"],
        }),
        amendOrder: build.mutation({
            query: (queryArg) => ({
                url: `/orders/${encodeURIComponent(String(queryArg.id))}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["Orders", "Fills", "Positions", "Balances"],
        }),
        cancelOrder: build.mutation({
            query: (queryArg) => ({
                url: `/orders/${encodeURIComponent(String(queryArg.id))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["Orders", "Balances"],
        }),
        listFills: build.query({
            query: (queryArg) => ({
                url: `/fills`,
                params: {
                    orderId: queryArg.orderId,
                    kind: queryArg.kind,
                    symbol: queryArg["symbol"],
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Fills"],
        }),
        getPortfolio: build.query({
            query: (queryArg) => ({
                url: `/portfolio`,
                params: {
                    since: queryArg.since,
                },
            }),
            providesTags: ["Portfolio", "Positions"],
        }),
        listPortfolioSnapshots: build.query({
            query: (queryArg) => ({
                url: `/portfolio/snapshots`,
                params: {
                    range: queryArg.range,
                },
            }),
            providesTags: ["Portfolio"],
        }),
        listBalanceLocks: build.query({
            query: (queryArg) => ({
                url: `/balances/${encodeURIComponent(String(queryArg.asset))}/locks`,
            }),
            providesTags: ["Balances"],
        }),
        listLedgerEntries: build.query({
            query: (queryArg) => ({
                url: `/ledger-entries`,
                params: {
                    asset: queryArg.asset,
                    category: queryArg.category,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Ledger"],
        }),
        getLedgerEntry: build.query({
            query: (queryArg) => ({
                url: `/ledger-entries/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: [],
        }),
        sendStatement: build.mutation({
            query: (queryArg) => ({
                url: `/statements`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: [],
        }),
        listSupportRequests: build.query({
            query: (queryArg) => ({
                url: `/support-requests`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Support"],
        }),
        createSupportRequest: build.mutation({
            query: (queryArg) => ({
                url: `/support-requests`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Support"],
        }),
        getSupportRequest: build.query({
            query: (queryArg) => ({
                url: `/support-requests/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["Support"],
        }),
        listSupportMessages: build.query({
            query: (queryArg) => ({
                url: `/support-requests/${encodeURIComponent(String(queryArg.id))}/messages`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Support"],
        }),
        sendSupportMessage: build.mutation({
            query: (queryArg) => ({
                url: `/support-requests/${encodeURIComponent(String(queryArg.id))}/messages`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Support"],
        }),
        markSupportRequestRead: build.mutation({
            query: (queryArg) => ({
                url: `/support-requests/${encodeURIComponent(String(queryArg.id))}/read-mark`,
                method: "PUT",
                body: queryArg.body,
            }),
            invalidatesTags: ["Support"],
        }),
        resolveSupportRequest: build.mutation({
            query: (queryArg) => ({
                url: `/support-requests/${encodeURIComponent(String(queryArg.id))}/resolution`,
                method: "POST",
            }),
            invalidatesTags: ["Support"],
        }),
        getSupportSummary: build.query({
            query: () => ({ url: `/support-summary` }),
            providesTags: ["Support"],
        }),
        createUpload: build.mutation({
            query: (queryArg) => ({
                url: `/uploads`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: [],
        }),
        getUpload: build.query({
            query: (queryArg) => ({
                url: `/uploads/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: [],
        }),
        submitVerification: build.mutation({
            query: (queryArg) => ({
                url: `/account/verification`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Account"],
        }),
        getDepositAddress: build.query({
            query: (queryArg) => ({
                url: `/deposit-address`,
                params: {
                    asset: queryArg.asset,
                    network: queryArg.network,
                },
            }),
            providesTags: [],
        }),
        listTransfers: build.query({
            query: (queryArg) => ({
                url: `/transfers`,
                params: {
                    type: queryArg["type"],
                    status: queryArg.status,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Transfers"],
        }),
        getTransfer: build.query({
            query: (queryArg) => ({
                url: `/transfers/${encodeURIComponent(String(queryArg.id))}`,
            }),
            providesTags: ["Transfers"],
        }),
        parseAddress: build.mutation({
            query: (queryArg) => ({
                url: `/addresses/parse`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: [],
        }),
        listRecentAddresses: build.query({
            query: (queryArg) => ({
                url: `/addresses/recent`,
                params: {
                    asset: queryArg.asset,
                },
            }),
            providesTags: ["Transfers"],
        }),
        createWithdrawalIntent: build.mutation({
            query: (queryArg) => ({
                url: `/withdrawal-intents`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: [],
        }),
        confirmWithdrawal: build.mutation({
            query: (queryArg) => ({
                url: `/withdrawals`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["Transfers", "Balances"],
        }),
        cancelWithdrawal: build.mutation({
            query: (queryArg) => ({
                url: `/withdrawals/${encodeURIComponent(String(queryArg.id))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["Transfers", "Balances"],
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as api };
export const { useGetAccountQuery, useLazyGetAccountQuery, useUpdateAccountMutation, useSendSignInCodeMutation, useVerifySignInCodeMutation, useDeleteSessionMutation, useSetPinMutation, useVerifyPinMutation, useSendPinResetCodeMutation, useVerifyPinResetCodeMutation, useResetPinMutation, useRegisterBiometricKeyMutation, useDeleteBiometricKeyMutation, useListDevicesQuery, useLazyListDevicesQuery, useDeleteDeviceMutation, useCreatePasskeyRegistrationOptionsMutation, useRegisterPasskeyMutation, useCreatePasskeyAssertionOptionsMutation, useAssertPasskeyMutation, useListPasskeysQuery, useLazyListPasskeysQuery, useDeletePasskeyMutation, useCreateQuoteMutation, useExecuteQuoteMutation, useListConversionsQuery, useLazyListConversionsQuery, useGetConversionQuery, useLazyGetConversionQuery, useRequestDeletionMutation, useCancelDeletionMutation, useForfeitDustMutation, useListPositionsQuery, useLazyListPositionsQuery, useGetPositionQuery, useLazyGetPositionQuery, useUpdatePositionMutation, useGetHealthQuery, useLazyGetHealthQuery, useGetLivenessQuery, useLazyGetLivenessQuery, useListBalancesQuery, useLazyListBalancesQuery, useListTickersQuery, useLazyListTickersQuery, useListSparklinesQuery, useLazyListSparklinesQuery, useGetOrderBookQuery, useLazyGetOrderBookQuery, useListTradesQuery, useLazyListTradesQuery, useListCandlesQuery, useLazyListCandlesQuery, useListAssetsQuery, useLazyListAssetsQuery, useListMarketsQuery, useLazyListMarketsQuery, useListFavouritesQuery, useLazyListFavouritesQuery, useAddFavouriteMutation, useRemoveFavouriteMutation, usePlaceOrderMutation, useListOrdersQuery, useLazyListOrdersQuery, useCancelAllOrdersMutation, useGetOrderQuery, useLazyGetOrderQuery, useAmendOrderMutation, useCancelOrderMutation, useListFillsQuery, useLazyListFillsQuery, useGetPortfolioQuery, useLazyGetPortfolioQuery, useListPortfolioSnapshotsQuery, useLazyListPortfolioSnapshotsQuery, useListBalanceLocksQuery, useLazyListBalanceLocksQuery, useListLedgerEntriesQuery, useLazyListLedgerEntriesQuery, useGetLedgerEntryQuery, useLazyGetLedgerEntryQuery, useSendStatementMutation, useListSupportRequestsQuery, useLazyListSupportRequestsQuery, useCreateSupportRequestMutation, useGetSupportRequestQuery, useLazyGetSupportRequestQuery, useListSupportMessagesQuery, useLazyListSupportMessagesQuery, useSendSupportMessageMutation, useMarkSupportRequestReadMutation, useResolveSupportRequestMutation, useGetSupportSummaryQuery, useLazyGetSupportSummaryQuery, useCreateUploadMutation, useGetUploadQuery, useLazyGetUploadQuery, useSubmitVerificationMutation, useGetDepositAddressQuery, useLazyGetDepositAddressQuery, useListTransfersQuery, useLazyListTransfersQuery, useGetTransferQuery, useLazyGetTransferQuery, useParseAddressMutation, useListRecentAddressesQuery, useLazyListRecentAddressesQuery, useCreateWithdrawalIntentMutation, useConfirmWithdrawalMutation, useCancelWithdrawalMutation, } = injectedRtkApi;
