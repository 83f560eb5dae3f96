async function serializeCredential(credentialPromise) {
  try {
    return (await credentialPromise).toJSON();
  } catch (error) {
    if (error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

export const browserPasskeys = {
  isSupported: () => true,
  createCredential: (options) =>
    serializeCredential(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  getCredential: (options) =>
    serializeCredential(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
