import { AppState } from 'react-native';
import { api } from '../api';
import { KEYCHAIN_KEYS } from '../services/keychainKeys';
import { observeStore } from './observeStore';
import { preferencesChanged } from './preferencesSlice';
import { appBackgrounded, appForegrounded, selectToken, sessionRestored } from './sessionSlice';

/** Set in ordinary storage once this install has written to the keychain. */
export const INSTALL_MARKER_KEY = 'hasUsedKeychain';

const selectAccountQuery = api.endpoints.getAccount.select();
const selectUserId = (state) => selectAccountQuery(state).data?.id ?? null;
const selectBiometricEnabled = (state) => selectAccountQuery(state).data?.biometricEnabled;

function clearKeychain({ secureStorage, biometrics }) {
  const removals = Object.values(KEYCHAIN_KEYS).map((key) => secureStorage.removeItem(key));
  return Promise.all([...removals, biometrics.deleteKey()]);
}

async function readStoredToken(services) {
  if (await services.storage.getItem(INSTALL_MARKER_KEY)) {
    return services.secureStorage.getItem(KEYCHAIN_KEYS.sessionToken);
  }
  // iOS keeps keychain items after an uninstall, but not the marker.
  await clearKeychain(services);
  return null;
}

async function storeToken(services, token) {
  // Also at sign-in: after a failed read at launch, the previous account's PIN verifier remains.
  await clearKeychain(services).catch(services.crashReporter.captureError);
  if (token) {
    await services.secureStorage.setItem(KEYCHAIN_KEYS.sessionToken, token);
    await services.storage.setItem(INSTALL_MARKER_KEY, 'true');
  }
}

/** Timers stop in the background, so the lock is computed from these timestamps. */
function observeAppState(store) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      store.dispatch(appBackgrounded({ nowMs: Date.now() }));
    } else if (appState === 'active') {
      store.dispatch(appForegrounded({ nowMs: Date.now() }));
    }
  });
  return () => subscription.remove();
}

/** Restores the session from the keychain, locked, and then keeps the device in step with it. */
export async function startSessionSync({ store, services }) {
  const { crashReporter } = services;
  try {
    const token = await readStoredToken(services);
    if (token) {
      store.dispatch(sessionRestored({ token }));
    }
  } catch (error) {
    crashReporter.captureError(error);
  }

  function handleTokenChange(token, previousToken) {
    storeToken(services, token).catch(crashReporter.captureError);
    if (previousToken) {
      store.dispatch(api.util.resetApiState());
      store.dispatch(preferencesChanged({ hasBiometricKey: false }));
    } else {
      store.dispatch(preferencesChanged({ hasSkippedWelcome: false }));
    }
  }

  function handleBiometricChange(hasBiometricKey) {
    if (hasBiometricKey !== undefined) {
      store.dispatch(preferencesChanged({ hasBiometricKey }));
    }
  }

  const stopFunctions = [
    observeStore(store, selectToken, handleTokenChange),
    observeStore(store, selectBiometricEnabled, handleBiometricChange),
    observeStore(store, selectUserId, (userId) => crashReporter.setUserId(userId)),
    observeAppState(store),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
