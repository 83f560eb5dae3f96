import { Passkey } from 'react-native-passkey';

function mapCancellationToNull(failure) {
  if (failure.error === 'UserCancelled') {
    return null;
  }
  throw failure;
}

export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: (creationOptions) =>
    Passkey.create(creationOptions).catch(mapCancellationToNull),
  getCredential: (requestOptions) => Passkey.get(requestOptions).catch(mapCancellationToNull),
};
