import { AppState } from 'react-native';

/** Calls the live listeners of the Jest preset's AppState mock. */
export function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  calls.forEach(([eventName, listener], index) => {
    const isRemoved = results[index].value.remove.mock.calls.length > 0;
    if (eventName === 'change' && !isRemoved) {
      listener(appState);
    }
  });
}
