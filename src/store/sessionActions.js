import { api } from '../api';
import { signedIn, signedOut } from './sessionSlice';

// Sign-out must work without a connection, so it waits only briefly for the server.
const REVOCATION_TIMEOUT_MS = 3000;

/** Puts a User that a mutation returned into the cache, so that screens need not wait for a refetch. */
export const storeAccount = (account) =>
  api.util.upsertQueryEntries([{ endpointName: 'getAccount', arg: undefined, value: account }]);

/** Starts the session of a sign-in response. The account is stored first, because it decides the first screen. */
export const startSession =
  ({ token, user }) =>
  (dispatch) => {
    dispatch(storeAccount(user));
    dispatch(signedIn({ token }));
  };

export const signOut = () => async (dispatch) => {
  const revocation = dispatch(api.endpoints.deleteSession.initiate());
  const timeoutId = setTimeout(revocation.abort, REVOCATION_TIMEOUT_MS);
  await revocation;
  clearTimeout(timeoutId);
  dispatch(signedOut());
};
