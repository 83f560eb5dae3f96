import throttle from 'lodash/throttle';
import { selectIsLive } from './connectionSlice';
import { observeStore } from './observeStore';

/**
 * Dispatches `createRestoreAction` with the value stored under `storageKey`, then stores the selected
 * value at most every `writeIntervalMs`, and at once when the app goes offline or to the background.
 */
export async function startStateCache(
  { store, services: { storage, crashReporter } },
  { storageKey, selectValue, createRestoreAction, writeIntervalMs = 0 },
) {
  try {
    const storedJson = await storage.getItem(storageKey);
    if (storedJson !== null) {
      store.dispatch(createRestoreAction(JSON.parse(storedJson)));
    }
  } catch (error) {
    crashReporter.captureError(error);
  }

  const writeValue = throttle((value) => {
    storage.setItem(storageKey, JSON.stringify(value)).catch(crashReporter.captureError);
  }, writeIntervalMs);
  const stopFunctions = [
    observeStore(store, selectValue, writeValue),
    observeStore(store, selectIsLive, writeValue.flush),
    writeValue.cancel,
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
