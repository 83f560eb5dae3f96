import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { streamSuspended } from './connectionSlice';
import { createStore } from './createStore';
import { favouriteToggled, selectFavouriteSymbols } from './favouritesSlice';
import { startStateCache } from './startStateCache';

/** Starts a cache, makes a change whose write is throttled, and suspends the stream. */
async function suspendWithPendingWrite() {
  const services = createFakeServices();
  const store = createStore({ services });
  const stop = await startStateCache(
    { store, services },
    { storageKey: 'symbols', selectValue: selectFavouriteSymbols, writeIntervalMs: 15_000 },
  );
  store.dispatch(favouriteToggled('BTC-USDT'));
  store.dispatch(favouriteToggled('ETH-USDT'));
  store.dispatch(streamSuspended());
  await jest.advanceTimersByTimeAsync(1_000);
  return { storage: services.storage, stop };
}

beforeEach(() => jest.useFakeTimers());

test('a pending write is stored when the stream is suspended', async () => {
  const { storage } = await suspendWithPendingWrite();
  expect(await storage.getItem('symbols')).toBe('["BTC-USDT","ETH-USDT"]');
});

test('stop leaves no timer running', async () => {
  const { stop } = await suspendWithPendingWrite();
  stop();
  expect(jest.getTimerCount()).toBe(0);
});
