import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from '../api';
import { catalogSlice } from './catalogSlice';
import { connectionSlice } from './connectionSlice';
import { favouritesSlice } from './favouritesSlice';
import { kycPromptSlice } from './kycPromptSlice';
import { marketDataSlice } from './marketDataSlice';
import { notificationsSlice } from './notificationsSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { supportSlice } from './supportSlice';
import { uploadsSlice } from './uploadsSlice';

const reducer = combineSlices(
  api,
  catalogSlice,
  connectionSlice,
  favouritesSlice,
  kycPromptSlice,
  marketDataSlice,
  notificationsSlice,
  preferencesSlice,
  sessionSlice,
  supportSlice,
  uploadsSlice,
);

/** Thunks and the base query receive `{ config, services }` as their extra argument. */
export function createStore({ config, services, preloadedState }) {
  return configureStore({
    reducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { config, services } },
        // Both checks traverse every ticker and candle on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}
