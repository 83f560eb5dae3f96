import { api } from '../api';
import { observeStore } from './observeStore';
import { selectToken, signedIn } from './sessionSlice';

const TOKEN_KEY = 'sessionToken';

/** Restores the session from the keychain, then mirrors each sign-in and sign-out to it. */
export async function startSessionSync({ store, services: { secureStorage, crashReporter } }) {
  const storedToken = await secureStorage.getItem(TOKEN_KEY);
  if (storedToken) {
    store.dispatch(signedIn({ token: storedToken }));
  }
  return observeStore(store, selectToken, (token) => {
    if (token) {
      secureStorage.setItem(TOKEN_KEY, token).catch(crashReporter.captureError);
    } else {
      secureStorage.removeItem(TOKEN_KEY).catch(crashReporter.captureError);
      store.dispatch(api.util.resetApiState());
    }
  });
}
