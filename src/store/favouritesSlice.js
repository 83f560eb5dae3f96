import { createSelector, createSlice } from '@reduxjs/toolkit';
import union from 'lodash/union';
import without from 'lodash/without';
import { signedOut } from './sessionSlice';

const INITIAL_STATE = {
  serverSymbols: [],
  /** `isFavourite` by symbol, for changes that the server lacks. A visitor has only these. */
  unsyncedChanges: {},
};

const isFavouriteSymbol = ({ serverSymbols, unsyncedChanges }, symbol) =>
  unsyncedChanges[symbol] ?? serverSymbols.includes(symbol);

function setFavourite(state, symbol, isFavourite) {
  if (isFavourite === state.serverSymbols.includes(symbol)) {
    delete state.unsyncedChanges[symbol];
  } else {
    state.unsyncedChanges[symbol] = isFavourite;
  }
}

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: INITIAL_STATE,
  reducers: {
    favouritesRestored: (_state, { payload }) => payload,
    favouritesReceived(state, { payload: symbols }) {
      state.serverSymbols = symbols;
    },
    favouriteToggled(state, { payload: symbol }) {
      setFavourite(state, symbol, !isFavouriteSymbol(state, symbol));
    },
    favouriteChangeAccepted(state, { payload: { symbol, isFavourite } }) {
      // The user may have toggled the symbol again while the request was in flight.
      const isFavouriteNow = isFavouriteSymbol(state, symbol);
      state.serverSymbols = isFavourite
        ? union(state.serverSymbols, [symbol])
        : without(state.serverSymbols, symbol);
      setFavourite(state, symbol, isFavouriteNow);
    },
    favouriteChangeRefused(state, { payload: symbol }) {
      delete state.unsyncedChanges[symbol];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => INITIAL_STATE),
  selectors: {
    selectIsFavourite: isFavouriteSymbol,
    selectUnsyncedFavouriteChanges: (favourites) => favourites.unsyncedChanges,
    selectFavouriteSymbols: createSelector(
      (favourites) => favourites.serverSymbols,
      (favourites) => favourites.unsyncedChanges,
      (serverSymbols, unsyncedChanges) =>
        union(serverSymbols, Object.keys(unsyncedChanges)).filter(
          (symbol) => unsyncedChanges[symbol] !== false,
        ),
    ),
  },
});

export const {
  favouritesRestored,
  favouritesReceived,
  favouriteToggled,
  favouriteChangeAccepted,
  favouriteChangeRefused,
} = favouritesSlice.actions;
export const { selectIsFavourite, selectUnsyncedFavouriteChanges, selectFavouriteSymbols } =
  favouritesSlice.selectors;
