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

  let writtenValue = selectValue(store.getState());

  function writeChangedValue() {
    const value = selectValue(store.getState());
    if (value !== writtenValue) {
      writtenValue = value;
      storage.setItem(storageKey, JSON.stringify(value)).catch(crashReporter.captureError);
    }
  }

  const scheduleWrite = throttle(writeChangedValue, writeIntervalMs);
  const stopFunctions = [
    observeStore(store, selectValue, scheduleWrite),
    // `scheduleWrite.flush` would leave a timer running that `cancel` can no longer clear.
    observeStore(store, selectIsLive, writeChangedValue),
    scheduleWrite.cancel,
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
