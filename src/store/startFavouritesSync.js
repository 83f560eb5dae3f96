import debounce from 'lodash/debounce';
import { api } from '../api';
import { selectIsLive } from './connectionSlice';
import {
  favouriteChangeAccepted,
  favouriteChangeRefused,
  favouritesReceived,
  favouritesRestored,
  favouritesSlice,
  selectUnsyncedFavouriteChanges,
} from './favouritesSlice';
import { observeStore } from './observeStore';
import { selectToken } from './sessionSlice';
import { startStateCache } from './startStateCache';

const RETRY_DELAY_MS = 15_000;

const { addFavourite, removeFavourite, listFavourites } = api.endpoints;

/** Uploads the unsynced changes, then downloads the list. A failed request calls `onFailure`. */
async function syncFavourites({ dispatch, getState }, onFailure) {
  const token = selectToken(getState());
  const isSameSession = () => token === selectToken(getState());
  if (token === null) {
    return;
  }

  for (const [symbol, isFavourite] of Object.entries(selectUnsyncedFavouriteChanges(getState()))) {
    const endpoint = isFavourite ? addFavourite : removeFavourite;
    const { error } = await dispatch(endpoint.initiate({ symbol }, { track: false }));
    const isMarketUnlisted = error?.status === 404;
    if (!isSameSession()) {
      return;
    }
    if (error && !isMarketUnlisted) {
      onFailure();
      return;
    }
    dispatch(
      isMarketUnlisted
        ? favouriteChangeRefused(symbol)
        : favouriteChangeAccepted({ symbol, isFavourite }),
    );
  }

  const { data, isSuccess } = await dispatch(
    listFavourites.initiate(undefined, { subscribe: false, forceRefetch: true }),
  );
  if (!isSuccess) {
    onFailure();
  } else if (isSameSession()) {
    dispatch(favouritesReceived(data.items.map((favourite) => favourite.symbol)));
  }
}

/** Keeps favourites in storage and, while signed in, on the server. A visitor's join the account on sign-in. */
export async function startFavouritesSync(dependencies) {
  const { store } = dependencies;
  const scheduleRetry = debounce(enqueueSync, RETRY_DELAY_MS);
  let lastSync = Promise.resolve();

  function enqueueSync() {
    if (selectIsLive(store.getState())) {
      lastSync = lastSync.then(() => syncFavourites(store, scheduleRetry));
    }
  }

  const stopFunctions = [
    await startStateCache(dependencies, {
      storageKey: 'favourites.v1',
      selectValue: favouritesSlice.selectSlice,
      createRestoreAction: favouritesRestored,
    }),
    observeStore(store, selectToken, enqueueSync),
    observeStore(store, selectIsLive, enqueueSync),
    observeStore(store, selectUnsyncedFavouriteChanges, (changes) => {
      if (Object.keys(changes).length > 0) {
        enqueueSync();
      }
    }),
    () => lastSync.then(scheduleRetry.cancel),
  ];
  enqueueSync();
  return () => stopFunctions.forEach((stop) => stop());
}
