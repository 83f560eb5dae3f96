/** Every key of `secureStorage`. All of them are removed on sign-out. */
export const KEYCHAIN_KEYS = {
  sessionToken: 'sessionToken',
  pinVerifier: 'pinVerifier',
  pinFailureCount: 'pinFailureCount',
};
