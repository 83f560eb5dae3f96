import { observeStore } from './observeStore';
import { preferencesChanged, preferencesSlice } from './preferencesSlice';

const STORAGE_KEY = 'preferences.v1';

/** Restores the stored preferences, then stores each change. */
export async function startPreferencesSync({ store, services: { storage, crashReporter } }) {
  try {
    store.dispatch(preferencesChanged(JSON.parse(await storage.getItem(STORAGE_KEY))));
  } catch (error) {
    crashReporter.captureError(error);
  }
  return observeStore(store, preferencesSlice.selectSlice, (preferences) => {
    storage.setItem(STORAGE_KEY, JSON.stringify(preferences)).catch(crashReporter.captureError);
  });
}
