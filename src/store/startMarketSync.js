import { api } from '../api';
import { catalogRestored, catalogSlice } from './catalogSlice';
import { selectCanConnect, selectIsLive } from './connectionSlice';
import { pricesRestored, selectCacheablePrices } from './marketDataSlice';
import { observeStore } from './observeStore';
import { startStateCache } from './startStateCache';

const CATALOG_REFRESH_INTERVAL_MS = 60_000;
const PRICE_WRITE_INTERVAL_MS = 15_000;
const CATALOG_ENDPOINT_NAMES = ['listMarkets', 'listAssets'];

const fetchEndpoints = (endpointNames) => (dispatch) =>
  Promise.all(
    endpointNames.map((name) =>
      dispatch(api.endpoints[name].initiate(undefined, { subscribe: false, forceRefetch: true })),
    ),
  );

export const refreshMarketData = () => fetchEndpoints([...CATALOG_ENDPOINT_NAMES, 'listTickers']);

/** Restores the cached catalog and prices, then keeps them current. It does not wait for the server. */
export async function startMarketSync(dependencies) {
  const { store } = dependencies;
  const stopCacheFunctions = await Promise.all([
    startStateCache(dependencies, {
      storageKey: 'catalog.v1',
      selectValue: catalogSlice.selectSlice,
      createRestoreAction: catalogRestored,
    }),
    startStateCache(dependencies, {
      storageKey: 'prices.v1',
      selectValue: selectCacheablePrices,
      createRestoreAction: pricesRestored,
      writeIntervalMs: PRICE_WRITE_INTERVAL_MS,
    }),
  ]);

  function refreshMarketDataIfLive() {
    if (selectIsLive(store.getState())) {
      store.dispatch(refreshMarketData());
    }
  }

  /** Also runs while the socket is down, where its response is what ends the offline state. */
  function pollCatalog() {
    if (selectCanConnect(store.getState())) {
      store.dispatch(fetchEndpoints(CATALOG_ENDPOINT_NAMES));
    }
  }

  const refreshTimer = setInterval(pollCatalog, CATALOG_REFRESH_INTERVAL_MS);
  const stopFunctions = [
    ...stopCacheFunctions,
    observeStore(store, selectIsLive, refreshMarketDataIfLive),
    () => clearInterval(refreshTimer),
  ];
  refreshMarketDataIfLive();
  return () => stopFunctions.forEach((stop) => stop());
}
